// Short explanations, each with an icon. `facts` is `[{ icon, tone, title, message }]`.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import IconCircle from '../ui/IconCircle.js';

export default function FactList({ facts }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.list}>
      {facts.map(({ icon, tone, title, message }) => (
        <View key={title} style={styles.fact}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
