// The Add button, or the progress of the running upload, and the reason of a failed one.

import { useTranslation } from 'react-i18next';

import { useBrochureUpload } from '../../hooks/brochure/useBrochureActions.js';
import { useIsOnline } from '../../hooks/app/useConnection.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';
import IconCircle from '../ui/IconCircle.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';

function UploadProgress({ title, progress }) {
  const { t } = useTranslation('brochure');
  return (
    <Row
      leading={<IconCircle icon="cloud-upload-outline" tone="info" />}
      title={title}
      caption={t('upload.progress', { percent: Math.round(progress * 100) })}
      hasDivider={false}
    >
      <ProgressBar progress={progress} label={t('common:banner.uploading')} />
    </Row>
  );
}

export default function BrochureUploadFooter() {
  const { t } = useTranslation('brochure');
  const isOnline = useIsOnline();
  const { add, upload, clearUpload } = useBrochureUpload();
  if (upload?.error === null)
    return <UploadProgress title={upload.title} progress={upload.progress} />;

  return (
    <>
      {upload ? (
        <Banner
          tone="danger"
          title={t('upload.failed')}
          message={getErrorMessage(t, upload.error)}
          actionLabel={t('ui:dismiss')}
          onAction={clearUpload}
        />
      ) : null}
      <ErrorText message={getErrorMessage(t, add.error)} />
      <Button
        icon="add"
        label={t('upload.add')}
        isBusy={add.isBusy}
        isDisabled={!isOnline}
        onPress={() => add.run()}
      />
      <AppText variant="caption" align="center">
        {t(isOnline ? 'upload.hint' : 'common:needsConnection')}
      </AppText>
    </>
  );
}
