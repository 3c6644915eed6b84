// Switches between a few `options`: `[{ value, label }]`. `label` names the group for screen readers.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import AppText from './AppText.js';
import RadioOption from './RadioOption.js';

export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <RadioOption
            key={option.value}
            isChecked={isChecked}
            onSelect={() => onChange(option.value)}
            style={[styles.target, option.label.includes(' ') && styles.wrappingTarget]}
          >
            <View style={[styles.segment, isChecked && styles.checked]}>
              <AppText
                variant="label"
                weight={isChecked ? 'semibold' : 'medium'}
                color={isChecked ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs },
  // A label of one word would break in the middle.
  wrappingTarget: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  checked: { backgroundColor: colors.surface },
});
