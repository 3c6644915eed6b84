// Delivers a fix every 5 s, as a phone does, from a fixed position or along the streets.

import { createStore } from 'zustand/vanilla';

import { convertToGrid } from '../../device/map/streetGrid.js';
import { createRandom } from '../../seed/random.js';
import { createStreetWalker } from '../../seed/streetWalker.js';

const FIX_INTERVAL_MS = 5000;
const DISTANCE_PER_FIX_M = 7;
const WEST_BANK_BOUNDS = { west: -Infinity, east: 7, north: -Infinity, south: Infinity };

export function startGpsReceiver(location) {
  const store = createStore(() => ({ walker: null }));

  setInterval(() => {
    location.emitFix(store.getState().walker?.moveForward(DISTANCE_PER_FIX_M));
  }, FIX_INTERVAL_MS);

  function createWalker() {
    const start = convertToGrid(location.store.getState().position);
    return createStreetWalker({ start, bounds: WEST_BANK_BOUNDS, random: createRandom(7_000_003) });
  }

  return {
    store,
    setIsWalking: (isWalking) => store.setState({ walker: isWalking ? createWalker() : null }),
    moveTo(point) {
      store.setState({ walker: null });
      return location.emitFix(point);
    },
  };
}
