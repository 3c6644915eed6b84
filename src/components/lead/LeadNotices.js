// What the reader of a lead must know before acting on it.

import { useTranslation } from 'react-i18next';

import { getErpMessage } from '../../../domain/erp/erpReason.js';
import { isBookingRefused } from '../../../domain/visit/booking.js';
import { useSession } from '../../context/SessionContext.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import RejectedLeadNotice from '../queue/RejectedLeadNotice.js';
import Banner from '../ui/Banner.js';
import LeadCreditNotices from './LeadCreditNotices.js';

function ErpRefusalNotice({ lead }) {
  const { t } = useTranslation('lead');
  const lines = [
    getErpMessage(lead.erpPushError),
    lead.hasErpConflict && t('leadReview:notices.conflict'),
    t('detail.erpRefusedAdvice'),
  ];

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('detail.erpRefused')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function BookingRefusalNotice({ lead }) {
  const { t } = useTranslation('visit');
  const lines = [getErpMessage(lead.bookingPushError), t('refusal.advice')];

  return (
    <Banner
      tone="danger"
      icon="calendar-clear-outline"
      title={t(lead.bookedVisitAt === null ? 'refusal.cancellation' : 'refusal.booking')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

export default function LeadNotices({ lead }) {
  const { t } = useTranslation('lead');
  const { profile } = useSession();
  const getName = useMemberNames();

  return (
    <>
      {lead.rejection ? <RejectedLeadNotice lead={lead} /> : null}
      {lead.erpPushError === null ? null : <ErpRefusalNotice lead={lead} />}
      {isBookingRefused(lead) ? <BookingRefusalNotice lead={lead} /> : null}
      <LeadCreditNotices lead={lead} />
      {lead.ownerId === profile.id ? null : (
        <Banner
          tone="neutral"
          icon="person-outline"
          title={t('detail.ownedBy', { ownerName: getName(lead.ownerId, lead.ownerName) })}
          message={t('detail.followUpsAllowed')}
        />
      )}
    </>
  );
}
