// Whose results are shown and for which dates, with the ranking's export button.

import { useTranslation } from 'react-i18next';

import { isLongName } from '../../utils/longName.js';
import { useSession } from '../../context/SessionContext.js';
import { useRankingExport } from '../../hooks/csvExport/useCsvExport.js';
import { usePeriodLabel } from '../../hooks/ranking/usePeriodLabel.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ErrorText from '../ui/ErrorText.js';
import IconButton from '../ui/IconButton.js';
import ScreenHeader from '../ui/ScreenHeader.js';

/** The overline is cut off at its end, so a long `name` follows the dates. */
function formatOverline(name, periodLabel) {
  return isLongName(name) ? `${periodLabel} · ${name}` : `${name} · ${periodLabel}`;
}

export default function PerformanceHeader({ period, ranking: { rows, comparison, selection } }) {
  const { t } = useTranslation();
  const { profile, project } = useSession();
  const styles = useStyles(createStyles);
  const periodLabel = usePeriodLabel(period);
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
            isDisabled={rows.length === 0 || rankingExport.isBusy}
            onPress={() => rankingExport.run({ rows, period, comparison, ...selection })}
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
