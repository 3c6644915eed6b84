// Warns a manager that a member's phone can hold leads that a removal would strand.

import { useTranslation } from 'react-i18next';

import { getLastSignalAt, isSignalStale } from '../../../domain/map/memberState.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberRoute } from '../../hooks/map/useLiveRoutes.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';

/** `shift` is the member's latest of the day, if they have one. */
export default function SilentPhoneWarning({ member, scope, shift, hasBacklog }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const route = useMemberRoute({ scope, userId: member.id });
  const signalAt = shift ? getLastSignalAt({ shift, lastPoint: route?.lastPoint }) : null;
  const isSilent = useClockValue((now) => signalAt === null || isSignalStale(signalAt, now));

  function getTitle() {
    if (!isSilent) return t('removal.stillUploading');
    if (signalAt === null) return t('removal.silentToday');
    return t('removal.silentSince', { time: formatTime(signalAt) });
  }

  if (!isSilent && !hasBacklog) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={getTitle()}
      message={t('removal.silentMessage')}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginBottom: spacing.lg },
});
