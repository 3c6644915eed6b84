// A control at the edge of the Live map. `caption` is the visible short form of `label`.

import { useDevice } from '../../context/DeviceContext.js';
import { RAIL_WIDTH } from '../../hooks/map/useLiveMapPadding.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

export default function RailButton({ icon, label, caption, isActive, onPress }) {
  const { haptics } = useDevice();
  const styles = useStyles(createStyles);
  const color = isActive ? 'onAccent' : 'textPrimary';

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={handlePress}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} size={20} color={color} />
      {caption ? (
        <AppText variant="footnote" weight="medium" color={color} allowFontScaling={false}>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, sizes }) => ({
  button: {
    width: RAIL_WIDTH,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
});
