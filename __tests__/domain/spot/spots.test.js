import * as fc from 'fast-check';

import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';
import { rankPlaces } from '../../../domain/spot/spots.js';
import { rankPlacesByBruteForce } from '../../support/spot/rankPlacesByBruteForce.js';

const CENTER = { lat: 31.2304, lng: 121.4737 };
const DEGREE_M = EARTH_RADIUS_M * toRadians(1);

function offsetPoint(northM, eastM = 0, origin = CENTER) {
  return {
    lat: origin.lat + northM / DEGREE_M,
    lng: origin.lng + eastM / (DEGREE_M * Math.cos(toRadians(origin.lat))),
  };
}

function buildPlace(name, northM) {
  return { name, category: 'office', ...offsetPoint(northM) };
}

function rankNames(places, leadPoints = []) {
  return rankPlaces({ center: CENTER, places, leadPoints }).map((spot) => spot.name);
}

test('ranks lead count above place density', () => {
  const places = [buildPlace('Dense 1', 0), buildPlace('Dense 2', 100), buildPlace('Leads', 2000)];

  expect(rankNames(places, [offsetPoint(2100)])[0]).toBe('Leads');
});

test('breaks a tie in lead count by place density', () => {
  const places = [
    buildPlace('Single', 0),
    buildPlace('Dense 1', 1000),
    buildPlace('Dense 2', 1100),
  ];

  expect(rankNames(places)).toEqual(['Dense 1', 'Dense 2', 'Single']);
});

test('breaks a tie in both counts by distance from the project', () => {
  expect(rankNames([buildPlace('Far', 2000), buildPlace('Near', 1000)])).toEqual(['Near', 'Far']);
});

test('orders places at one position by name', () => {
  expect(rankNames([buildPlace('B', 500), buildPlace('A', 500)])).toEqual(['A', 'B']);
});

test('counts leads up to 300 m from a place, to the millimeter', () => {
  const leadPoints = [2599.999, 2600.001, 3199.999, 3200.001].map((northM) => offsetPoint(northM));

  const [spot] = rankPlaces({ center: CENTER, places: [buildPlace('Edge', 2900)], leadPoints });

  expect(spot.leadCount).toBe(2);
});

test('counts a place beyond 3 km as a neighbor without suggesting it', () => {
  const places = [buildPlace('Inside', 2990), buildPlace('Outside', 3010)];

  expect(rankPlaces({ center: CENTER, places, leadPoints: [] })).toMatchObject([
    { name: 'Inside', nearbyPlaceCount: 1 },
  ]);
});

test('returns no spots when no place is within 3 km', () => {
  expect(rankNames([buildPlace('Outside', 3010)])).toEqual([]);
});

test('returns at most 10 spots', () => {
  const places = Array.from({ length: 25 }, (_, index) => buildPlace(`Tower ${index}`, index));

  expect(rankNames(places)).toHaveLength(10);
});

test('agrees with nested haversine loops', () => {
  const fractionArbitrary = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000);
  const offsetsArbitrary = fc.array(fc.tuple(fractionArbitrary, fractionArbitrary), {
    maxLength: 80,
    size: 'max',
  });
  const inputArbitrary = fc.record({
    center: fc.constantFrom(CENTER, { lat: -33.87, lng: 151.21 }, { lat: 64.15, lng: -21.94 }),
    spreadM: fc.constantFrom(97, 613, 3511),
    placeOffsets: offsetsArbitrary,
    leadOffsets: offsetsArbitrary,
  });

  const property = fc.property(inputArbitrary, ({ center, spreadM, placeOffsets, leadOffsets }) => {
    const toPoint = ([north, east]) => offsetPoint(north * spreadM, east * spreadM, center);
    const places = placeOffsets.map((offset, index) => ({
      name: `Place ${index}`,
      category: 'mall',
      ...toPoint(offset),
    }));
    const input = { center, places, leadPoints: leadOffsets.map(toPoint) };

    expect(rankPlaces(input)).toEqual(rankPlacesByBruteForce(input));
  });

  fc.assert(property, { seed: 20270109, numRuns: 100 });
});
