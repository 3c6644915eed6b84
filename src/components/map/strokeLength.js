import { PixelRatio, Platform } from 'react-native';

/** Converts screen points for a circle's stroke or a dash, which Android takes in pixels. */
export function toStrokeLength(points) {
  return Platform.OS === 'android' ? points * PixelRatio.get() : points;
}
