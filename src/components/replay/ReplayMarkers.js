// The replay's own markers: the member's moving position, stops and leads.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useReplayFrame } from '../../hooks/replay/usePlayback.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { INTENTION_TONES } from '../../theme/tones.js';
import MapMarker from '../map/MapMarker.js';
import { MARKER_Z_INDEXES } from '../map/zIndexes.js';
import AppText from '../ui/AppText.js';
import { getInitials } from '../ui/Avatar.js';
import IconCircle from '../ui/IconCircle.js';

const EVENT_MARKER_SIZE = 22;
const UNRECORDED_ACTIVITIES = ['gap', 'offShift'];

export function PositionMarker({ playback, day, userName }) {
  const styles = useStyles(createStyles);
  const { point, activity } = useReplayFrame(playback, day);
  const isUnrecorded = UNRECORDED_ACTIVITIES.includes(activity);

  return (
    <MapMarker
      point={point}
      redrawKey={isUnrecorded}
      zIndex={MARKER_Z_INDEXES.member}
      accessibilityLabel={userName}
      testID="replay-position"
    >
      <View style={[styles.position, isUnrecorded && styles.unrecorded]}>
        <AppText
          variant="footnote"
          weight="semibold"
          color={isUnrecorded ? 'textPrimary' : 'onAccent'}
          allowFontScaling={false}
        >
          {getInitials(userName)}
        </AppText>
      </View>
    </MapMarker>
  );
}

/** `event` is a stop, or a lead with a point. */
export function EventMarker({ event, onPress }) {
  const { t } = useTranslation('replay');
  const styles = useStyles(createStyles);
  const { formatDuration } = useFormatters();
  const { lead } = event;
  const circleProps = lead
    ? { text: lead.intention, tone: INTENTION_TONES[lead.intention] }
    : { icon: 'pause', tone: 'info' };

  return (
    <MapMarker
      point={event.point}
      redrawKey={lead?.intention}
      zIndex={lead ? MARKER_Z_INDEXES.checkIn : undefined}
      accessibilityLabel={
        lead?.name ?? t('events.stop', { duration: formatDuration(event.durationMs) })
      }
      onPress={() => onPress(event)}
      testID={`replay-${event.type}`}
    >
      <View style={styles.event}>
        <IconCircle size={EVENT_MARKER_SIZE} {...circleProps} />
      </View>
    </MapMarker>
  );
}

const createStyles = ({ colors, radii, tones }) => ({
  position: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  unrecorded: { borderColor: colors.inputBorder, backgroundColor: tones.neutral.tint },
  event: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
