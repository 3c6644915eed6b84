// A previous and a next button, around `children` when given. `previous` and `next` are each
// `{ label, isDisabled, onPress }`, and `variant` is that of IconButton.

import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton.js';

export default function Paginator({ previous, next, variant, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <IconButton variant={variant} icon="chevron-back" {...previous} />
      {children}
      <IconButton variant={variant} icon="chevron-forward" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
