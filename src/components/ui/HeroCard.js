// The gradient card at the top of Home. Its children take the dark theme in both appearances.

import { LinearGradient } from 'expo-linear-gradient';

import { ThemeProvider, useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';

const GRADIENT_GEOMETRY = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, locations: [0.42, 1] };

export default function HeroCard({ style, children }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      {...GRADIENT_GEOMETRY}
      style={[styles.card, style]}
    >
      <ThemeProvider appearance="dark">{children}</ThemeProvider>
    </LinearGradient>
  );
}

const createStyles = ({ isDark, radii, spacing, tones }) => ({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: 18,
    borderRadius: radii.hero,
    borderWidth: isDark ? 1 : 0,
    borderColor: tones.neutral.tint,
    overflow: 'hidden',
  },
});
