// The counts and cohort shares of a `useOwnTrend` result.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import Skeleton from '../ui/Skeleton.js';
import CohortShares from './CohortShares.js';
import MetricTiles from './MetricTiles.js';

export default function TrendSection({ trend }) {
  const { t } = useTranslation('ranking');

  return (
    <View style={styles.section}>
      {trend.isReconnecting ? (
        <Banner tone="neutral" icon="time-outline" message={t('lastFigures')} />
      ) : null}
      <Card style={styles.card}>
        {trend.isLoading ? (
          <View
            accessible
            role="progressbar"
            aria-busy
            aria-label={t('ui:loading')}
            style={styles.skeletons}
          >
            <Skeleton height={84} />
            <Skeleton height={36} />
          </View>
        ) : (
          <>
            <MetricTiles trend={trend} />
            <CohortShares cohort={trend.cohort} previousCohort={trend.previousCohort} />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 10 },
  card: { gap: 6, paddingTop: 10, paddingBottom: 8 },
  skeletons: { gap: 12 },
});
