// Exports the leads of `filter` as CSV, with a sheet that shows the progress or the failure.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/app/useConnection.js';
import { useLeadExport } from '../../hooks/csvExport/useCsvExport.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';
import IconButton from '../ui/IconButton.js';
import ProgressBar from '../ui/ProgressBar.js';
import Sheet from '../ui/Sheet.js';

function ExportProgress({ progress }) {
  const { t } = useTranslation('csvExport');
  const styles = useStyles(createStyles);
  const label = progress ? t('leads.progress', progress) : t('leads.preparing');

  return (
    <View style={styles.progress}>
      <AppText variant="label">{label}</AppText>
      <ProgressBar
        label={label}
        progress={progress ? progress.rowCount / progress.totalCount : 0}
      />
    </View>
  );
}

function LeadExportSheet({ filter, onClose }) {
  const { t } = useTranslation('csvExport');
  const isOnline = useIsOnline();
  const { progress, isBusy, error, run } = useLeadExport({ filter, onShared: onClose });

  return (
    <Sheet
      isOpen
      title={t('leads.title')}
      message={t('leads.message')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('common:actions.cancel')} onPress={onClose} />
          <Button
            icon="share-outline"
            label={t(error ? 'common:actions.retry' : 'leads.action')}
            isBusy={isBusy}
            isDisabled={!isOnline}
            onPress={run}
          />
        </ButtonRow>
      }
    >
      {isBusy ? <ExportProgress progress={progress} /> : null}
      {isOnline ? (
        <ErrorText message={getErrorMessage(t, error)} />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
    </Sheet>
  );
}

export default function LeadExportButton({ filter }) {
  const { t } = useTranslation('csvExport');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label={t('leads.title')} onPress={() => setIsOpen(true)} />
      {isOpen ? <LeadExportSheet filter={filter} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
});
