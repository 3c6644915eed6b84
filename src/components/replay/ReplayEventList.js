// The day's totals and events, or its loading, empty and error states.

import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppList from '../ui/AppList.js';
import Banner from '../ui/Banner.js';
import EmptyState from '../ui/EmptyState.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import StatRow from '../ui/StatRow.js';
import ReplayEventRow from './ReplayEventRow.js';

function DayTotals({ replay: { day, isRouteComplete, leadCount, error, retry } }) {
  const { t } = useTranslation('replay');
  const styles = useStyles(createStyles);
  const { formatKilometers } = useFormatters();
  const isOffline = error?.reason === 'common:offline';
  const formatTotal = (value) => (isRouteComplete ? value : UNKNOWN_VALUE);

  return (
    <View style={styles.totals}>
      {error ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={isOffline ? t('partial.offline') : t('partial.failed')}
          actionLabel={isOffline ? null : t('common:actions.retry')}
          onAction={retry}
        />
      ) : null}
      {day.route.hasMockedPoints ? (
        <Banner tone="danger" icon="alert-circle-outline" message={t('mocked')} />
      ) : null}
      <StatRow
        items={[
          {
            label: t('totals.distance'),
            value: formatTotal(formatKilometers(day.route.distanceM)),
          },
          { label: t('common:metrics.leadCount'), value: leadCount ?? UNKNOWN_VALUE },
          { label: t('totals.stops'), value: formatTotal(day.stops.length) },
          { label: t('totals.gaps'), value: formatTotal(day.route.gaps.length) },
        ]}
      />
    </View>
  );
}

function EmptyDay({ replay: { isLoading, error, retry } }) {
  const { t } = useTranslation('replay');

  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (isLoading) return <SkeletonRows />;
  return (
    <EmptyState
      isCompact
      illustration="map"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

/** `replay` is the result of `useReplayDay`. */
export default function ReplayEventList({ replay, onSeek, onOpen }) {
  const styles = useStyles(createStyles);
  const { events, route } = replay.day;

  if (events.length === 0 || (replay.isLoading && route.lastPoint === null)) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.centered]}>
        <EmptyDay replay={replay} />
      </ScrollView>
    );
  }
  return (
    <AppList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <ReplayEventRow event={item} onSeek={onSeek} onOpen={onOpen} />}
      ListHeaderComponent={<DayTotals replay={replay} />}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
  totals: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
