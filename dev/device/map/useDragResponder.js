import { useRef } from 'react';

const DRAG_THRESHOLD = 4;

/**
 * Returns responder props that distinguish a tap from a drag. Each callback receives
 * `{ location, translation, movement }`: the pointer within the view, its offset from the start of
 * the gesture, and its offset from the previous `onDrag`.
 */
export function useDragResponder({ onTap, onDrag, onDragEnd }) {
  const gestureRef = useRef(null);

  function measureGesture({ pageX, pageY, locationX, locationY }) {
    const { start, previous } = gestureRef.current;
    return {
      location: { x: locationX, y: locationY },
      translation: { x: pageX - start.x, y: pageY - start.y },
      movement: { x: pageX - previous.x, y: pageY - previous.y },
    };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      const start = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      gestureRef.current = { start, previous: start, isDragging: false };
    },
    onResponderMove({ nativeEvent }) {
      const gesture = gestureRef.current;
      const measurement = measureGesture(nativeEvent);
      const { x, y } = measurement.translation;
      gesture.isDragging ||= Math.hypot(x, y) > DRAG_THRESHOLD;
      if (!gesture.isDragging) return;
      gesture.previous = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      onDrag(measurement);
    },
    onResponderRelease({ nativeEvent }) {
      const onRelease = gestureRef.current.isDragging ? onDragEnd : onTap;
      onRelease(measureGesture(nativeEvent));
    },
  };
}
