// The react-native-maps primitives, drawn with views and SVG for the browser preview and for Jest.

import FakeMapView from './FakeMapView.js';
import FakeMarker from './FakeMarker.js';
import { FakeCircle, FakePolygon, FakePolyline } from './fakeShapes.js';

export const fakeMap = {
  MapView: FakeMapView,
  Marker: FakeMarker,
  Polyline: FakePolyline,
  Polygon: FakePolygon,
  Circle: FakeCircle,
};
