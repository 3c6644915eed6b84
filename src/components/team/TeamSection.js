// The section of a manager's Home that opens the member list and the invite.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useMembers } from '../../hooks/team/useMembers.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import InviteRow from './InviteRow.js';

export default function TeamSection() {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { profile } = useSession();
  const { members, isLoading, error } = useMembers({ scope: getScope(profile) });
  const count = members.filter((member) => member.id !== profile.id).length;

  return (
    <>
      <SectionHeader title={t('section.title')} />
      <Row
        leading={<IconCircle icon="people-outline" tone="info" />}
        title={profile.teamName}
        caption={isLoading || error ? null : t('memberCount', { count })}
        trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
        onPress={() => navigation.navigate('Team')}
      />
      <InviteRow />
    </>
  );
}
