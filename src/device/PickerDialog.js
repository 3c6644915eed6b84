// The modal frame around an inline date picker, which has no buttons of its own.

import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

function DialogButton({ label, color, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

export default function PickerDialog({
  colors,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View accessibilityViewIsModal style={[styles.dialog, { backgroundColor: colors.surface }]}>
          {children}
          <View style={[styles.footer, { borderColor: colors.divider }]}>
            <DialogButton label={cancelLabel} color={colors.textPrimary} onPress={onCancel} />
            <DialogButton label={confirmLabel} color={colors.accentText} onPress={onConfirm} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: 344, alignItems: 'center', paddingTop: 8, borderRadius: 22 },
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  buttonLabel: { fontSize: 17, fontWeight: '600' },
});
