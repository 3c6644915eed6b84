// Whose results are shown and for which dates, with the ranking's export button.

import { useTranslation } from 'react-i18next';

import { isLongName } from '../../utils/longName.js';
import { getPeriodRange } from '../../../domain/period.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../../hooks/app/useClock.js';
import { useRankingExport } from '../../hooks/csvExport/useCsvExport.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ErrorText from '../ui/ErrorText.js';
import IconButton from '../ui/IconButton.js';
import ScreenHeader from '../ui/ScreenHeader.js';

/** "Sat 9 Jan", "4–10 Jan", "28 Dec–3 Jan" or "January 2027". */
function usePeriodLabel(periodType) {
  const { t } = useTranslation('ranking');
  const { formatPattern, formatWeekdayDate } = useFormatters();
  const { utcOffsetMinutes } = useSession().project;
  const { startAt, endAt } = getPeriodRange(periodType, useToday().startAt, utcOffsetMinutes);

  if (periodType === 'day') return formatWeekdayDate(startAt);
  if (periodType === 'month') return formatPattern(startAt, t('patterns.month'));
  const lastDayAt = endAt - 1;
  const isOneMonth = formatPattern(startAt, 'M') === formatPattern(lastDayAt, 'M');
  return [
    formatPattern(startAt, t(isOneMonth ? 'patterns.rangeStart' : 'common:patterns.date')),
    formatPattern(lastDayAt, t(isOneMonth ? 'patterns.rangeEnd' : 'common:patterns.date')),
  ].join('–');
}

/** The overline is cut off at its end, so a long `name` follows the dates. */
function formatOverline(name, periodLabel) {
  return isLongName(name) ? `${periodLabel} · ${name}` : `${name} · ${periodLabel}`;
}

export default function PerformanceHeader({ periodType, rankingRows }) {
  const { t } = useTranslation();
  const { profile, project } = useSession();
  const styles = useStyles(createStyles);
  const periodLabel = usePeriodLabel(periodType);
  const rankingExport = useRankingExport();
  const subjectNamesByRole = {
    prospector: profile.displayName,
    manager: profile.teamName,
    director: project.name,
  };

  return (
    <>
      <ScreenHeader
        overline={formatOverline(subjectNamesByRole[profile.role], periodLabel)}
        title={t('tabs.Performance')}
        trailing={
          <IconButton
            icon="share-outline"
            label={t('csvExport:ranking.title')}
            isDisabled={rankingRows.length === 0 || rankingExport.isBusy}
            onPress={() => rankingExport.run(rankingRows)}
          />
        }
      />
      <ErrorText message={getErrorMessage(t, rankingExport.error)} style={styles.error} />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  error: { marginBottom: spacing.md },
});
