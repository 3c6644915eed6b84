// A tinted notice in the layout flow: a bold `title`, then a `message`.

import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

// The other tones are standing notes, which screen readers reach in order.
const ANNOUNCED_TONES = ['danger', 'warning', 'success'];

/** Pass `onPress` to make the whole banner a button, or `actionLabel` and `onAction`, not both. */
export default function Banner({
  tone = 'info',
  icon,
  title,
  message,
  onPress,
  actionLabel,
  onAction,
  style,
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { color, tint } = useTheme().tones[tone];
  const text = [title, message].filter(Boolean).join(', ');
  const liveRegionProps = useLiveRegion(ANNOUNCED_TONES.includes(tone) ? text : null);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      {...liveRegionProps}
      onPress={onPress}
      style={[
        styles.banner,
        isLargeText && styles.wrappingBanner,
        { backgroundColor: tint },
        style,
      ]}
    >
      {icon ? <Icon name={icon} color={color} /> : null}
      <AppText variant="label" color={color} style={styles.text}>
        {title ? (
          <AppText variant="label" weight="semibold" color={color}>
            {title}
          </AppText>
        ) : null}
        {title && message ? ' · ' : null}
        {message ? (
          <AppText variant="label" weight="regular" color={color}>
            {message}
          </AppText>
        ) : null}
      </AppText>
      {onPress ? <Icon name="chevron-forward" size={16} color={color} /> : null}
      {actionLabel ? (
        <Touchable
          onPress={onAction}
          style={[styles.action, isLargeText && styles.fullWidthAction]}
        >
          <AppText
            variant="label"
            weight="semibold"
            color={color}
            align="right"
            style={styles.actionLabel}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </Container>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.banner,
  },
  wrappingBanner: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  fullWidthAction: { width: '100%', maxWidth: '100%', paddingBottom: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
