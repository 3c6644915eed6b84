// A route's simulated points and gaps as badges, which also mark a shift without a point.

import { StyleSheet, View } from 'react-native';

import { useRouteWarnings } from '../../hooks/map/useRouteWarnings.js';
import Badge from '../ui/Badge.js';

export default function RouteWarnings({ gaps, hasMockedPoints }) {
  const warnings = useRouteWarnings({ gaps, hasMockedPoints });

  return (
    <View style={styles.badges}>
      {warnings.map(({ tone, label }) => (
        <Badge key={tone} tone={tone} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
