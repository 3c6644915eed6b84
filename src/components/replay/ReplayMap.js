// The day's route and events on the map, under the day picker (`children`) and the fit button.

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppMap from '../map/AppMap.js';
import RouteLayer from '../map/RouteLayer.js';
import IconButton from '../ui/IconButton.js';
import ReplayEventMarkers from './ReplayEventMarkers.js';
import { PositionMarker } from './ReplayMarkers.js';

const MAP_PADDING = { top: 52, right: 0, bottom: 22, left: 0 };

export default function ReplayMap({
  mapRef,
  day,
  playback,
  userName,
  onPressEvent,
  onPressCheckIns,
  children,
}) {
  const { t } = useTranslation('replay');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { points } = day.route;
  const routeStartAt = points[0]?.recordedAt ?? null;

  const fitRoute = () => mapRef.current.fitToPoints(points);
  // The camera moves for another day's route, and not when today's grows.
  const handleRouteChange = useEffectEvent(fitRoute);
  useEffect(() => {
    handleRouteChange();
  }, [routeStartAt]);

  return (
    <View style={styles.container}>
      <AppMap ref={mapRef} initialPoints={points} padding={MAP_PADDING} testID="replay-map">
        <RouteLayer isSelected route={day.route} color={colors.accent} />
        <ReplayEventMarkers
          day={day}
          onPressEvent={onPressEvent}
          onPressCheckIns={onPressCheckIns}
        />
        {routeStartAt === null ? null : (
          <PositionMarker playback={playback} day={day} userName={userName} />
        )}
      </AppMap>
      <View style={styles.dayPicker}>{children}</View>
      {routeStartAt === null ? null : (
        <IconButton
          variant="rail"
          icon="scan-outline"
          label={t('fitRoute')}
          onPress={fitRoute}
          style={styles.fitButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { flex: 1 },
  dayPicker: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.mapGutter,
    left: spacing.mapGutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  fitButton: {
    position: 'absolute',
    right: spacing.mapGutter,
    bottom: MAP_PADDING.bottom + spacing.md,
  },
});
