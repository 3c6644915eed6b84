// The bar above a stacked screen: back or close, an optional short title, and trailing actions.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function TopBar({ onBack, onClose, title, trailing }) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.bar}>
      {onBack ? (
        <IconButton icon="chevron-back" label={t('back')} onPress={() => onBack()} />
      ) : null}
      {onClose ? <IconButton icon="close" label={t('close')} onPress={() => onClose()} /> : null}
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: 14 },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
});
