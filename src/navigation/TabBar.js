// The bottom tab bar. Each screen's options supply `title` and `tabBarIconName`.

import { Platform, View } from 'react-native';

import AppText from '../components/ui/AppText.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { useStyles } from '../hooks/ui/useStyles.js';

const MAX_FONT_SCALE = 1.15;
// iOS has no trait for a tab. VoiceOver infers it from a parent with the tab bar trait.
const BAR_ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

function Tab({ title, iconName, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={iconName} size={22} color={color} />
      <View style={styles.label}>
        <AppText
          variant="footnote"
          weight="medium"
          color={color}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </Touchable>
  );
}

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);

  function selectRoute(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIconName } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            title={title}
            iconName={tabBarIconName}
            isSelected={isSelected}
            onPress={() => selectRoute(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: spacing.xs },
  // A long label can use the free space of the tabs beside it.
  label: { alignSelf: 'stretch', marginHorizontal: -spacing.md },
  dot: { width: 4, height: 4, borderRadius: radii.full },
  selectedDot: { backgroundColor: colors.accent },
});
