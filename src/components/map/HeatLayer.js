// Where leads were found. Each bin is a set of translucent rings that darken toward the center.

import { useMemo } from 'react';

import { buildHeatBins } from '../../../domain/map/leadHeat.js';
import { useTheme } from '../../context/ThemeContext.js';
import { applyOpacity } from '../../theme/colorMath.js';
import MapCircle from './MapCircle.js';
import { SHAPE_Z_INDEXES } from './zIndexes.js';

const RING_RATIOS = [1, 0.62, 0.3];
const MIN_OPACITY = 0.13;
const MAX_OPACITY = 0.32;

export default function HeatLayer({ points, region }) {
  const { colors } = useTheme();
  const bins = useMemo(() => buildHeatBins(points, region), [points, region]);

  return bins.flatMap(({ center, radiusM, weight }) =>
    RING_RATIOS.map((ratio) => (
      <MapCircle
        key={`${center.lat}/${center.lng}/${ratio}`}
        center={center}
        radiusM={radiusM * ratio}
        fillColor={applyOpacity(colors.accent, MIN_OPACITY + (MAX_OPACITY - MIN_OPACITY) * weight)}
        strokeColor={applyOpacity(colors.accent, 0)}
        strokeWidth={0}
        zIndex={SHAPE_Z_INDEXES.heat}
        testID={ratio === 1 ? 'heat-bin' : undefined}
      />
    )),
  );
}
