// A hero card's first line. It is green, with a dot, while its data is live.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import LiveDot from '../ui/LiveDot.js';

export default function LiveOverline({ label, isLive }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.line}>
      {isLive ? <LiveDot /> : null}
      <AppText variant="overline" color={isLive ? 'success' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
