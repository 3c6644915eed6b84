// Every active team of the project in the order of `ranking`. A row opens the team.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listTeamStandings } from '../../../domain/ranking/ranking.js';
import { useTeams } from '../../hooks/team/useTeams.js';
import LoadError from '../app/LoadError.js';
import RankingRow from '../ranking/RankingRow.js';
import EmptyState from '../ui/EmptyState.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';

function TeamRows({ ranking, onOpenTeam }) {
  const { t } = useTranslation('home');
  const { teams, isLoading, error, retry } = useTeams();

  function getLinkProps(teamId) {
    return {
      trailing: <Icon name="chevron-forward" size={16} color="textSecondary" />,
      onPress: () => onOpenTeam(teamId),
    };
  }

  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (isLoading || ranking.isLoading) return <SkeletonRows count={3} />;
  if (teams.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="team"
        title={t('teams.emptyTitle')}
        message={t('teams.emptyMessage')}
      />
    );
  }
  if (ranking.error) {
    return teams.map(({ id, name }) => (
      <Row
        key={id}
        leading={<IconCircle icon="people-outline" tone="info" />}
        title={name}
        {...getLinkProps(id)}
      />
    ));
  }

  const standings = listTeamStandings(teams, ranking.rows);
  return standings.map((row) => (
    <RankingRow
      key={row.subjectId}
      row={row}
      topScore={standings[0].score}
      rowCount={standings.length}
      {...getLinkProps(row.subjectId)}
    />
  ));
}

export default function TeamsSection({ ranking, onOpenTeam, onOpenTasks }) {
  const { t } = useTranslation('home');

  return (
    <View>
      <SectionHeader
        title={t('teams.title')}
        actionLabel={t('projectTasks')}
        onAction={onOpenTasks}
      />
      <TeamRows ranking={ranking} onOpenTeam={onOpenTeam} />
    </View>
  );
}
