// A week's tasks by person and day. A manager plans from it; a director reads the team `teamId`.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { getPeriodRange } from '../../domain/period.js';
import { getScope } from '../../domain/scope.js';
import {
  WEEK_MS,
  buildWeekRows,
  listDayStartTimes,
  listWorkdayStartTimes,
} from '../../domain/task/weekPlan.js';
import LoadError from '../components/app/LoadError.js';
import TeamFilter from '../components/task/TeamFilter.js';
import CopyWeekSheet from '../components/task/week/CopyWeekSheet.js';
import DayColumns from '../components/task/week/DayColumns.js';
import DayLabel from '../components/task/week/DayLabel.js';
import WeekGrid from '../components/task/week/WeekGrid.js';
import WeekStepper from '../components/task/week/WeekStepper.js';
import Button from '../components/ui/Button.js';
import ButtonRow from '../components/ui/ButtonRow.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TextLink from '../components/ui/TextLink.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/app/useClock.js';
import { useWeekPlan } from '../hooks/task/useWeekPlan.js';
import { useStyles } from '../hooks/ui/useStyles.js';

// On a narrow phone the link wraps and leaves the title its room.
const MAX_LINK_WIDTH_RATIO = 0.38;

function WeekPlaceholder({ isLoading, error, retry }) {
  const { t } = useTranslation('task');

  if (error) return <LoadError error={error} onRetry={retry} />;
  if (isLoading) return <SkeletonRows count={6} />;
  return (
    <EmptyState
      illustration="team"
      title={t('form.noMembersTitle')}
      message={t('form.noMembersMessage')}
    />
  );
}

export default function WeekPlanScreen({ navigation, route }) {
  const { t } = useTranslation('weekPlan');
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();
  const today = useToday();
  const { width } = useWindowDimensions();
  const currentWeekStartAt = getPeriodRange(
    'week',
    today.startAt,
    project.utcOffsetMinutes,
  ).startAt;
  const [weekStartAt, setWeekStartAt] = useState(currentWeekStartAt);
  const [copyWeekStartAt, setCopyWeekStartAt] = useState(null);
  const [teamId, setTeamId] = useState(route.params?.teamId ?? null);
  const scope = teamId ? { projectId: project.id, teamId } : getScope(profile);
  const { tasks, members, ...status } = useWeekPlan({ scope, weekStartAt });
  const rows =
    status.isLoading || status.error ? [] : buildWeekRows({ members, tasks, weekStartAt });
  const canPlan = profile.role === 'manager' && weekStartAt >= currentWeekStartAt;
  const openForm = (params) => navigation.navigate('TaskAssign', params);

  function showCopiedWeek() {
    setWeekStartAt(copyWeekStartAt);
    setCopyWeekStartAt(null);
  }

  function renderTrailing() {
    if (profile.role === 'director') return <TeamFilter teamId={teamId} onChange={setTeamId} />;
    if (!canPlan || tasks.length === 0) return null;
    return (
      <TextLink
        label={t('copy.toNextWeek')}
        style={{ maxWidth: width * MAX_LINK_WIDTH_RATIO }}
        onPress={() => setCopyWeekStartAt(weekStartAt + WEEK_MS)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <TopBar title={t('title')} onBack={navigation.goBack} trailing={renderTrailing()} />
      <WeekStepper weekStartAt={weekStartAt} onChange={setWeekStartAt} />
      <DayColumns>
        {listDayStartTimes(weekStartAt).map((startAt) => (
          <View key={startAt} aria-hidden style={styles.day}>
            <DayLabel startAt={startAt} />
          </View>
        ))}
      </DayColumns>
    </View>
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('copy.lastWeek')}
        onPress={() => setCopyWeekStartAt(weekStartAt)}
      />
      <Button
        label={t('task:assign')}
        onPress={() => openForm({ dayStartTimes: listWorkdayStartTimes(weekStartAt) })}
      />
    </ButtonRow>
  );

  return (
    <Screen hasGutter={false} header={header} footer={canPlan ? footer : null}>
      <WeekGrid
        rows={rows}
        onAssign={canPlan ? openForm : undefined}
        ListEmptyComponent={<WeekPlaceholder {...status} />}
      />
      {copyWeekStartAt === null ? null : (
        <CopyWeekSheet
          weekStartAt={copyWeekStartAt}
          onCopied={showCopiedWeek}
          onClose={() => setCopyWeekStartAt(null)}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ colors, spacing }) => ({
  header: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  day: { flex: 1 },
});
