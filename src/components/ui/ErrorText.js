// An inline error that screen readers announce. It renders nothing without a `message`.

import { StyleSheet, View } from 'react-native';

import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function ErrorText({ message, style }) {
  const liveRegionProps = useLiveRegion(message);

  if (!message) {
    return null;
  }

  return (
    <View accessible role="alert" {...liveRegionProps} style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
