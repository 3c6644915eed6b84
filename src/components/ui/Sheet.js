// A modal bottom sheet that is as tall as its content and is controlled by `isOpen`.

import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/app/useAndroidBack.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import SheetBackdrop from './SheetBackdrop.js';
import SheetContent from './SheetContent.js';
import { SheetLayer } from './SheetProvider.js';

const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const MIN_SCRIM_HEIGHT = 44;
const OPEN_INDEX = 0;

// The library's own background and handle are announced by screen readers, in English.
function Background({ style }) {
  const styles = useStyles(createStyles);

  return <View testID="sheet-background" style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** The look and motion that every bottom sheet shares. */
export const SHEET_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  animationConfigs: ANIMATION_CONFIG,
  backgroundComponent: Background,
  handleComponent: Handle,
};

// Each opening mounts its own modal. After unmounting, the library slides the last rendered
// content out; `onCloseRef` is null by then, so a late dismissal cannot close the next sheet.
function OpenSheet({ title, onClose, isDismissible = true, ...contentProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const onCloseRef = useRef(null);
  // Screen readers cannot focus a view until it has slid onto the screen.
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    return () => modal.dismiss();
  }, []);

  const handleChange = useCallback((index) => {
    if (index === OPEN_INDEX) setIsPresented(true);
  }, []);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  const isClosing = useCallback(() => onCloseRef.current === null, []);
  const renderBackdrop = useCallback(
    ({ animatedIndex }) => <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />,
    [requestClose],
  );
  useAndroidBack(requestClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_PROPS}
      stackBehavior="push"
      topInset={insets.top + MIN_SCRIM_HEIGHT}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={renderBackdrop}
      onChange={handleChange}
      onDismiss={requestClose}
    >
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={requestClose}
        onStartShouldSetResponderCapture={isClosing}
        style={styles.dialog}
      >
        <SheetContent title={title} isPresented={isPresented} {...contentProps} />
      </View>
    </BottomSheetModal>
  );
}

/**
 * The scrim, Android's back button and a downward swipe call `onClose`. With
 * `isDismissible={false}` the swipe is off, and `onClose` can keep the sheet open to ask first.
 * `Header` replaces the component that draws `title` and `message`, and must attach `titleRef`.
 * `children` render in a portal: they see the app's providers, but not the screen's.
 */
export default function Sheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const createStyles = ({ colors, radii, spacing }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleBar: {
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.buttonBorder,
  },
  dialog: { flex: 1 },
});
