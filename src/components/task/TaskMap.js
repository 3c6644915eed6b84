// A still map of a task's area.

import { useEffect, useEffectEvent, useRef } from 'react';

import { getTaskPoint, listTaskExtentPoints } from '../../../domain/task/task.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppMap from '../map/AppMap.js';
import PinMarker from '../map/PinMarker.js';
import TaskAreaLayer from './TaskAreaLayer.js';

/** `task` needs only its location fields. The map also contains `extraPoints`. */
export default function TaskMap({ task, icon, extraPoints = [], style, children, ...mapProps }) {
  const styles = useStyles(createStyles);
  const point = getTaskPoint(task);
  const points = [...listTaskExtentPoints(task), ...extraPoints];
  const pointsJson = JSON.stringify(points);
  const mapRef = useRef(null);

  const fitMap = useEffectEvent(() => mapRef.current.fitToPoints(points));
  useEffect(() => {
    fitMap();
  }, [pointsJson]);

  return (
    <AppMap
      ref={mapRef}
      isInteractive={false}
      initialPoints={points}
      testID="task-map"
      style={[styles.map, style]}
      {...mapProps}
    >
      <TaskAreaLayer task={task} />
      {point ? <PinMarker point={point} icon={icon} /> : null}
      {children}
    </AppMap>
  );
}

const createStyles = ({ colors, radii }) => ({
  map: { flexGrow: 0, borderWidth: 1, borderColor: colors.divider, borderRadius: radii.card },
});
