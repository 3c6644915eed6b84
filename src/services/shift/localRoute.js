// The phone's copy of the latest day's route, as short route segments with one storage key each.
// A point leaves the queue when it uploads, which can happen while no listener runs, so offline
// screens read this copy.

import { compact } from 'es-toolkit/array/compact';
import { unionBy } from 'es-toolkit/array/unionBy';
import { createStore } from 'zustand/vanilla';

import { buildRouteSegments } from '../../../domain/shift/routeSegment.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue } from '../storedValue.js';

const KEY_PREFIX = 'routeSegment/';

// Each point rewrites its segment, and each headless start reads every key.
const MAX_SEGMENT_POINT_COUNT = 30;

const logRemovalError = createErrorLogger('Deleting truncated route segments');

function getKey(segment) {
  return `${KEY_PREFIX}${segment.id}`;
}

export function createLocalRoute(storage) {
  const store = createStore(() => ({ segments: [] }));

  async function clear() {
    const keys = store.getState().segments.map(getKey);
    if (keys.length === 0) return;
    await storage.multiRemove(keys);
    store.setState({ segments: [] });
  }

  return {
    store,
    clear,

    async restore() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const segments = await Promise.all(keys.map((key) => createStoredValue(storage, key).read()));
      store.setState({ segments: compact(segments) });
      // `clear` deletes only the segments that were read, and a truncated one still holds positions.
      const truncatedKeys = keys.filter((key, index) => segments[index] === null);
      if (truncatedKeys.length > 0) await storage.multiRemove(truncatedKeys).catch(logRemovalError);
    },

    async append(shift, points) {
      if (store.getState().segments.some(({ dayKey }) => dayKey !== shift.dayKey)) await clear();
      for (const addition of buildRouteSegments(shift, points)) {
        const { segments } = store.getState();
        const openSegment = segments.find(
          ({ shiftId, hourStartAt, points }) =>
            shiftId === addition.shiftId &&
            hourStartAt === addition.hourStartAt &&
            points.length < MAX_SEGMENT_POINT_COUNT,
        );
        const segment = openSegment
          ? { ...openSegment, points: [...openSegment.points, ...addition.points] }
          : { ...addition, id: `${addition.id}_${points.at(-1).recordedAt}` };
        await createStoredValue(storage, getKey(segment)).write(segment);
        store.setState({ segments: unionBy([segment], segments, ({ id }) => id) });
      }
    },
  };
}
