// Rejected entries, then waiting ones, and the sheets that they open.

import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDescribeQueueItem } from '../../hooks/queue/useUploadQueue.js';
import GroupedList from '../app/GroupedList.js';
import DiscardEntrySheet from './DiscardEntrySheet.js';
import EntryDetailsSheet from './EntryDetailsSheet.js';
import QueueEntry from './QueueEntry.js';

export default function QueueList({ entries, header }) {
  const { t } = useTranslation();
  const describeItem = useDescribeQueueItem();
  const [sheet, setSheet] = useState(null);
  // A sheet closes when its entry is uploaded.
  const selectedEntry = entries.find((entry) => entry.sequence === sheet?.sequence);
  const openSheet = (name, { sequence }) => setSheet({ name, sequence });
  const closeSheet = () => setSheet(null);

  const [rejectedEntries, waitingEntries] = partition(entries, (entry) => entry.rejection !== null);
  // Routes have their own group, so that each group's count equals the banner's.
  const [routeEntries, recordEntries] = partition(
    waitingEntries,
    (entry) => entry.type === 'route',
  );
  const groups = [
    { title: t('uploadState.rejected'), items: rejectedEntries },
    { title: t('uploadState.pending'), items: recordEntries },
    { title: t('banner.routeQueued'), items: routeEntries },
  ];

  function renderEntry(entry) {
    return (
      <QueueEntry
        entry={entry}
        describeItem={describeItem}
        onOpen={() => openSheet('details', entry)}
        onDiscard={() => openSheet('discard', entry)}
      />
    );
  }

  return (
    <>
      <GroupedList
        groups={groups}
        header={header}
        getKey={(entry) => entry.documentId}
        renderItem={renderEntry}
      />
      {selectedEntry && sheet.name === 'details' ? (
        <EntryDetailsSheet
          entry={selectedEntry}
          describeItem={describeItem}
          onDiscard={() => openSheet('discard', selectedEntry)}
          onClose={closeSheet}
        />
      ) : null}
      {selectedEntry && sheet.name === 'discard' ? (
        <DiscardEntrySheet entry={selectedEntry} onClose={closeSheet} />
      ) : null}
    </>
  );
}
