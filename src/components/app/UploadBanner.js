// Shows what has not reached the server, and opens the Upload queue screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/app/useClock.js';
import { useIsOnline } from '../../hooks/app/useConnection.js';
import { useQueueSummary } from '../../hooks/queue/useQueuedItems.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';

// Every save passes through the queue. A prompt upload must not make the layout jump.
const SLOW_UPLOAD_MS = 4000;

function getQueuedTitle(t, { recordCount, routeItemCount }) {
  const hasRoute = routeItemCount > 0;
  if (recordCount === 0) return hasRoute ? t('banner.routeQueued') : null;
  return t(hasRoute ? 'banner.queuedWithRoute' : 'banner.queued', { count: recordCount });
}

function getBannerProps(t, { summary, isOnline, isUploadSlow }) {
  const queuedTitle = getQueuedTitle(t, summary);
  if (summary.rejectedCount > 0) {
    const title = t('banner.rejected', { count: summary.rejectedCount });
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      title,
      message: queuedTitle ?? t('banner.review'),
    };
  }
  if (summary.failure === 'storage') {
    const message = t('queue:storageFailure');
    return { tone: 'danger', icon: 'alert-circle-outline', title: queuedTitle, message };
  }
  const warningProps = { tone: 'warning', icon: 'cloud-offline-outline', title: queuedTitle };
  if (!isOnline) return { ...warningProps, message: t('banner.offline') };
  if (queuedTitle === null) return null;
  if (summary.failure !== null) return { ...warningProps, message: t('banner.unreachable') };
  if (!isUploadSlow) return null;
  return {
    tone: 'info',
    icon: 'cloud-upload-outline',
    title: queuedTitle,
    message: t('banner.uploading'),
  };
}

export default function UploadBanner() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const summary = useQueueSummary();
  const isOnline = useIsOnline();
  const isUploadSlow = useClockValue(
    (now) => now - (summary.oldestQueuedAt ?? now) > SLOW_UPLOAD_MS,
  );

  const bannerProps = getBannerProps(t, { summary, isOnline, isUploadSlow });
  if (bannerProps === null) return null;
  return (
    <Banner
      {...bannerProps}
      onPress={() => navigation.navigate('UploadQueue')}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginBottom: spacing.md },
});
