// The mark beside the product name, which is the same in every language.

import { StyleSheet, View } from 'react-native';

import AppText from '../ui/AppText.js';
import LogoMark from './LogoMark.js';

const PRODUCT_NAME = 'Footfall';
const NAME_SIZE_RATIO = 0.72;

export default function LogoLockup({ size = 32 }) {
  return (
    <View style={styles.lockup}>
      <LogoMark size={size} />
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * NAME_SIZE_RATIO, lineHeight: size }}
      >
        {PRODUCT_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lockup: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
