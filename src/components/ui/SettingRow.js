// A row of a SettingGroup: icon, title, current value, and a chevron when it opens something.

import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function SettingRow({
  icon,
  title,
  caption,
  value,
  trailing,
  onPress,
  isDanger = false,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const color = isDanger ? 'danger' : 'textPrimary';

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText weight="medium" color={color}>
          {title}
        </AppText>
        {value && isLargeText ? <AppText color="textSecondary">{value}</AppText> : null}
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {onPress && !isDanger ? (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      ) : null}
    </Container>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '52%' },
});
