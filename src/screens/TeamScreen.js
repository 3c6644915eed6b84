// A manager's members with their state today, the invite, and removal.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LoadError from '../components/app/LoadError.js';
import { formatCounts } from '../components/ranking/metrics.js';
import AttendanceRow from '../components/attendance/AttendanceRow.js';
import FormerMembersSection from '../components/team/FormerMembersSection.js';
import InviteRow from '../components/team/InviteRow.js';
import MemberMenuSheet from '../components/team/MemberMenuSheet.js';
import MemberRow from '../components/team/MemberRow.js';
import RemovalResultBanner from '../components/team/RemovalResultBanner.js';
import RemoveMemberSheet from '../components/team/RemoveMemberSheet.js';
import SilentPhoneWarning from '../components/team/SilentPhoneWarning.js';
import AppList from '../components/ui/AppList.js';
import EmptyState from '../components/ui/EmptyState.js';
import ErrorText from '../components/ui/ErrorText.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useRanking } from '../hooks/ranking/useRanking.js';
import { useCallMember } from '../hooks/team/useCallMember.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { useTeamRoster } from '../hooks/team/useTeamRoster.js';

function RosterPlaceholder({ isLoading, error, retry }) {
  const { t } = useTranslation('team');

  if (isLoading) return <SkeletonRows count={6} />;
  if (error) return <LoadError error={error} onRetry={retry} />;
  return (
    <EmptyState
      isCompact
      illustration="team"
      title={t('members.emptyTitle')}
      message={t('members.emptyMessage')}
    />
  );
}

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();
  const { scope, staff, shiftsByUserId, backlogUserIds, isStateKnown, ...status } = useTeamRoster();
  const ranking = useRanking({ periodType: 'day', subjectType: 'member', teamId: profile.teamId });
  const [menuMember, setMenuMember] = useState(null);
  const [memberToRemove, setMemberToRemove] = useState(null);
  const [removal, setRemoval] = useState(null);
  const { callMember, errorMessage } = useCallMember();

  function getResultsText({ id }) {
    if (ranking.isLoading || ranking.error) return null;
    const row = ranking.rows.find(({ subjectId }) => subjectId === id);
    return row ? formatCounts(t, row) : t('members.noResults');
  }

  function handleRemoved(result) {
    setMemberToRemove(null);
    setRemoval(result);
  }

  const listHeader = (
    <>
      <ScreenHeader
        overline={project.name}
        title={profile.teamName}
        subtitle={staff.length > 0 ? t('memberCount', { count: staff.length }) : null}
        style={styles.header}
      />
      <ErrorText message={errorMessage} />
      <AttendanceRow />
      <InviteRow />
    </>
  );
  const footer = removal ? (
    <RemovalResultBanner removal={removal} onDismiss={() => setRemoval(null)} />
  ) : null;

  return (
    <Screen
      hasBanner
      hasGutter={false}
      header={<TopBar onBack={navigation.goBack} />}
      footer={footer}
    >
      <AppList
        data={staff}
        keyExtractor={(member) => member.id}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            scope={scope}
            shift={shiftsByUserId[member.id]}
            isStateKnown={isStateKnown}
            resultsText={getResultsText(member)}
            onPress={() => setMenuMember(member)}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<RosterPlaceholder {...status} />}
        ListFooterComponent={<FormerMembersSection teamId={profile.teamId} />}
        contentContainerStyle={styles.list}
      />
      {menuMember ? (
        <MemberMenuSheet
          member={menuMember}
          onCall={() => callMember(menuMember)}
          onRemove={() => setMemberToRemove(menuMember)}
          onClose={() => setMenuMember(null)}
        />
      ) : null}
      {memberToRemove ? (
        <RemoveMemberSheet
          member={memberToRemove}
          staff={staff}
          warning={
            isStateKnown ? (
              <SilentPhoneWarning
                member={memberToRemove}
                scope={scope}
                shift={shiftsByUserId[memberToRemove.id]}
                hasBacklog={backlogUserIds.includes(memberToRemove.id)}
              />
            ) : null
          }
          onRemoved={handleRemoved}
          onClose={() => setMemberToRemove(null)}
        />
      ) : null}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  header: { marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
