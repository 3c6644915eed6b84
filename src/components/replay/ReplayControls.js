// Play and pause, the replayed time and activity, the speed, and the time scrubber.

import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '../../context/ThemeContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { usePlaybackTimer, useReplayFrame } from '../../hooks/replay/usePlayback.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import IconButton from '../ui/IconButton.js';

export default function ReplayControls({ playback, day }) {
  const { t } = useTranslation('replay');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const { isPlaying, speed, play, pause, seekTo, cycleSpeed } = useStore(playback);
  const { positionAt, startAt, endAt, activity } = useReplayFrame(playback, day);
  const durationMs = endAt - startAt;
  usePlaybackTimer(playback, endAt);

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          variant="accent"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('pause') : t('play')}
          isDisabled={durationMs === 0}
          onPress={() => (isPlaying ? pause() : play(startAt))}
        />
        <View accessible testID="replay-status" style={styles.status}>
          <AppText variant="stat" style={styles.time}>
            {formatTime(positionAt)}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {t(`activities.${activity}`)}
          </AppText>
        </View>
        <Chip
          icon="speedometer-outline"
          label={`${speed}×`}
          aria-label={t('speed', { speed })}
          onPress={cycleSpeed}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="footnote">{formatTime(startAt)}</AppText>
        {/* The native slider holds a 32-bit float, which is too coarse for a timestamp. */}
        <Slider
          tapToSeek
          value={durationMs === 0 ? 1 : (positionAt - startAt) / durationMs}
          disabled={durationMs === 0}
          onSlidingStart={pause}
          onValueChange={(fraction) => seekTo(startAt + Math.round(fraction * durationMs), endAt)}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.buttonBorder}
          thumbTintColor={colors.accent}
          accessibilityLabel={t('scrubber')}
          accessibilityValue={{ text: formatTime(positionAt) }}
          style={styles.slider}
        />
        <AppText variant="footnote">{formatTime(endAt)}</AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  controls: {
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: sizes.touchTarget },
});
