// A titled card of SettingRows, divided by hairlines.

import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Card from './Card.js';

export default function SettingGroup({ title, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="overline">
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  group: { gap: spacing.sm, marginTop: spacing.xl },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
