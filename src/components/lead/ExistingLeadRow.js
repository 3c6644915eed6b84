// The lead that a duplicate is of, with its owner and date. Other props go to the row.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import LeadRow from './LeadRow.js';

export default function ExistingLeadRow({ lead, ...rowProps }) {
  const { t } = useTranslation('lead');
  const { userId } = useSession();
  const { formatDate } = useFormatters();
  const caption = t('duplicate.caption', {
    ownerName: lead.ownerId === userId ? t('you') : lead.ownerName,
    date: formatDate(lead.createdAt),
  });

  return <LeadRow lead={lead} caption={caption} hasDivider={false} {...rowProps} />;
}
