// Why a queue entry was rejected, and what the user can do about it.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDuplicateRejection } from '../../../domain/queue/duplicateRevision.js';
import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useEntryRetry } from '../../hooks/queue/useUploadQueue.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';
import DuplicateLeadOffer from './DuplicateLeadOffer.js';

/** `onMerged(existingLead)` follows the merge of a duplicate. That lead can be restricted. */
export default function RejectionPanel({ entry, onDiscard, onMerged }) {
  const { t } = useTranslation('queue');
  const styles = useStyles(createStyles);
  const { project } = useSession();
  const retry = useEntryRetry(entry);
  const canMerge = isDuplicateRejection(entry.rejection) && entry.payload.projectId === project?.id;

  return (
    <View style={styles.panel}>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(t, entry.rejection)}
      />
      {canMerge ? <DuplicateLeadOffer entry={entry} onMerged={onMerged} /> : null}
      <ErrorText message={getErrorMessage(t, retry.error)} />
      <ButtonRow>
        <Button
          variant="outline"
          size="small"
          icon="trash-outline"
          label={t('discard.action')}
          onPress={onDiscard}
        />
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label={t('common:actions.retry')}
          isBusy={retry.isBusy}
          onPress={() => retry.run()}
        />
      </ButtonRow>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  panel: { gap: spacing.sm },
});
