// A caption after a small icon of the same color.

import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';

export default function IconCaption({ icon, color, text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="caption" weight="medium" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
