// Whose attendance is shown, and for which month.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import FilterChip from '../lead/FilterChip.js';
import AppText from '../ui/AppText.js';
import Paginator from '../ui/Paginator.js';

/** `onMonthChange` receives a time in the chosen month. */
export default function AttendanceHeader({ month, teams, teamId, onMonthChange, onTeamChange }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { profile } = useSession();
  const { formatPattern } = useFormatters();
  const today = useToday();
  const teamOptions = [
    { value: null, label: t('task:list.allTeams') },
    ...teams.map(({ id, name, archivedAt }) => ({
      value: id,
      label: name,
      caption: archivedAt ? t('closedTeam') : null,
    })),
  ];

  return (
    <View style={styles.header}>
      {profile.role === 'director' ? (
        <View style={styles.row}>
          <FilterChip
            title={t('labels.team')}
            options={teamOptions}
            value={teamId}
            onChange={onTeamChange}
          />
        </View>
      ) : (
        <AppText variant="overline" numberOfLines={1}>
          {profile.role === 'manager' ? profile.teamName : profile.displayName}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText role="heading" variant="section" style={styles.month}>
          {formatPattern(month.startAt, t('patterns.month'))}
        </AppText>
        <Paginator
          previous={{ label: t('previousMonth'), onPress: () => onMonthChange(month.startAt - 1) }}
          next={{
            label: t('nextMonth'),
            isDisabled: month.endAt > today.startAt,
            onPress: () => onMonthChange(month.endAt),
          }}
        />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { flex: 1 },
});
