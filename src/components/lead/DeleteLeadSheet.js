// Confirms a deletion, and names the colleagues whose follow-ups go with the lead.

import { uniq } from 'es-toolkit/array/uniq';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/app/useConnection.js';
import { useLeadTimeline } from '../../hooks/lead/useLeadTimeline.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Banner from '../ui/Banner.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

function useFollowUpWarning(lead) {
  const { t } = useTranslation('leadChange');
  const getName = useMemberNames();
  const isConnected = useIsConnected();
  const { entries, isLoading, error } = useLeadTimeline(lead);
  const followUps = entries.filter(
    ({ origin, isCreation, authorId }) =>
      ['field', 'onsite'].includes(origin) && !isCreation && authorId !== lead.ownerId,
  );

  if (followUps.length > 0) {
    const names = followUps.map(
      ({ authorId, authorName }) => getName(authorId, authorName) ?? t('lead:timeline.salesOffice'),
    );
    return t('deletion.othersNotes', {
      count: followUps.length,
      names: uniq(names).join(t('deletion.nameSeparator')),
    });
  }
  const isOnlyOnPhone = entries.at(-1).uploadState === 'pending';
  const isTimelineCurrent = isConnected && !isLoading && !error;
  return isOnlyOnPhone || isTimelineCurrent ? null : t('deletion.unknownNotes');
}

export default function DeleteLeadSheet({ lead, deletion, onClose }) {
  const { t } = useTranslation('lead');
  const warning = useFollowUpWarning(lead);

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t('menu.deleteTitle', { name: lead.name })}
      message={t('menu.deleteMessage')}
      confirmLabel={t('menu.confirmDelete')}
      isBusy={deletion.isBusy}
      error={getErrorMessage(t, deletion.error)}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      {warning ? <Banner tone="warning" icon="chatbubbles-outline" message={warning} /> : null}
    </ConfirmSheet>
  );
}
