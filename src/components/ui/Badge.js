// A short monospaced status on the tint of its tone.

import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import AppText from './AppText.js';
import LiveDot from './LiveDot.js';

export default function Badge({ label, tone = 'neutral', hasDot = false }) {
  const styles = useStyles(createStyles);
  const { color, tint } = useTheme().tones[tone];

  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {hasDot ? <LiveDot tone={tone} /> : null}
        <AppText
          variant="badge"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  container: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
