// The durations of route `gaps`, as far as their labels fit at the current zoom level.

import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listGapLabels } from '../../../domain/gapLabels.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../ui/AppText.js';
import MapMarker from './MapMarker.js';
import { MapZoomContext } from './MapZoomContext.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

// Raises the label above the line, and above the marker of a member who has not moved.
const LABEL_BOTTOM_MARGIN = 60;

const GapLabel = memo(function GapLabel({ lat, lng, durationMs }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatDuration } = useFormatters();
  const label = t('gap', { duration: formatDuration(durationMs) });

  return (
    <MapMarker
      point={{ lat, lng }}
      redrawKey={label}
      zIndex={MARKER_Z_INDEXES.gapLabel}
      accessibilityLabel={label}
    >
      <View style={styles.label}>
        <AppText variant="footnote" weight="medium" color="textPrimary" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </MapMarker>
  );
});

export default function GapLabels({ gaps }) {
  const zoomLevel = useContext(MapZoomContext);

  return listGapLabels(gaps, zoomLevel).map((label) => (
    <GapLabel key={`${label.lat}/${label.lng}`} {...label} />
  ));
}

const createStyles = ({ colors, radii, spacing }) => ({
  label: {
    marginBottom: LABEL_BOTTOM_MARGIN,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
