// What keeps the running shift's route from being recorded in full, and the way to fix it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getTrackingWarning } from '../../../domain/shift/trackingHealth.js';
import { useAction } from '../../hooks/app/useAction.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useInterruption, useTrackingValue } from '../../hooks/shift/useTracking.js';
import { useTrackingSettings } from '../../hooks/shift/useTrackingSettings.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Banner from '../ui/Banner.js';
import ErrorText from '../ui/ErrorText.js';

const WARNINGS = {
  denied: { tone: 'danger', icon: 'location-outline', opensSettings: true },
  approximate: { tone: 'danger', icon: 'locate-outline', opensSettings: true },
  servicesOff: { tone: 'danger', icon: 'location-outline', opensSettings: true },
  storageFull: { tone: 'danger', icon: 'save-outline', opensSettings: false },
  stale: { tone: 'warning', icon: 'warning-outline', opensSettings: false },
  inaccurate: { tone: 'warning', icon: 'cellular-outline', opensSettings: false },
  foreground: { tone: 'info', icon: 'phone-portrait-outline', opensSettings: true },
};

export default function TrackingWarnings() {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { formatDuration } = useFormatters();
  const warning = useTrackingValue(getTrackingWarning);
  const { interruption } = useInterruption();
  const openSettings = useAction(useTrackingSettings().openLocationSettings);

  const healthAction = { onPress: () => navigation.navigate('TrackingHealth') };
  const settingsAction = {
    actionLabel: t('common:actions.settings'),
    onAction: () => openSettings.run(warning),
  };

  return (
    <>
      {warning ? (
        <Banner
          tone={WARNINGS[warning].tone}
          icon={WARNINGS[warning].icon}
          title={t(`warnings.${warning}.title`)}
          message={t(`warnings.${warning}.message`)}
          style={styles.notice}
          {...(WARNINGS[warning].opensSettings ? settingsAction : healthAction)}
        />
      ) : null}
      <ErrorText message={getErrorMessage(t, openSettings.error)} style={styles.notice} />
      {interruption ? (
        <Banner
          tone="warning"
          icon="battery-dead-outline"
          title={t('interruption.title', {
            duration: formatDuration(interruption.endAt - interruption.startAt),
          })}
          message={t('interruption.prompt')}
          style={styles.notice}
          {...healthAction}
        />
      ) : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  notice: { marginTop: spacing.sm },
});
