// One brochure: its download progress, then its pages, or an error with Retry.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useBrochureFile } from '../../hooks/brochure/useBrochureFile.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import ErrorState from '../ui/ErrorState.js';
import ErrorText from '../ui/ErrorText.js';
import IconButton from '../ui/IconButton.js';
import Illustration from '../ui/Illustration.js';
import ProgressBar from '../ui/ProgressBar.js';
import Screen from '../ui/Screen.js';
import TopBar from '../ui/TopBar.js';

function DownloadProgress({ progress }) {
  const { t } = useTranslation('brochure');
  const styles = useStyles(createStyles);
  const label = t('viewer.downloading', { percent: Math.round(progress * 100) });

  return (
    <View style={styles.download}>
      <Illustration name="document" />
      <AppText variant="section">{label}</AppText>
      <ProgressBar progress={progress} label={label} style={styles.progressBar} />
      <AppText color="textSecondary" align="center">
        {t('viewer.downloadHint')}
      </AppText>
    </View>
  );
}

function Pages({ uri, onError }) {
  const { t } = useTranslation('brochure');
  const styles = useStyles(createStyles);
  const { PdfView } = useDevice().pdf;
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);

  return (
    <>
      <PdfView
        uri={uri}
        style={styles.pages}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={onError}
      />
      <AppText variant="overline" align="center" style={styles.pageCounter}>
        {pageCount === null ? t('ui:loading') : t('viewer.page', { pageNumber, pageCount })}
      </AppText>
    </>
  );
}

export default function BrochureViewer({ brochure, onClose }) {
  const { t } = useTranslation('brochure');
  const styles = useStyles(createStyles);
  const { uri, progress, error, share, retry, reportRenderError } = useBrochureFile(brochure);

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('common:actions.share')}
      isDisabled={uri === null}
      onPress={() => share.run()}
    />
  );
  const header = (
    <>
      <TopBar title={brochure.title} trailing={shareButton} onClose={onClose} />
      <ErrorText message={share.error && t('viewer.shareFailed')} style={styles.shareError} />
    </>
  );

  function renderContent() {
    if (uri !== null) return <Pages uri={uri} onError={reportRenderError} />;
    if (error === null) return progress === null ? null : <DownloadProgress progress={progress} />;
    return (
      <ErrorState
        illustration={error.reason === 'brochure:notDownloaded' ? 'offline' : 'error'}
        title={t('viewer.errorTitle')}
        message={getErrorMessage(t, error)}
        onRetry={retry}
      />
    );
  }

  return (
    <Screen header={header} hasGutter={uri === null} isScrollable={uri === null}>
      {renderContent()}
    </Screen>
  );
}

const createStyles = ({ colors, spacing }) => ({
  download: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  progressBar: { width: 220 },
  pages: { flex: 1, backgroundColor: colors.surfaceInset },
  pageCounter: { paddingVertical: spacing.md },
  shareError: { marginBottom: spacing.md },
});
