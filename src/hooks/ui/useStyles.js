// Themed style sheets, shared by every instance of a component.

import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';

const getStyleResolver = memoize((theme) =>
  memoize((createStyles) => StyleSheet.create(createStyles(theme)), { cache: new WeakMap() }),
);

/** Returns `createStyles(theme)`, which runs once per theme. Declare it at module scope. */
export function useStyles(createStyles) {
  const resolveStyles = getStyleResolver(useTheme());
  return resolveStyles(createStyles);
}
