// Separates two ways of doing the same thing.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';

export default function OrDivider() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="overline">{t('or')}</AppText>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
