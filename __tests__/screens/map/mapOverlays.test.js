import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { screen, within } from '@testing-library/react-native';

import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { changeLead } from '../../support/erp/erpFixtures.js';
import { createDirector, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLiveMap, pressMarker } from '../../support/map/mapSteps.js';
import { createRoute } from '../../support/shift/routeFixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressText } from '../../support/userSteps.js';

const MALL_POINT = { lat: 31.2404, lng: 121.4737 };
const PLACE_FILE = `name,category,lat,lng,datum
Central Tower,office,31.2304,121.4737,wgs84
North Mall,mall,${MALL_POINT.lat},${MALL_POINT.lng},wgs84
`;

let project;
let manager;
let prospector;

enableCloudFunctions();

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

describe('lead heat', () => {
  test('draws leads from one position as one bin, with a legend', async () => {
    await Promise.all([createLead(prospector), createLead(prospector)]);
    await openLiveMap({ user: manager });

    await pressButton('Lead heat');

    expect(await screen.findByText(/ 2 leads$/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('heat-bin')).toHaveLength(1);
  });

  test('drops a lead that is excluded while it is shown', async () => {
    const [lead] = await Promise.all([createLead(prospector), createLead(prospector)]);
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByText(/ 2 leads$/);

    await changeLead(lead, { exclusion: { authorName: 'Wang Fang', reason: 'Invented' } });

    expect(await screen.findByText(/ 1 lead$/)).toBeOnTheScreen();
  });

  test('is shown without task areas, routes, markers and gap labels', async () => {
    const task = await createTask(manager, [prospector]);
    await Promise.all([createRoute(prospector, project), createCheckIn(prospector, task)]);
    await openLiveMap({ user: manager });
    await screen.findByText(/^Gap/);

    await pressButton('Lead heat');

    await screen.findByTestId('map-details');
    expect(screen.queryAllByTestId(/task-area|route-leg|marker/)).toEqual([]);
    expect(screen.queryByText(/^Gap/)).toBeNull();
  });

  test('"A/B only" leaves out C leads', async () => {
    await Promise.all(['A', 'B', 'C'].map((intention) => createLead(prospector, { intention })));
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByText(/ 3 leads$/);

    await pressButton('A/B only');

    expect(await screen.findByText(/ 2 leads$/)).toBeOnTheScreen();
  });

  test.each([
    ['Visited', / 2 leads$/],
    ['Signed', / 1 lead$/],
  ])('"%s" shows the leads that came that far', async (label, expectedPattern) => {
    const erpStatuses = [null, 'visited', 'signed'];
    await Promise.all(erpStatuses.map((erpStatus) => createLead(prospector, { erpStatus })));
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByText(/ 3 leads$/);

    await pressButton(label);

    expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
  });

  test('moves the camera to leads that are out of view', async () => {
    await createLead(prospector, { sourcePoint: moveNorth(MALL_POINT, 20_000) });
    await openLiveMap({ user: manager });

    await pressButton('Lead heat');

    expect(await screen.findByTestId('heat-bin')).toBeOnTheScreen();
  });

  test('Close hides it and returns to the members', async () => {
    await createLead(prospector);
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByTestId('heat-bin');

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Members' })).toBeOnTheScreen();
    expect(screen.queryByTestId('heat-bin')).toBeNull();
  });

  test("opens its filters in place of a member's details", async () => {
    await openLiveMap({ user: manager });
    await pressText('Li Na');
    await screen.findByRole('heading', { name: 'Li Na' });

    await pressButton('Lead heat');

    expect(await screen.findByRole('button', { name: 'A/B only' })).toBeOnTheScreen();
  });

  test('replaces the suggestions of a project without places, with no Retry', async () => {
    await createLead(prospector);
    await openLiveMap({ user: manager });

    await pressButton('Suggest spots');

    expect(await screen.findByText(/^No places are set up/)).toBeOnTheScreen();
    expect(await screen.findByTestId('heat-bin')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

test.each([
  ['Lead heat', 'Heat'],
  ['Suggest spots', 'Spots'],
])('the rail button "%s" reads "%s"', async (name, caption) => {
  await openLiveMap({ user: manager });

  expect(within(screen.getByRole('button', { name })).getByText(caption)).toBeOnTheScreen();
});

describe('suggested spots', () => {
  let placeFilePath;

  beforeEach(async () => {
    placeFilePath = path.join(process.env.PLACES_DIRECTORY, `${project.erpProjectCode}.csv`);
    await writeFile(placeFilePath, PLACE_FILE);
    await createLead(prospector, { sourcePoint: MALL_POINT });
  });

  afterEach(() => rm(placeFilePath, { force: true }));

  test('lists the best spot first, with its reason', async () => {
    await openLiveMap({ user: manager });

    await pressButton('Suggest spots');

    const [firstRow, secondRow] = await screen.findAllByTestId('spot-row');
    expect(firstRow).toHaveTextContent(/^1North Mall.*1 A\/B lead within 300 m · 0 places nearby$/);
    expect(secondRow).toHaveTextContent(/^2Central Tower/);
  });

  test('a manager starts a task from the marker of a spot', async () => {
    await openLiveMap({ user: manager });
    await pressButton('Suggest spots');
    pressMarker(await screen.findByLabelText('Spot 1: North Mall'));

    await pressButton('Assign a task here');

    expect(await screen.findByDisplayValue('North Mall')).toBeOnTheScreen();
  });

  test("stay on the map while lead heat's filters take the panel", async () => {
    await openLiveMap({ user: manager });
    await pressButton('Suggest spots');
    await screen.findAllByTestId('spot-row');

    await pressButton('Lead heat');

    expect(await screen.findByRole('button', { name: 'A/B only' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('spot-marker')).toHaveLength(2);
  });

  test('take the panel from lead heat, which stays on the map', async () => {
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByTestId('heat-bin');

    await pressButton('Suggest spots');

    expect(await screen.findAllByTestId('spot-row')).toHaveLength(2);
    expect(screen.getByTestId('heat-bin')).toBeOnTheScreen();
  });

  test('a director cannot assign a task', async () => {
    await openLiveMap({ user: await createDirector(project) });

    await pressButton('Suggest spots');
    await screen.findAllByTestId('spot-row');

    expect(screen.queryByText('Assign a task here')).toBeNull();
  });

  async function showSpots() {
    const app = await openLiveMap({ user: manager });
    await pressButton('Suggest spots');
    await screen.findAllByTestId('spot-marker');
    return app;
  }

  function requestSpotsAgain({ services }) {
    return services.cache.queryClient.invalidateQueries({ queryKey: ['spotSuggestions'] });
  }

  test('give way to lead heat and its filters when the place data fails later', async () => {
    const app = await showSpots();
    await writeFile(placeFilePath, 'not a place file');

    await requestSpotsAgain(app);

    expect(await screen.findByText(/^Place data didn't load/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'Week' })).toBeOnTheScreen();
    expect(screen.queryByTestId('spot-marker')).toBeNull();
  });

  test('return with Retry once the place data loads', async () => {
    await writeFile(placeFilePath, 'not a place file');
    await openLiveMap({ user: manager });
    await pressButton('Suggest spots');
    await screen.findByText(/^Place data didn't load/);
    await writeFile(placeFilePath, PLACE_FILE);

    await pressButton('Retry');

    expect(await screen.findAllByTestId('spot-marker')).toHaveLength(2);
  });

  test('stay with their time when a later request fails', async () => {
    const app = await showSpots();
    jest.spyOn(app.services.functions, 'call').mockRejectedValue(new Error('Request failed'));

    await requestSpotsAgain(app);

    expect(await screen.findByText(/^Spots didn't update.*\d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('spot-marker')).toHaveLength(2);
  });

  test('offline, they wait for the network', async () => {
    const { device } = await openLiveMap({ user: manager });
    device.network.setIsOnline(false);
    await pressButton('Suggest spots');
    await screen.findByText("You're offline");

    device.network.setIsOnline(true);

    expect(await screen.findAllByTestId('spot-marker')).toHaveLength(2);
  });
});
