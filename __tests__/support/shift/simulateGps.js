import { createRandom } from '../../../dev/seed/random.js';
import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';
import { shouldRecordPoint } from '../../../domain/shift/trackSampling.js';
import { SECOND_MS } from '../../../domain/time.js';

const ORIGIN = { lat: 31.2304, lng: 121.4737 };
const START_AT = Date.UTC(2027, 0, 9, 1);
const FIX_INTERVAL_SECONDS = 5;
const METERS_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;
// The reported accuracy is the radius that holds 68% of the fixes.
const ACCURACY_PER_DEVIATION = 1.51;

/** Returns a function that gives the next error on one axis: a first-order autoregression. */
function createAxisError({ random, accuracyM, correlation }) {
  const drawErrorM = () =>
    (accuracyM / ACCURACY_PER_DEVIATION) *
    Math.sqrt(-2 * Math.log(1 - random.nextFloat(0, 1))) *
    Math.cos(random.nextFloat(0, 2 * Math.PI));
  let errorM = drawErrorM();
  return () => {
    errorM = correlation * errorM + Math.sqrt(1 - correlation ** 2) * drawErrorM();
    return errorM;
  };
}

/** Returns the points that sampling keeps of noisy fixes at `getPosition(seconds)`, in meters. */
export function simulateTrackPoints({ seed, durationSeconds, getPosition, ...noise }) {
  const random = createRandom(seed);
  const getEastErrorM = createAxisError({ random, ...noise });
  const getNorthErrorM = createAxisError({ random, ...noise });
  const points = [];
  for (let seconds = 0; seconds <= durationSeconds; seconds += FIX_INTERVAL_SECONDS) {
    const { eastM, northM } = getPosition(seconds);
    const eastDegrees = (eastM + getEastErrorM()) / METERS_PER_DEGREE;
    const fix = {
      shiftId: 'shift',
      lat: ORIGIN.lat + (northM + getNorthErrorM()) / METERS_PER_DEGREE,
      lng: ORIGIN.lng + eastDegrees / Math.cos(toRadians(ORIGIN.lat)),
      accuracyM: noise.accuracyM,
      recordedAt: START_AT + seconds * SECOND_MS,
    };
    if (shouldRecordPoint(points.at(-1) ?? null, fix)) points.push(fix);
  }
  return points;
}

/** Returns the position after `distanceM` along streets that turn every 300 m. */
export function getStreetPosition(distanceM) {
  const completedM = Math.floor(distanceM / 600) * 300;
  const remainderM = distanceM % 600;
  return {
    northM: completedM + Math.min(remainderM, 300),
    eastM: completedM + Math.max(remainderM - 300, 0),
  };
}
