// When the route last stopped in the background. It stays until the user dismisses it.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useInterruption } from '../../hooks/shift/useTracking.js';
import Banner from '../ui/Banner.js';

export default function InterruptionNotice() {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const { interruption, dismiss } = useInterruption();

  if (interruption === null) return null;

  return (
    <Banner
      tone="info"
      message={t('interruption.explanation', {
        start: formatTime(interruption.startAt),
        end: formatTime(interruption.endAt),
      })}
      actionLabel={t('interruption.dismiss')}
      onAction={dismiss}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginBottom: spacing.sm },
});
