import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp.js';
import { pressControl } from '../userSteps.js';

const TOUCH_EVENT = { nativeEvent: { locationX: 0, locationY: 0, pageX: 0, pageY: 0 } };

/** Renders the app with the `renderApp` options and opens the Map tab. */
export async function openLiveMap(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Map');
  await screen.findByTestId('live-map');
  return app;
}

export function findMemberMarker(member) {
  return screen.findByTestId(`member-marker-${member.id}`);
}

export function findMemberRow(member) {
  return screen.findByTestId(`member-row-${member.id}`);
}

export function pressMarker(marker) {
  fireEvent(marker, 'responderGrant', TOUCH_EVENT);
  fireEvent(marker, 'responderRelease', TOUCH_EVENT);
}

/** Drags `marker` by `x` and `y` screen points. */
export function dragMarker(marker, { x, y }) {
  const endEvent = { nativeEvent: { ...TOUCH_EVENT.nativeEvent, pageX: x, pageY: y } };
  fireEvent(marker, 'responderGrant', TOUCH_EVENT);
  fireEvent(marker, 'responderMove', endEvent);
  fireEvent(marker, 'responderRelease', endEvent);
}
