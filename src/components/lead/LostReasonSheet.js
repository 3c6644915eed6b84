// Asks why a lead is lost. One tap on a reason calls `onSelect` with it.

import { useTranslation } from 'react-i18next';

import { ERP_STATUSES, LOST_REASONS } from '../../../domain/lead/leadStatus.js';
import MenuSheet from '../ui/MenuSheet.js';

const REASON_ICONS = {
  notInterested: 'thumbs-down-outline',
  overBudget: 'wallet-outline',
  boughtElsewhere: 'home-outline',
  unreachable: 'call-outline',
  other: 'ellipsis-horizontal',
};

export default function LostReasonSheet({ lead, onSelect, ...sheetProps }) {
  const { t } = useTranslation('leadChange');
  const items = LOST_REASONS.map((reason) => ({
    label: t(`lostReasons.${reason}`),
    icon: REASON_ICONS[reason],
    onPress: () => onSelect(reason),
  }));
  // Reopening does not restore a status that the ERP reported.
  const message = ERP_STATUSES.includes(lead.status)
    ? t('lead:menu.markLostMessage', { status: t(`common:leadStatus.${lead.status}`) })
    : null;

  return (
    <MenuSheet
      title={t('lost.title', { name: lead.name })}
      message={message}
      items={items}
      {...sheetProps}
    />
  );
}
