// A list at the bottom of the Live map that can be pulled up. The map stays usable behind it.

import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REGULAR_PANEL_HEIGHT, useLiveMapPadding } from '../../hooks/map/useLiveMapPadding.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import { SHEET_PROPS } from '../ui/Sheet.js';

const EXPANDED_HEIGHT = '72%';

/** With `onClose` the header has a close button. Other props are those of a FlatList. */
export default function ListPanel({ title, caption, onClose, ...listProps }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const padding = useLiveMapPadding();
  // On a short screen, the button of an empty or error state needs more height than two rows.
  const collapsedHeight =
    listProps.data.length === 0 ? Math.max(REGULAR_PANEL_HEIGHT, padding.bottom) : padding.bottom;
  const snapPoints = useMemo(() => [collapsedHeight, EXPANDED_HEIGHT], [collapsedHeight]);
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <BottomSheet
      ref={sheetRef}
      {...SHEET_PROPS}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        <IconButton
          variant="plain"
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={isExpanded ? t('panel.collapse') : t('panel.expand')}
          onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : 1)}
        />
        {onClose ? (
          <IconButton variant="plain" icon="close" label={t('ui:close')} onPress={onClose} />
        ) : null}
      </View>
      <BottomSheetFlatList windowSize={5} contentContainerStyle={styles.list} {...listProps} />
    </BottomSheet>
  );
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 10,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
