// The details of what is selected on the Live map, in a sheet as tall as its content. With large
// text it scrolls instead, so that the map stays in view.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useLiveMapPadding } from '../../hooks/map/useLiveMapPadding.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import { SHEET_PROPS } from '../ui/Sheet.js';

// A narrower panel omits `leading` and tightens its spacing, to leave room for the map.
const MIN_REGULAR_WIDTH = 360;

export default function DetailPanel({ leading, title, caption, badge, onClose, children }) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);
  const padding = useLiveMapPadding();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;

  return (
    <BottomSheet
      {...SHEET_PROPS}
      topInset={padding.top}
      maxDynamicContentSize={isLargeText ? padding.bottom : undefined}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        testID="map-details"
      >
        <View style={styles.header}>
          {isCompact ? null : leading}
          <View style={styles.heading}>
            <View style={styles.titleLine}>
              <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {badge}
            </View>
            <AppText variant="caption" numberOfLines={2}>
              {caption}
            </AppText>
          </View>
          <IconButton
            variant="plain"
            icon="close"
            label={t('close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const createStyles = ({ spacing }) => ({
  content: {
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  compactContent: { gap: 10, paddingTop: 0, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  close: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
