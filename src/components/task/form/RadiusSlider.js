import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../../../domain/task/task.js';
import { useTheme } from '../../../context/ThemeContext.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import AppText from '../../ui/AppText.js';

const STEP_M = 50;

export default function RadiusSlider({ radiusM, onChange }) {
  const { t } = useTranslation('task');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <AppText variant="overline">{t('detail.radius')}</AppText>
      <Slider
        accessibilityLabel={t('detail.radius')}
        value={radiusM}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={STEP_M}
        // The native sliders compute in floating point, and the rules require an integer.
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.buttonBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <AppText variant="rowTitle" align="right" style={styles.value}>
        {t('common:units.meters', { meters: radiusM })}
      </AppText>
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  slider: { flex: 1, minWidth: 120, height: sizes.touchTarget },
  value: { minWidth: 62 },
});
