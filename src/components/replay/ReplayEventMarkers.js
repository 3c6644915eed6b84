// The day's stops and leads, with its check-ins and gap labels arranged around them.

import { useContext } from 'react';

import { useCheckInClusters } from '../../hooks/map/useCheckInClusters.js';
import CheckInMarkers from '../map/CheckInMarkers.js';
import GapLabels from '../map/GapLabels.js';
import { MapZoomContext } from '../map/MapZoomContext.js';
import { EventMarker } from './ReplayMarkers.js';

const MARKED_EVENT_TYPES = ['stop', 'lead'];

export default function ReplayEventMarkers({ day, onPressEvent, onPressCheckIns }) {
  const { route, events, checkIns } = day;
  const markedEvents = events.filter(
    ({ type, point }) => MARKED_EVENT_TYPES.includes(type) && point !== null,
  );
  const markerPoints = [...markedEvents.map(({ point }) => point), ...route.points.slice(-1)];
  const clusters = useCheckInClusters({
    checkIns,
    // The position marker passes over every check-in.
    fixedPoints: [...markerPoints, ...checkIns],
    zoomLevel: useContext(MapZoomContext),
  });

  return (
    <>
      <GapLabels routes={[route]} markerPoints={[...markerPoints, ...clusters]} />
      {markedEvents.map((event) => (
        <EventMarker key={event.id} event={event} onPress={onPressEvent} />
      ))}
      <CheckInMarkers clusters={clusters} onPress={onPressCheckIns} />
    </>
  );
}
