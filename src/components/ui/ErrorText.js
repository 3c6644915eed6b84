// An inline error that screen readers announce. It renders nothing without a `message`.

import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';

export default function ErrorText({ message, style }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }

  return (
    <View accessible role="alert" aria-live="polite" style={[styles.row, style]}>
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
