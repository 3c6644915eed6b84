import { formatPhone } from '../../domain/phone.js';

/** Returns the line beneath the title of a timeline entry: its note, or what an event changed. */
export function getEntryText({ status, details, note }, { t, getName }) {
  if (status === 'handedOver') {
    const ownerName = getName(details.ownerId, details.ownerName);
    return t('leadChange:timeline.handedOver', { ownerName });
  }
  if (status === 'phoneCorrected') {
    return `${formatPhone(details.previousPhone)} → ${formatPhone(details.phone)}`;
  }
  return details?.lostReason ? t(`leadChange:lostReasons.${details.lostReason}`) : note;
}
