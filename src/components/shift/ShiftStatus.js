// The top of the hero card: on or off shift, the elapsed time, and today's route.

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { containsChinese } from '../../utils/textWidth.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppText from '../ui/AppText.js';
import LiveDot from '../ui/LiveDot.js';
import Touchable from '../ui/Touchable.js';
import RouteThumbnail from './RouteThumbnail.js';

const MIN_REGULAR_WIDTH = 385;
const REGULAR_THUMBNAIL_SIZE = { width: 104, height: 76 };
const COMPACT_THUMBNAIL_SIZE = { width: 80, height: 56 };
// A narrow screen and Chinese units each take the next smaller variant.
const ELAPSED_VARIANTS = ['display', 'largeTitle', 'title'];

function ElapsedTime({ shift, isCompact }) {
  const { formatDuration } = useFormatters();
  const text = useClockValue((now) => formatDuration(now - shift.startedAt));
  const variant = ELAPSED_VARIANTS[Number(isCompact) + Number(containsChinese(text))];

  return (
    <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </AppText>
  );
}

export default function ShiftStatus({ shift, route, isRouteComplete, onOpenRoute }) {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { formatDistance, formatTime } = useFormatters();
  const distance = isRouteComplete ? formatDistance(route.distanceM) : UNKNOWN_VALUE;
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        {shift ? <LiveDot /> : null}
        <AppText variant="overline" color={shift ? 'success' : 'textSecondary'} style={styles.text}>
          {shift ? t('hero.onShift', { time: formatTime(shift.startedAt) }) : t('hero.offShift')}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          {shift ? (
            <>
              <ElapsedTime shift={shift} isCompact={isCompact} />
              <AppText variant="caption">{t('hero.distance', { distance })}</AppText>
            </>
          ) : (
            <>
              <AppText variant={isCompact ? 'section' : 'title'}>
                {route.lastPoint ? t('hero.afterShift') : t('hero.beforeShift')}
              </AppText>
              <AppText variant="caption">{t('hero.notTracking')}</AppText>
            </>
          )}
        </View>
        <Touchable
          aria-label={t('hero.openRoute')}
          onPress={onOpenRoute}
          style={!isCompact && styles.raisedThumbnail}
        >
          <RouteThumbnail
            route={route}
            {...(isCompact ? COMPACT_THUMBNAIL_SIZE : REGULAR_THUMBNAIL_SIZE)}
          />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  status: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  raisedThumbnail: { marginTop: -spacing.xl },
});
