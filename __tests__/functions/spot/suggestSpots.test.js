import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildCallableError } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  PROJECT_CENTER,
  createDirector,
  createStaffedProject,
  createUser,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';

const MALL_POINT = { lat: 31.2404, lng: 121.4737 };
const PLACE_FILE = `name,category,lat,lng,datum
Central Tower,office,${PROJECT_CENTER.lat},${PROJECT_CENTER.lng},wgs84
North Mall,mall,${MALL_POINT.lat},${MALL_POINT.lng},wgs84
`;
const PLACES_UNAVAILABLE = buildCallableError('map:placesUnavailable');

let project, manager, prospector, placeFilePath;

enableCloudFunctions();

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  placeFilePath = path.join(process.env.PLACES_DIRECTORY, `${project.erpProjectCode}.csv`);
  await writeFile(placeFilePath, PLACE_FILE);
});

afterEach(() => rm(placeFilePath, { force: true }));

test('ranks first the place with the most A and B leads nearby', async () => {
  await createLead(prospector, { intention: 'A', sourcePoint: MALL_POINT });
  await createLead(prospector, { intention: 'B', sourcePoint: MALL_POINT });

  const { spots } = await callFunction(manager, 'suggestSpots');

  expect(spots[0]).toEqual({
    name: 'North Mall',
    category: 'mall',
    ...MALL_POINT,
    leadCount: 2,
    nearbyPlaceCount: 0,
    distanceM: 1112,
  });
});

test.each([
  ['a C lead', { intention: 'C' }],
  ['an excluded lead', { exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } }],
  ['a deleted lead', { deleted: true }],
  ['a lead without a source point', { sourcePoint: null }],
  ["another project's lead", { projectId: 'other-project' }],
])('does not count %s', async (description, overrides) => {
  await createLead(prospector, overrides);

  const { spots } = await callFunction(manager, 'suggestSpots');

  expect(spots.map((spot) => spot.leadCount)).toEqual([0, 0]);
});

test('counts a lead beyond 3 km that is near a place within 3 km', async () => {
  await writeFile(placeFilePath, `${PLACE_FILE}Edge Court,residential,31.2573,121.4737,wgs84`);
  await createLead(prospector, { sourcePoint: { lat: 31.2599, lng: 121.4737 } });

  const { spots } = await callFunction(manager, 'suggestSpots');

  expect(spots[0]).toMatchObject({ name: 'Edge Court', leadCount: 1 });
});

test('returns spots to a director', async () => {
  const { spots } = await callFunction(await createDirector(project), 'suggestSpots');

  expect(spots).toHaveLength(2);
});

test('denies a prospector', async () => {
  await expect(callFunction(prospector, 'suggestSpots')).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});

test('denies a manager without a project', async () => {
  const caller = await createUser({ role: 'manager' });

  await expect(callFunction(caller, 'suggestSpots')).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });
});

test('reports that no places are set up when the file is missing', async () => {
  await rm(placeFilePath);

  await expect(callFunction(manager, 'suggestSpots')).rejects.toMatchObject(
    buildCallableError('map:placesMissing'),
  );
});

test('reports unavailable places when a row is invalid', async () => {
  await writeFile(placeFilePath, `${PLACE_FILE}Lake Park,park,31.23,121.47,wgs84`);

  await expect(callFunction(manager, 'suggestSpots')).rejects.toMatchObject(PLACES_UNAVAILABLE);
});
