// A segmented line with one labelled segment per entry of `steps`, filled up to `currentIndex`.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';

const MAX_FONT_SCALE = 1.2;

export default function StepProgress({ steps, currentIndex, style }) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);
  const position = { current: currentIndex + 1, total: steps.length, label: steps[currentIndex] };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', position)}
      aria-hidden={currentIndex < 0}
      style={[styles.row, style]}
    >
      {steps.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={label} style={[styles.step, isCurrent && styles.currentStep]}>
            <View style={[styles.segment, index <= currentIndex && styles.filledSegment]} />
            <AppText
              variant="footnote"
              weight={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flexGrow: 1, flexShrink: 1, gap: 5 },
  currentStep: { flexShrink: 0 },
  segment: { height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
  filledSegment: { backgroundColor: colors.accent },
  // Evens out the segments of short labels, while long labels still fit a narrow screen.
  label: { minWidth: 45 },
});
