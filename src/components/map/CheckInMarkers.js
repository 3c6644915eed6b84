// Check-in thumbnails on a map. Those that would overlap share one marker with a count, and one
// that another marker would cover stands on a stem.

import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import CheckInThumbnail from './CheckInThumbnail.js';
import MapMarker from './MapMarker.js';
import MarkerCount from './MarkerCount.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

const THUMBNAIL_SIZE = 32;
const HEAD_SIZE = 52;
const HEAD_MARGIN = 7;

/** Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`. */
function getStemLayout(offsetY) {
  const height = HEAD_SIZE / 2 + Math.abs(offsetY);
  const isRaised = offsetY < 0;
  return {
    markerProps: {
      anchor: { x: 0.5, y: isRaised ? 1 : 0 },
      centerOffset: { x: 0, y: isRaised ? -height / 2 : height / 2 },
    },
    style: { height, flexDirection: isRaised ? 'column' : 'column-reverse' },
  };
}

const ClusterMarker = memo(function ClusterMarker({ checkIns, offsetY, onPress }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [newest] = checkIns;
  const count = checkIns.length;
  const stem = offsetY === 0 ? null : getStemLayout(offsetY);
  const label =
    count === 1
      ? t('checkIns.marker', { name: newest.userName, time: formatTime(newest.createdAt) })
      : t('checkIns.count', { count });

  return (
    <MapMarker
      {...stem?.markerProps}
      point={newest}
      redrawKey={`${count}/${offsetY}/${isImageLoaded}`}
      zIndex={MARKER_Z_INDEXES.checkIn}
      accessibilityLabel={label}
      onPress={() => onPress(checkIns)}
      testID="check-in-marker"
    >
      <View testID="check-in-marker-content" style={stem?.style}>
        <View style={styles.head}>
          <View style={styles.frame}>
            <CheckInThumbnail
              checkIn={newest}
              size={THUMBNAIL_SIZE}
              onLoad={() => setIsImageLoaded(true)}
            />
          </View>
          <MarkerCount count={count} />
        </View>
        {stem ? (
          <View style={[styles.stem, offsetY < 0 ? styles.stemBelow : styles.stemAbove]} />
        ) : null}
      </View>
    </MapMarker>
  );
});

/** `clusters` are from `useCheckInClusters`. `onPress` receives a marker's check-ins. */
export default function CheckInMarkers({ clusters, onPress }) {
  return clusters.map(({ checkIns, offsetY }) => (
    <ClusterMarker key={checkIns[0].id} checkIns={checkIns} offsetY={offsetY} onPress={onPress} />
  ));
}

const createStyles = ({ colors, radii }) => ({
  head: { width: HEAD_SIZE, height: HEAD_SIZE, padding: HEAD_MARGIN },
  frame: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  stem: { flexGrow: 1, width: 2, alignSelf: 'center', backgroundColor: colors.inputBorder },
  stemBelow: { marginTop: -HEAD_MARGIN },
  stemAbove: { marginBottom: -HEAD_MARGIN },
});
