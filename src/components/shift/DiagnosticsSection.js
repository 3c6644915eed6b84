// Shares the phone's log of errors and tracking events.

import { useTranslation } from 'react-i18next';

import { useShareDiagnostics } from '../../hooks/shift/useTrackingHealth.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ErrorText from '../ui/ErrorText.js';
import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';

export default function DiagnosticsSection() {
  const { t } = useTranslation('shift');
  const share = useShareDiagnostics();

  return (
    <>
      <SettingGroup title={t('diagnostics.heading')}>
        <SettingRow
          icon="share-outline"
          title={t('diagnostics.title')}
          caption={t('diagnostics.caption')}
          onPress={() => share.run()}
        />
      </SettingGroup>
      <ErrorText message={getErrorMessage(t, share.error)} />
    </>
  );
}
