import { useTranslation } from 'react-i18next';

import { useFormerMembers } from '../../hooks/team/useFormerMembers.js';
import FormerMemberList from './FormerMemberList.js';

export default function FormerMembersSection({ teamId }) {
  const { t } = useTranslation('team');
  const formerMembers = useFormerMembers(teamId);

  return <FormerMemberList title={t('former.title')} formerMembers={formerMembers} />;
}
