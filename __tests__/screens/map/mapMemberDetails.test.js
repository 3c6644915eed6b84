import BottomSheet from '@gorhom/bottom-sheet';
import { screen, userEvent, within } from '@testing-library/react-native';

import { formatPhone } from '../../../domain/phone.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  findMemberMarker,
  findMemberRow,
  openLiveMap,
  pressMarker,
} from '../../support/map/mapSteps.js';
import { createRoute } from '../../support/shift/routeFixtures.js';
import { setWindowMetrics } from '../../support/setWindowMetrics.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

async function openMemberDetails() {
  const app = await openLiveMap({ user: manager });
  await userEvent.press(await findMemberRow(prospector));
  return { ...app, details: within(await screen.findByTestId('map-details')) };
}

describe('member details', () => {
  test("show the task, the age of the last point and today's figures", async () => {
    const task = await createTask(manager, [prospector], { title: 'Riverside office towers' });
    await createRoute(prospector, project, { count: 31, endAt: Date.now() - 3 * MINUTE_MS });
    await Promise.all([
      createLead(prospector),
      createLead(prospector),
      createCheckIn(prospector, task),
    ]);

    const { details } = await openMemberDetails();

    for (const label of ['Leads: 2', 'km: 1.2', 'Check-ins: 1', 'Battery: 64%']) {
      expect(await details.findByLabelText(label)).toBeOnTheScreen();
    }
    expect(details.getByText(/Riverside office towers$/)).toBeOnTheScreen();
    expect(details.getByText(/^[34] min ago$/)).toBeOnTheScreen();
  });

  test('open from the marker', async () => {
    await createRoute(prospector, project);
    await openLiveMap({ user: manager });

    pressMarker(await findMemberMarker(prospector));

    expect(await screen.findByRole('heading', { name: 'Li Na' })).toBeOnTheScreen();
  });

  test('flag a mocked location', async () => {
    await createRoute(prospector, project, { isMocked: true });

    const { details } = await openMemberDetails();

    expect(details.getByText('Simulated location')).toBeOnTheScreen();
  });

  test("Call dials the member's phone", async () => {
    const { details, device } = await openMemberDetails();

    await userEvent.press(details.getByRole('button', { name: 'Call' }));

    expect(device.linking.getOpenedUrls()).toEqual([`tel:${prospector.phone}`]);
  });

  test('Call shows the number on a device without a dialer', async () => {
    const { details, device } = await openMemberDetails();
    jest.spyOn(device.linking, 'openDialer').mockRejectedValue(new Error('No dialer'));

    await userEvent.press(details.getByRole('button', { name: 'Call' }));

    expect(await details.findByText(new RegExp(formatPhone(prospector.phone)))).toBeOnTheScreen();
  });

  test("Replay route opens the member's day", async () => {
    await createRoute(prospector, project);
    const { details } = await openMemberDetails();

    await userEvent.press(details.getByRole('button', { name: 'Replay route' }));

    expect(await screen.findAllByTestId('route-leg')).not.toHaveLength(0);
  });

  test('leave more than half of the window to the map at font scale 2', async () => {
    setWindowMetrics({ height: 800, fontScale: 2 });

    await openMemberDetails();

    const { maxDynamicContentSize } = screen.UNSAFE_getByType(BottomSheet).props;
    expect(maxDynamicContentSize).toBeLessThan(400);
  });

  test('Close returns to the list', async () => {
    const { details } = await openMemberDetails();

    await userEvent.press(details.getByRole('button', { name: 'Close' }));

    expect(await findMemberRow(prospector)).toHaveTextContent(/Not started/);
  });
});
