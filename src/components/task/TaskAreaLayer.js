// The polygon or the circle of a task, as a child of AppMap.

import { useMemo } from 'react';

import { getTaskPoint } from '../../../domain/task.js';
import { parseArea } from '../../../domain/taskArea.js';
import { useTheme } from '../../context/ThemeContext.js';
import { applyOpacity } from '../../theme/colorMath.js';
import MapCircle from '../map/MapCircle.js';
import MapPolygon from '../map/MapPolygon.js';

const FILL_OPACITY = 0.12;

/** `task` needs only `area`, `pointLat`, `pointLng` and `radiusM`. `color` is a token name. */
export default function TaskAreaLayer({ task, color = 'accent' }) {
  const strokeColor = useTheme().colors[color];
  const vertices = useMemo(() => task.area && parseArea(task.area), [task.area]);
  const shapeProps = {
    strokeColor,
    strokeWidth: 1.5,
    fillColor: applyOpacity(strokeColor, FILL_OPACITY),
    testID: 'task-area',
  };

  if (vertices) return <MapPolygon points={vertices} {...shapeProps} />;
  return <MapCircle center={getTaskPoint(task)} radiusM={task.radiusM} {...shapeProps} />;
}
