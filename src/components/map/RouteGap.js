// A dashed line across the part of a route that was not recorded, labelled with its duration.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../ui/AppText.js';
import MapMarker from './MapMarker.js';
import MapPolyline from './MapPolyline.js';
import { MARKER_Z_INDEXES, SHAPE_Z_INDEXES } from './zIndexes.js';

// Raises the label above the line, and above the marker of a member who has not moved.
const LABEL_BOTTOM_MARGIN = 60;

function GapLabel({ gap: { from, to, durationMs } }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatDuration } = useFormatters();
  const label = t('gap', { duration: formatDuration(durationMs) });

  return (
    <MapMarker
      point={{ lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 }}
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
}

export default function RouteGap({ gap, hasLabel }) {
  const { colors } = useTheme();

  return (
    <>
      <MapPolyline
        isDashed
        points={[gap.from, gap.to]}
        strokeColor={hasLabel ? colors.textSecondary : colors.buttonBorder}
        strokeWidth={3}
        zIndex={SHAPE_Z_INDEXES.route}
        testID="route-gap"
      />
      {hasLabel ? <GapLabel gap={gap} /> : null}
    </>
  );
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
