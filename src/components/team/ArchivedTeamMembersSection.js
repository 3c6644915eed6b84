import { useTranslation } from 'react-i18next';

import { useArchivedTeamMembers } from '../../hooks/team/useFormerMembers.js';
import FormerMemberList from './FormerMemberList.js';

export default function ArchivedTeamMembersSection() {
  const { t } = useTranslation('team');
  const formerMembers = useArchivedTeamMembers();

  return <FormerMemberList title={t('former.archivedTitle')} formerMembers={formerMembers} />;
}
