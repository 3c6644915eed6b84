// The empty state of a task `group`: 'today', 'upcoming', 'past' or 'majorAccounts'.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import EmptyState from '../ui/EmptyState.js';

export default function NoTasks({ group, ...emptyStateProps }) {
  const { t } = useTranslation('task');
  const isProspector = useSession().profile.role === 'prospector';

  return (
    <EmptyState
      illustration="tasks"
      title={t(`empty.${group}.title`)}
      message={t(`empty.${group}.${isProspector ? 'own' : 'team'}`)}
      {...emptyStateProps}
    />
  );
}
