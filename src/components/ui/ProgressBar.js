// A thin accent bar. `progress` runs from 0 to 1; values outside that range are clamped.

import { clamp } from 'es-toolkit/math/clamp';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';

/** The bar is hidden from screen readers unless it has a `label`. */
function ProgressBar({ progress, label, color = 'accent', isMuted = false, style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Number.isNaN(progress) ? 0 : Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          isMuted && styles.muted,
          { width: `${percent}%`, backgroundColor: colors[color] ?? color },
        ]}
      />
    </View>
  );
}

export default memo(ProgressBar);

const createStyles = ({ colors, radii }) => ({
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.full },
  muted: { opacity: 0.6 },
});
