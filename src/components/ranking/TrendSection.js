// The counts and conversion rates of a `useOwnTrend` result.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../ui/Banner.js';
import ConversionCard from './ConversionCard.js';
import MetricTiles from './MetricTiles.js';

export default function TrendSection({ trend }) {
  const { t } = useTranslation('ranking');

  return (
    <View style={styles.section}>
      {trend.isReconnecting ? (
        <Banner tone="neutral" icon="time-outline" message={t('lastFigures')} />
      ) : null}
      <MetricTiles trend={trend} />
      <ConversionCard counts={trend.counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 14 },
});
