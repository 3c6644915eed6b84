import { formatPhone } from '../../domain/phone.js';

/** Returns the line beneath the title of a timeline entry: its note, or what an event changed. */
export function getEntryText(t, { status, details, note }) {
  if (status === 'handedOver') return t('leadChange:timeline.handedOver', details);
  if (status === 'phoneCorrected') {
    return `${formatPhone(details.previousPhone)} → ${formatPhone(details.phone)}`;
  }
  return details?.lostReason ? t(`leadChange:lostReasons.${details.lostReason}`) : note;
}
