import { createPlaybackStore } from '../../src/store/playbackStore.js';

test.each([
  ['before the route', 500, 1000],
  ['on the route', 1500, 1500],
  ['at its end', 2000, 1000],
])('play starts within the route after a seek %s', (description, seekAt, expected) => {
  const playback = createPlaybackStore();
  playback.getState().seekTo(seekAt, 2000);

  playback.getState().play(1000);

  expect(playback.getState().positionAt).toBe(expected);
});
