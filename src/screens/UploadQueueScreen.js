// What is saved on this phone and has not reached the server. It needs no team or project.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueueList from '../components/queue/QueueList.js';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import EmptyState from '../components/ui/EmptyState.js';
import ErrorState from '../components/ui/ErrorState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';
import { useIsOnline } from '../hooks/app/useConnection.js';
import { useLiveRegion } from '../hooks/ui/useLiveRegion.js';
import { useUploadQueue } from '../hooks/queue/useUploadQueue.js';

function UploadFooter({ failure, uploadNow }) {
  const { t } = useTranslation('queue');
  const isOnline = useIsOnline();
  const status = isOnline ? (failure ?? 'uploading') : 'offline';
  const statusText = t(`status.${status}`);
  const liveRegionProps = useLiveRegion(statusText);

  return (
    <>
      <Button
        icon="cloud-upload-outline"
        label={t('uploadNow')}
        isBusy={uploadNow.isBusy}
        isDisabled={!isOnline}
        onPress={() => uploadNow.run()}
      />
      <View {...liveRegionProps}>
        <AppText variant="caption" align="center">
          {statusText}
        </AppText>
      </View>
    </>
  );
}

export default function UploadQueueScreen({ navigation }) {
  const { t } = useTranslation('queue');
  const { entries, failure, uploadNow } = useUploadQueue();
  const topBar = <TopBar onBack={navigation.goBack} />;
  const heading = (
    <ScreenHeader overline={t('overline')} headline={t('headline')} style={styles.heading} />
  );

  if (entries.length === 0) {
    return (
      <Screen isScrollable header={topBar}>
        {heading}
        {failure === 'storage' ? (
          <ErrorState
            title={t('storageFailure')}
            message={t('status.storage')}
            onRetry={() => uploadNow.run()}
          />
        ) : (
          <EmptyState illustration="queue" title={t('empty.title')} message={t('empty.message')} />
        )}
      </Screen>
    );
  }

  const hasWaitingEntries = entries.some((entry) => entry.rejection === null);
  return (
    <Screen
      header={topBar}
      hasGutter={false}
      footer={hasWaitingEntries ? <UploadFooter failure={failure} uploadNow={uploadNow} /> : null}
    >
      <QueueList entries={entries} header={heading} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 0 },
});
