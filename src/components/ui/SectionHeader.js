// A section title, with an action link or another trailing element.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import TextLink from './TextLink.js';

export default function SectionHeader({ title, actionLabel, onAction, trailing }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {actionLabel ? <TextLink label={actionLabel} onPress={onAction} isTrailing /> : null}
      {trailing}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.md,
  },
  title: { flexShrink: 1 },
});
