// The durations of the gaps in `routes`, as far as they fit between the markers on `markerPoints`.

import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listGapLabels } from '../../utils/gapLabels.js';
import { getEnclosingRegion } from '../../../domain/map/mapRegion.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import MapMarker from './MapMarker.js';
import { MapZoomContext } from './MapZoomContext.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

// A marker is centered on its point, so a margin moves the label by half of its size.
function getOffsetMargin(offsetY) {
  return offsetY > 0 ? { marginTop: 2 * offsetY } : { marginBottom: -2 * offsetY };
}

const GapLabel = memo(function GapLabel({ lat, lng, offsetY, durationMs }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatDuration } = useFormatters();
  const label = t('gap', { duration: formatDuration(durationMs) });

  return (
    <MapMarker
      point={{ lat, lng }}
      redrawKey={`${label}/${offsetY}`}
      zIndex={MARKER_Z_INDEXES.gapLabel}
      accessibilityLabel={label}
    >
      <View style={[styles.label, getOffsetMargin(offsetY)]}>
        <AppText variant="footnote" weight="medium" color="textPrimary" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </MapMarker>
  );
});

export default function GapLabels({ routes, markerPoints }) {
  const zoomLevel = useContext(MapZoomContext);
  const gaps = routes.flatMap((route) => route.gaps).filter(({ from, to }) => from || to);
  if (gaps.length === 0) return null;
  const routeRegion = routes.length === 1 ? getEnclosingRegion(routes[0].legs.flat()) : null;

  return listGapLabels({ gaps, markerPoints, zoomLevel, routeRegion }).map((label) => (
    <GapLabel key={`${label.lat}/${label.lng}/${label.offsetY}`} {...label} />
  ));
}

const createStyles = ({ colors, radii, spacing }) => ({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
