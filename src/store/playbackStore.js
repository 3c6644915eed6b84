// The position of a route replay. Only the controls and the moving marker subscribe to it, so
// scrubbing renders neither the route nor the list.

import { createStore } from 'zustand/vanilla';

const SPEEDS = [60, 300, 900];
// A null `positionAt` follows the end of the route, which moves during a shift.
const AT_END = { positionAt: null, isPlaying: false };

export function createPlaybackStore() {
  return createStore((set, get) => ({
    ...AT_END,
    speed: SPEEDS[1],

    // An event, such as a lead added off shift, can have moved the position before `startAt`.
    play: (startAt) =>
      set({ positionAt: Math.max(get().positionAt ?? 0, startAt), isPlaying: true }),
    pause: () => set({ isPlaying: false }),
    reset: () => set(AT_END),
    seekTo: (positionAt, endAt) => set(positionAt >= endAt ? AT_END : { positionAt }),
    cycleSpeed: () => set({ speed: SPEEDS[(SPEEDS.indexOf(get().speed) + 1) % SPEEDS.length] }),
  }));
}
