// What is saved on this phone and has not reached the server. It needs no team or project.

import { useTranslation } from 'react-i18next';

import QueueList from '../components/queue/QueueList.js';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';
import { useIsOnline } from '../hooks/useConnection.js';
import { useUploadQueue } from '../hooks/useUploadQueue.js';

function UploadFooter({ hasFailed, uploadNow }) {
  const { t } = useTranslation('queue');
  const isOnline = useIsOnline();
  const onlineStatusKey = hasFailed ? 'status.unreachable' : 'status.uploading';

  return (
    <>
      <Button
        icon="cloud-upload-outline"
        label={t('uploadNow')}
        isBusy={uploadNow.isBusy}
        isDisabled={!isOnline}
        onPress={() => uploadNow.run()}
      />
      <AppText aria-live="polite" variant="caption" align="center">
        {t(isOnline ? onlineStatusKey : 'status.offline')}
      </AppText>
    </>
  );
}

export default function UploadQueueScreen({ navigation }) {
  const { t } = useTranslation('queue');
  const { entries, hasFailed, uploadNow } = useUploadQueue();
  const topBar = <TopBar onBack={navigation.goBack} />;
  const heading = <ScreenHeader overline={t('overline')} headline={t('headline')} />;

  if (entries.length === 0) {
    return (
      <Screen isScrollable header={topBar}>
        {heading}
        <EmptyState illustration="queue" title={t('empty.title')} message={t('empty.message')} />
      </Screen>
    );
  }

  const hasWaitingEntries = entries.some((entry) => entry.rejection === null);
  return (
    <Screen
      header={topBar}
      hasGutter={false}
      footer={
        hasWaitingEntries ? <UploadFooter hasFailed={hasFailed} uploadNow={uploadNow} /> : null
      }
    >
      <QueueList entries={entries} header={heading} />
    </Screen>
  );
}
