// The polygon or the circle of a task, as a child of AppMap.

import { useMemo } from 'react';

import { getTaskPoint } from '../../../domain/task/task.js';
import { parseArea } from '../../../domain/task/taskArea.js';
import { useTheme } from '../../context/ThemeContext.js';
import { applyOpacity } from '../../theme/colorMath.js';
import MapCircle from '../map/MapCircle.js';
import MapPolygon from '../map/MapPolygon.js';

const REGULAR_STYLE = { strokeWidth: 1.5, strokeOpacity: 1, fillOpacity: 0.12 };
const MUTED_STYLE = { strokeWidth: 1, strokeOpacity: 0.22, fillOpacity: 0.045 };

/**
 * `task` needs only `area`, `pointLat`, `pointLng` and `radiusM`. `color` is a token name.
 * `isMuted` is for an area that is the background of routes.
 */
export default function TaskAreaLayer({ task, color = 'accent', isMuted = false }) {
  const { colors } = useTheme();
  const vertices = useMemo(() => task.area && parseArea(task.area), [task.area]);
  const { strokeWidth, strokeOpacity, fillOpacity } = isMuted ? MUTED_STYLE : REGULAR_STYLE;
  const shapeProps = {
    strokeColor: applyOpacity(colors[color], strokeOpacity),
    strokeWidth,
    fillColor: applyOpacity(colors[color], fillOpacity),
    testID: 'task-area',
  };

  if (vertices) return <MapPolygon points={vertices} {...shapeProps} />;
  return <MapCircle center={getTaskPoint(task)} radiusM={task.radiusM} {...shapeProps} />;
}
