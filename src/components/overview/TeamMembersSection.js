// The members of a `useTeamActivity` result with their state and their results for the period. Anyone
// else who scored for the team follows, such as a former member, so the rows add up to its totals.

import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import MemberStateBadge from '../map/MemberStateBadge.js';
import { formatCounts } from '../ranking/metrics.js';
import Avatar from '../ui/Avatar.js';
import EmptyState from '../ui/EmptyState.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';

function MemberRow({ member, caption, onPress }) {
  const { state } = useMemberPresence(member);

  return (
    <Row
      leading={<Avatar name={member.displayName} />}
      title={member.label}
      titleTrailing={<MemberStateBadge state={state} />}
      caption={caption}
      onPress={onPress}
    />
  );
}

export default function TeamMembersSection({ members, ranking, onOpenMember }) {
  const { t } = useTranslation('home');
  const rowsByUserId = keyBy(ranking.rows, (row) => row.subjectId);
  const rankedMembers = sortBy(members, [({ id }) => rowsByUserId[id]?.rank ?? Infinity]);
  const otherRows = ranking.rows.filter((row) => !members.some(({ id }) => id === row.subjectId));

  function getCaption({ id }) {
    if (ranking.isLoading || ranking.error) return null;
    return id in rowsByUserId ? formatCounts(t, rowsByUserId[id]) : t('ranking:noResults');
  }

  return (
    <View>
      <SectionHeader title={t('team.members')} />
      {members.length === 0 ? (
        <EmptyState
          isCompact
          illustration="team"
          title={t('team.noMembersTitle')}
          message={t('team.noMembersMessage')}
        />
      ) : null}
      {rankedMembers.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          caption={getCaption(member)}
          onPress={() => onOpenMember(member.id)}
        />
      ))}
      {otherRows.map((row) => (
        <Row
          key={row.subjectId}
          leading={<Avatar name={row.subjectName} />}
          title={row.subjectName}
          caption={formatCounts(t, row)}
        />
      ))}
    </View>
  );
}
