// The loading state of a list of Rows.

import { range } from 'es-toolkit/math/range';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Skeleton from './Skeleton.js';

const TITLE_WIDTHS = ['52%', '38%', '62%'];

function SkeletonRows({ count = 4, style }) {
  const { t } = useTranslation('ui');
  const { radii, sizes } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')} style={style}>
      {range(count).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.circle} height={sizes.circle} radius={radii.full} />
          <View style={styles.text}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="76%" height={10} />
          </View>
          <Skeleton width={56} height={24} radius={radii.full} />
        </View>
      ))}
    </View>
  );
}

export default memo(SkeletonRows);

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1, gap: spacing.sm },
});
