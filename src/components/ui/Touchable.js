// The base of every tappable control: a button role, pressed feedback and a disabled look.

import { Pressable, StyleSheet } from 'react-native';

export default function Touchable({
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
