// The frame of every screen: safe area, banner, header, content and a fixed footer.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/ui/useStyles.js';
import KeyboardInsetView from './KeyboardInsetView.js';

/** The app-wide element that screens with `hasBanner` show. It sets its own bottom margin. */
export const ScreenBannerContext = createContext(null);

/** Pass `hasGutter={false}` for content that reaches the edges, such as a list or a map. */
export default function Screen({
  header,
  footer,
  isScrollable = false,
  hasGutter = true,
  hasBanner = false,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const gutterStyle = hasGutter && styles.gutter;

  return (
    <KeyboardInsetView bottomInset={bottomInset} style={styles.screen}>
      <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: bottomInset }]}>
        <View style={styles.gutter}>
          {hasBanner ? banner : null}
          {header}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.content}
            contentContainerStyle={[styles.scrollContent, gutterStyle, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, gutterStyle, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, styles.gutter]}>{footer}</View> : null}
      </View>
    </KeyboardInsetView>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, paddingTop: 10 },
  gutter: { paddingHorizontal: spacing.gutter },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
