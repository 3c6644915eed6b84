// A screen's overline and heading, with an optional subtitle and trailing element.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import AppText from './AppText.js';
import Headline from './Headline.js';

/** Pass `headline` for a translation with accent markup, or `title` for text shown as it is. */
export default function ScreenHeader({
  overline,
  headline,
  accentText,
  title,
  subtitle,
  trailing,
  style,
}) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {overline}
          </AppText>
        ) : null}
        {headline ? (
          <Headline text={headline} accentText={accentText} />
        ) : (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 14 },
  text: { flex: 1, gap: spacing.xs },
});
