// Opens the operator's download link or, without one, says whom to ask for the new version.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useUpdateDownload } from '../../hooks/update/useRequiredUpdate.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';

export default function DownloadAction({ minimum }) {
  const { t } = useTranslation('update');
  const { profile } = useSession();
  const { downloadUrl, download } = useUpdateDownload(minimum);
  const isSupervisor = profile !== null && profile.role !== 'prospector';
  const advice = isSupervisor ? t('askAdministrator') : t('askManager');

  if (downloadUrl === null) return <Banner icon="chatbubble-outline" message={advice} />;
  return (
    <>
      <ErrorText message={download.error ? t('linkFailed', { advice }) : null} />
      <Button
        icon="download-outline"
        label={t('download')}
        isBusy={download.isBusy}
        onPress={() => download.run()}
      />
    </>
  );
}
