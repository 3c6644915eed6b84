import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { useMarkNewsSeen } from '../../hooks/agenda/useLeadNews.js';
import { useIsConnected } from '../../hooks/app/useConnection.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useLeadTimeline } from '../../hooks/lead/useLeadTimeline.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TimelineEntry from './TimelineEntry.js';

function NextFollowUp({ lead }) {
  const { t } = useTranslation('lead');
  const { formatDay, getDayOffset } = useFormatters();
  const { kind, timestampMs } = summarizeLead(lead);
  if (kind !== 'nextFollowUp') return null;

  const isOverdue = getDayOffset(timestampMs) < 0;
  const day = formatDay(timestampMs);
  return (
    <AppText variant="overline" color={isOverdue ? 'danger' : 'accentText'}>
      {isOverdue ? t('timeline.overdue', { day }) : t('timeline.next', { day })}
    </AppText>
  );
}

export default function LeadTimeline({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const isConnected = useIsConnected();
  const { entries, isLoading, error, retry } = useLeadTimeline(lead);
  useMarkNewsSeen(lead, entries);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('timeline.title')} trailing={<NextFollowUp lead={lead} />} />
      {isLoading ? <SkeletonRows count={1} style={styles.status} /> : null}
      {error ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('timeline.incomplete')}
          actionLabel={isConnected ? t('common:actions.retry') : null}
          onAction={retry}
          style={styles.status}
        />
      ) : null}
      <View role="list">
        {entries.map((entry) => (
          <TimelineEntry key={entry.id} entry={entry} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: 6 },
  status: { marginBottom: spacing.sm },
});
