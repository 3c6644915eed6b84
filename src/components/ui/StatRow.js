// Equal columns of figures at one font size. `items` is `[{ label, value, color }]`.
// The row becomes a two-column grid when a word of a label would not fit its column.

import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import Stat from './Stat.js';

const LABEL_CHARACTER_WIDTH = 6.7;

function getMaxLength(texts) {
  return Math.max(...texts.map((text) => text.length));
}

export default function StatRow({ items }) {
  const { spacing } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const characterCount = getMaxLength(items.map(({ value }) => formatNumber(value)));
  const maxWordLength = getMaxLength(items.flatMap(({ label }) => label.split(' ')));
  const columnWidth = (width + spacing.sm) / items.length - spacing.sm;
  const maxWordWidth = maxWordLength * LABEL_CHARACTER_WIDTH * fontScale;
  const isGrid = width > 0 && maxWordWidth > columnWidth;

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
