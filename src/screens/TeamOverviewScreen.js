// One team as its director sees it: funnel, members, tasks, and the way to its leads and map.

import { useTranslation } from 'react-i18next';

import { getScope } from '../../domain/scope.js';
import LoadError from '../components/app/LoadError.js';
import AttendanceRow from '../components/attendance/AttendanceRow.js';
import FunnelHero from '../components/overview/FunnelHero.js';
import StatusSection from '../components/overview/StatusSection.js';
import TeamActivity from '../components/overview/TeamActivity.js';
import FormerMembersSection from '../components/team/FormerMembersSection.js';
import Button from '../components/ui/Button.js';
import ButtonRow from '../components/ui/ButtonRow.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useMembers } from '../hooks/team/useMembers.js';
import { useRanking } from '../hooks/ranking/useRanking.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { useTeams } from '../hooks/team/useTeams.js';

function TeamDetails({ team, periodType, navigation }) {
  const { t } = useTranslation('home');
  const { profile, project } = useSession();
  const styles = useStyles(createStyles);
  const isPaused = !useIsScreenVisible();
  const ranking = useRanking({ periodType, subjectType: 'team', isPaused });
  const { members } = useMembers({ scope: getScope(profile), isPaused });
  const manager = members.find((member) => member.id === team.managerId);

  function openTab(screen, params) {
    navigation.popTo('Tabs', { screen, params: { teamId: team.id, ...params } });
  }

  return (
    <>
      <ScreenHeader
        overline={project.name}
        title={team.name}
        subtitle={manager ? t('team.manager', { name: manager.displayName }) : null}
      />
      <FunnelHero
        teamId={team.id}
        ranking={ranking}
        periodType={periodType}
        onPeriodChange={(value) => navigation.setParams({ periodType: value })}
      />
      <ButtonRow style={styles.actions}>
        <Button icon="map-outline" label={t('liveMap')} onPress={() => openTab('Map')} />
        <Button
          variant="outline"
          icon="people-outline"
          label={t('team.leads')}
          onPress={() => openTab('Leads')}
        />
      </ButtonRow>
      <AttendanceRow teamId={team.id} />
      <TeamActivity
        teamId={team.id}
        periodType={periodType}
        onOpenMember={(userId) => openTab('Map', { userId })}
        onOpenTasks={() => navigation.navigate('TaskList', { teamId: team.id })}
      />
      <StatusSection teamId={team.id} onOpenStatus={(status) => openTab('Leads', { status })} />
      <FormerMembersSection teamId={team.id} />
    </>
  );
}

function TeamPlaceholder({ isLoading, error, retry }) {
  const { t } = useTranslation('home');

  if (error) return <LoadError error={error} onRetry={retry} />;
  if (isLoading) return <SkeletonRows />;
  return (
    <EmptyState
      illustration="team"
      title={t('team.closedTitle')}
      message={t('team.closedMessage')}
    />
  );
}

export default function TeamOverviewScreen({ navigation, route }) {
  const { teamId, periodType = 'day' } = route.params;
  const { teams, ...status } = useTeams();
  const team = teams.find(({ id }) => id === teamId);

  return (
    <Screen isScrollable hasBanner header={<TopBar onBack={navigation.goBack} />}>
      {team ? (
        <TeamDetails team={team} periodType={periodType} navigation={navigation} />
      ) : (
        <TeamPlaceholder {...status} />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  actions: { marginTop: spacing.md },
});
