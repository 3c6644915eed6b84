// Timeline `entries` under a title and the date of the next follow-up.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/app/useConnection.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TimelineEntry from './TimelineEntry.js';

function NextFollowUp({ nextAt }) {
  const { t } = useTranslation('lead');
  const { formatDay, getDayOffset } = useFormatters();
  const isOverdue = getDayOffset(nextAt) < 0;
  const day = formatDay(nextAt);
  return (
    <AppText variant="overline" color={isOverdue ? 'danger' : 'accentText'}>
      {isOverdue ? t('timeline.overdue', { day }) : t('timeline.next', { day })}
    </AppText>
  );
}

export default function Timeline({
  title,
  nextAt,
  entries,
  emptyMessage,
  isLoading,
  error,
  retry,
}) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const isConnected = useIsConnected();

  return (
    <View style={styles.section}>
      <SectionHeader title={title} trailing={nextAt ? <NextFollowUp nextAt={nextAt} /> : null} />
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
      {entries.length === 0 && !isLoading && !error ? (
        <AppText color="textSecondary">{emptyMessage}</AppText>
      ) : null}
      <View role="list">
        {entries.map((entry, index) => (
          <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: 6 },
  status: { marginBottom: spacing.sm },
});
