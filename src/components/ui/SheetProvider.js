// Hosts the Sheets above `children`. A sheet is not a window, so whatever it covers has to be hidden
// from screen readers.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { sheetStore } from '../../store/sheetStore.js';

/** The layer without a `sheetId` is on top while no sheet is open. */
function Layer({ sheetId, children }) {
  const isCovered = useStore(sheetStore, ({ sheetIds }) => sheetIds.at(-1) !== sheetId);

  return (
    // If it were collapsable, each change of `aria-hidden` would reparent its native children.
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </View>
  );
}

export function SheetLayer({ children }) {
  const sheetId = useId();

  useEffect(() => {
    const { addSheet, removeSheet } = sheetStore.getState();
    addSheet(sheetId);
    return () => removeSheet(sheetId);
  }, [sheetId]);

  return <Layer sheetId={sheetId}>{children}</Layer>;
}

export default function SheetProvider({ children }) {
  return (
    <BottomSheetModalProvider>
      <Layer>{children}</Layer>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
