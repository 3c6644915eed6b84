// What follows a call: the follow-up form, or the number when the dialer did not open.

import { useTranslation } from 'react-i18next';

import { formatPhone, normalizePhone } from '../../../domain/phone.js';
import { useLatestCall } from '../../hooks/reminder/useCallLead.js';
import FollowUpSheet from '../lead/FollowUpSheet.js';
import CopyButton from '../queue/CopyButton.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import Sheet from '../ui/Sheet.js';

function DialFailureSheet({ lead, onClose }) {
  const { t } = useTranslation('reminder');
  const footer = (
    <ButtonRow>
      <Button variant="outline" label={t('ui:close')} onPress={onClose} />
      <CopyButton text={lead.phone} />
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen
      title={t('dialFailure.title')}
      message={t('dialFailure.message', { name: lead.name })}
      footer={footer}
      onClose={onClose}
    >
      <AppText selectable variant="stat">
        {normalizePhone(lead.phone) ? formatPhone(lead.phone) : lead.phone}
      </AppText>
    </Sheet>
  );
}

export default function CallSheets() {
  const { status, lead, clearCall } = useLatestCall();
  if (status === 'failed') return <DialFailureSheet lead={lead} onClose={clearCall} />;
  return <FollowUpSheet subject={lead} isOpen={status === 'returned'} onClose={clearCall} />;
}
