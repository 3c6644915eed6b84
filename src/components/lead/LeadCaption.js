// The line under a lead's name: its upload state, or else its most relevant event.

import { useTranslation } from 'react-i18next';

import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { collapseWhitespace } from '../../../domain/text.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import AppText from '../ui/AppText.js';

const RELATIVE_DAY_KEYS = { '-1': 'row.yesterday', 0: 'row.today', 1: 'row.tomorrow' };

function describeLead(lead, { t, formatters, now }) {
  if (lead.rejection) return { text: t('common:uploadState.rejected'), isUrgent: true };
  if (lead.uploadState === 'pending') return { text: t('common:uploadState.pending') };

  const { kind, timestampMs, note } = summarizeLead(lead);
  const dayOffset = formatters.getDayOffset(timestampMs);
  if (kind === 'nextFollowUp' && dayOffset < 0) {
    return { text: t('row.overdue', { count: -dayOffset }), isUrgent: true };
  }
  if (kind === 'added' && dayOffset === 0) {
    return { text: t('row.addedToday', { time: formatters.formatTime(timestampMs) }) };
  }

  const age = preventLineBreaks(formatters.formatAge(timestampMs, now));
  if (note !== null) return { text: `${collapseWhitespace(note)} · ${age}` };
  const dayKey = RELATIVE_DAY_KEYS[dayOffset];
  const day = dayKey ? t(dayKey) : preventLineBreaks(formatters.formatDate(timestampMs));
  return { text: t(`row.summary.${kind}`, { age, day }) };
}

function OwnerName({ lead }) {
  const getName = useMemberNames();
  return <AppText variant="caption">{`${getName(lead.ownerId, lead.ownerName)} · `}</AppText>;
}

export default function LeadCaption({ lead }) {
  const { t } = useTranslation('lead');
  const { profile } = useSession();
  const formatters = useFormatters();
  const now = useNow();
  const { text, isUrgent } = describeLead(lead, { t, formatters, now });

  return (
    <>
      {lead.ownerId === profile.id ? null : <OwnerName lead={lead} />}
      <AppText variant="caption" color={isUrgent ? 'danger' : 'textSecondary'}>
        {text}
      </AppText>
    </>
  );
}
