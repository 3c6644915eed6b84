// A route's simulated points and gaps as badges, which also mark a shift without a point.

import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import Badge from '../ui/Badge.js';

export default function RouteWarnings({ gaps, hasMockedPoints = false }) {
  const { t } = useTranslation('map');
  const { formatDuration } = useFormatters();
  const duration = formatDuration(sumBy(gaps, (gap) => gap.durationMs));

  return (
    <View style={styles.badges}>
      {hasMockedPoints ? <Badge tone="danger" label={t('member.mocked')} /> : null}
      {gaps.length > 0 ? (
        <Badge tone="warning" label={t('member.gaps', { count: gaps.length, duration })} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
