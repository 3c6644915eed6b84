// A form field with a map preview that opens a full-screen picker.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppMap from '../map/AppMap.js';
import AppText from '../ui/AppText.js';
import Field from '../ui/Field.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

// The action label covers the bottom of the map.
const MAP_PADDING = { top: 0, right: 0, bottom: 40, left: 0 };

/** The preview fits `points` and draws `children`, which are map layers. */
export default function LocationField({
  points,
  height,
  actionLabel,
  onPress,
  children,
  ...fieldProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={actionLabel}
        onPress={onPress}
        style={[styles.frame, { height }, Boolean(fieldProps.error) && styles.invalid]}
      >
        <AppMap
          isInteractive={false}
          initialPoints={points}
          padding={MAP_PADDING}
          testID="location-preview"
        >
          {children}
        </AppMap>
        <View style={styles.action}>
          <Icon
            name={points.length > 0 ? 'create-outline' : 'location-outline'}
            size={16}
            color="background"
          />
          <AppText variant="label" weight="semibold" color="background" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </View>
      </Touchable>
    </Field>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  frame: {
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  invalid: { borderColor: colors.danger },
  action: {
    position: 'absolute',
    bottom: spacing.md,
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 9,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  actionLabel: { flexShrink: 1 },
});
