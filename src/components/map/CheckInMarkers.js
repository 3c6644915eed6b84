// Check-in thumbnails on a map. Those that would overlap share one marker with a count.

import { useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCheckInClusterer } from '../../../domain/map/checkInClusters.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import CheckInThumbnail from './CheckInThumbnail.js';
import MapMarker from './MapMarker.js';
import { MapZoomContext } from './MapZoomContext.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

const THUMBNAIL_SIZE = 32;

function ClusterMarker({ cluster: { point, checkIns }, onPress }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [newest] = checkIns;
  const count = checkIns.length;
  const label =
    count === 1
      ? t('checkIns.marker', { name: newest.userName, time: formatTime(newest.createdAt) })
      : t('checkIns.count', { count });

  return (
    <MapMarker
      point={point}
      redrawKey={`${count}/${isImageLoaded}`}
      zIndex={MARKER_Z_INDEXES.checkIn}
      accessibilityLabel={label}
      onPress={onPress && (() => onPress(newest, checkIns))}
      testID="check-in-marker"
    >
      <View style={styles.frame}>
        <CheckInThumbnail
          checkIn={newest}
          size={THUMBNAIL_SIZE}
          onLoad={() => setIsImageLoaded(true)}
        />
      </View>
      {count > 1 ? (
        <View style={styles.count}>
          <AppText variant="footnote" weight="semibold" color="background" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      ) : null}
    </MapMarker>
  );
}

/** Calls `onPress(checkIn, checkIns)` with the marker's newest check-in and all of them. */
export default function CheckInMarkers({ checkIns, onPress }) {
  const zoomLevel = useContext(MapZoomContext);
  const listClusters = useMemo(() => createCheckInClusterer(checkIns), [checkIns]);
  const clusters = useMemo(() => listClusters(zoomLevel), [listClusters, zoomLevel]);

  return clusters.map((cluster) => (
    <ClusterMarker key={cluster.checkIns[0].id} cluster={cluster} onPress={onPress} />
  ));
}

const createStyles = ({ colors, radii }) => ({
  frame: {
    margin: 7,
    padding: 2,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
});
