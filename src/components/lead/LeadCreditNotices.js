// Explains an exclusion, an import, and the stages that earn nothing because they precede the lead.

import { useTranslation } from 'react-i18next';

import { listEarlyStages } from '../../../domain/lead/leadCredit.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import Banner from '../ui/Banner.js';

export default function LeadCreditNotices({ lead }) {
  const { t } = useTranslation('leadReview');
  const { formatDate, formatDayTime } = useFormatters();
  const { exclusion } = lead;
  const earlyStageLines = listEarlyStages(lead).map((stage) =>
    t(`notices.earlyStages.${stage}`, { time: formatDayTime(lead[`${stage}At`]) }),
  );

  return (
    <>
      {exclusion ? (
        <Banner
          tone="danger"
          icon="ban-outline"
          title={t('notices.excludedBy', { authorName: exclusion.authorName })}
          message={`${exclusion.reason}\n${t('notices.excluded')}`}
        />
      ) : null}
      {lead.importedAt ? (
        <Banner
          tone="neutral"
          icon="download-outline"
          title={t('notices.imported', { date: formatDate(lead.importedAt) })}
          message={t('notices.importedCredit')}
        />
      ) : null}
      {earlyStageLines.length > 0 ? (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('notices.early')}
          message={earlyStageLines.join('\n')}
        />
      ) : null}
    </>
  );
}
