// On Lead detail: why the lead was not uploaded, with the actions of the Upload queue.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { LEAD_ITEM_TYPES } from '../../../domain/lead/leadOverlay.js';
import { listQueueEntries } from '../../../domain/queue/queueEntries.js';
import { useQueuedItems } from '../../hooks/queue/useQueuedItems.js';
import Card from '../ui/Card.js';
import DiscardEntrySheet from './DiscardEntrySheet.js';
import RejectionPanel from './RejectionPanel.js';

export default function RejectedLeadNotice({ lead }) {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const entries = listQueueEntries(useQueuedItems(LEAD_ITEM_TYPES));
  const entry = entries.find(({ documentId }) => documentId === lead.id);
  if (!entry?.rejection) return null;

  function handleMerged(existingLead) {
    if (existingLead.isRestricted) navigation.goBack();
    else navigation.replace('LeadDetail', { leadId: existingLead.id });
  }

  return (
    <Card>
      <RejectionPanel
        entry={entry}
        onDiscard={() => setIsConfirmingDiscard(true)}
        onMerged={handleMerged}
      />
      {isConfirmingDiscard ? (
        <DiscardEntrySheet
          entry={entry}
          onDiscarded={navigation.goBack}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      ) : null}
    </Card>
  );
}
