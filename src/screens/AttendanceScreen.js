// A month of hours, late starts and absences: a prospector's own, a team's or the project's.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getPeriodRange } from '../../domain/period.js';
import LoadError from '../components/app/LoadError.js';
import AttendanceHeader from '../components/attendance/AttendanceHeader.js';
import AttendanceList from '../components/attendance/AttendanceList.js';
import AttendanceSummary from '../components/attendance/AttendanceSummary.js';
import Banner from '../components/ui/Banner.js';
import EmptyState from '../components/ui/EmptyState.js';
import ErrorText from '../components/ui/ErrorText.js';
import IconButton from '../components/ui/IconButton.js';
import Screen from '../components/ui/Screen.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/app/useClock.js';
import { useFormatters } from '../hooks/app/useFormatters.js';
import { useAttendanceMonth } from '../hooks/attendance/useAttendanceMonth.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';

function AttendancePlaceholder({ attendance, error, retry }) {
  const { t } = useTranslation('attendance');

  if (attendance) {
    return <EmptyState illustration="tasks" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return error ? <LoadError error={error} onRetry={retry} /> : <SkeletonRows count={6} />;
}

function OutdatedBanner({ attendance }) {
  const { t } = useTranslation('attendance');
  const time = useFormatters().formatDayTime(attendance.now);

  return <Banner tone="warning" icon="cloud-offline-outline" message={t('outdated', { time })} />;
}

export default function AttendanceScreen({ navigation, route }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();
  const [selectedAt, setSelectedAt] = useState(useToday().startAt);
  const teamId = route.params?.teamId ?? null;
  const month = getPeriodRange('month', selectedAt, project.utcOffsetMinutes);
  const { attendance, teams, error, retry, exportAction } = useAttendanceMonth({ month, teamId });
  const hasRows = attendance !== null && attendance.rows.length > 0;

  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('export')}
      isDisabled={!hasRows || exportAction.isBusy}
      onPress={() => exportAction.run()}
    />
  );
  // The controls stay outside the list, which is replaced while a month loads.
  const controls = (
    <>
      <TopBar title={t('title')} onBack={navigation.goBack} trailing={exportButton} />
      <AttendanceHeader
        month={month}
        teams={teams}
        teamId={teamId}
        onMonthChange={setSelectedAt}
        onTeamChange={(value) => navigation.setParams({ teamId: value })}
      />
    </>
  );
  const header = (
    <View style={styles.header}>
      {exportAction.error ? <ErrorText message={getErrorMessage(t, exportAction.error)} /> : null}
      {attendance && error ? <OutdatedBanner attendance={attendance} /> : null}
      {hasRows ? (
        <AttendanceSummary
          figures={attendance.figures}
          personCount={profile.role === 'prospector' ? null : attendance.rows.length}
        />
      ) : null}
    </View>
  );

  return (
    <Screen hasBanner hasGutter={false} header={controls}>
      {hasRows ? (
        <AttendanceList key={month.startAt} attendance={attendance} header={header} />
      ) : (
        <ScrollView contentContainerStyle={styles.scrollContent}>
          {header}
          <View style={styles.placeholder}>
            <AttendancePlaceholder attendance={attendance} error={error} retry={retry} />
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
