import { useTranslation } from 'react-i18next';

import { useAccountFollowUps } from '../../../hooks/task/useAccountFollowUps.js';
import Timeline from '../../lead/Timeline.js';

export default function AccountTimeline({ task }) {
  const { t } = useTranslation('task');
  const followUps = useAccountFollowUps(task);

  return (
    <Timeline
      {...followUps}
      title={t('majorAccount.followUps')}
      emptyMessage={t('majorAccount.noFollowUps')}
      nextAt={task.status === 'open' ? task.nextFollowUpAt : null}
    />
  );
}
