import { useTranslation } from 'react-i18next';

import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { useMarkUpdatesSeen } from '../../hooks/agenda/useLeadUpdates.js';
import { useLeadTimeline } from '../../hooks/lead/useLeadTimeline.js';
import Timeline from './Timeline.js';

export default function LeadTimeline({ lead }) {
  const { t } = useTranslation('lead');
  const timeline = useLeadTimeline(lead);
  useMarkUpdatesSeen(lead, timeline.entries);
  const { kind, timestampMs } = summarizeLead(lead);
  const nextAt = kind === 'nextFollowUp' ? timestampMs : null;

  return <Timeline {...timeline} title={t('timeline.title')} nextAt={nextAt} />;
}
