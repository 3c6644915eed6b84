// Equal columns of figures at one font size. `items` is `[{ label, value, color }]`.
// The row becomes a two-column grid when a figure or a word of a label would not fit its column.

import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { estimateWidthEm } from '../../utils/textWidth.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import Stat from './Stat.js';

const MIN_DIGIT_WIDTH = 10;

export default function StatRow({ items }) {
  const { spacing, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const characterCount = Math.max(...items.map(({ value }) => formatNumber(value).length));
  const words = items.flatMap(({ label }) => label.split(' '));
  const columnWidth = (width + spacing.sm) / items.length - spacing.sm;
  const labelFontSize = typography.caption.fontSize * fontScale;
  const maxWordWidth = Math.max(...words.map(estimateWidthEm)) * labelFontSize;
  const isGrid =
    width > 0 && Math.max(maxWordWidth, characterCount * MIN_DIGIT_WIDTH) > columnWidth;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.row}>
      {items.map(({ label, value, color }) => (
        <Stat
          key={label}
          label={label}
          value={value}
          color={color}
          characterCount={characterCount}
          style={isGrid ? [styles.gridCell, { minWidth: maxWordWidth }] : styles.column}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexBasis: 0 },
  gridCell: { flexBasis: '47%' },
});
