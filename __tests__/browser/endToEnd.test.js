import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { clickTab } from '../../dev/browser/pageSteps.js';
import { getConsoleErrors } from '../../dev/browser/consoleErrors.js';
import { goOffline, goOnline, moveTo, restartApp } from '../../dev/browser/phoneActions.js';
import { getAfternoonUtcOffsetMinutes } from '../../dev/seed/timeZone.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time.js';
import { buildProjectFile } from '../support/auth/accountFixtures.js';
import { addCleanup } from '../support/cleanup.js';
import { enableCloudFunctions } from '../support/enableCloudFunctions.js';
import { createUniquePhone } from '../support/fixtures.js';
import { openPhone } from '../support/openPhone.js';
import { runAdminCommand } from '../support/runAdminCommand.js';
import { moveNorth } from '../support/shift/shiftSteps.js';
import { waitUntil } from '../support/waitUntil.js';
import { addLead, createAccount, createTeam, joinTeam, startFirstShift } from './userSteps.js';

const TEST_TIMEOUT_MS = 10 * MINUTE_MS;
const POINTS_PER_WALK = 4;
const POINT_DISTANCE_M = 30;
const POINT_INTERVAL_MS = 20 * SECOND_MS;
const WALK_DURATION_MS = POINTS_PER_WALK * POINT_INTERVAL_MS;

/** It is early afternoon in the project, so the shift cannot reach 23:59. */
async function importProject(managerPhone) {
  const directory = await mkdtemp(path.join(tmpdir(), 'footfall-project-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'project.json');
  const projectFile = buildProjectFile({
    managerPhones: [managerPhone],
    utcOffsetMinutes: getAfternoonUtcOffsetMinutes(Date.now()),
  });
  await writeFile(filePath, JSON.stringify(projectFile));
  return runAdminCommand(['import-project', filePath]);
}

function advanceClock(page, durationMs) {
  return page.evaluate((offsetMs) => window.footfall.device.clock.advance(offsetMs), durationMs);
}

async function walkNorth(page) {
  const start = await page.evaluate(
    () => window.footfall.device.location.store.getState().position,
  );
  for (let pointCount = 1; pointCount <= POINTS_PER_WALK; pointCount += 1) {
    await advanceClock(page, POINT_INTERVAL_MS);
    await moveTo(page, moveNorth(start, pointCount * POINT_DISTANCE_M));
  }
}

async function countRoutePoints(page) {
  const svgPaths = await page
    .getByTestId(/^route-leg-/)
    .locator('path')
    .evaluateAll((elements) => elements.map((element) => element.getAttribute('d')));
  return svgPaths.flatMap((svgPath) => svgPath.match(/[ML]/g)).length;
}

function waitForLeadRow(page, text) {
  return page.getByTestId('lead-row').filter({ hasText: text }).waitFor();
}

enableCloudFunctions();

test(
  "a new manager sees a new prospector's route and leads, including one added offline",
  async () => {
    const managerPhone = createUniquePhone();
    expect(await importProject(managerPhone)).toMatchObject({ exitCode: 0 });

    const managerPage = await openPhone();
    await createAccount(managerPage, { phone: managerPhone, displayName: 'Wang Fang' });
    const inviteCode = await createTeam(managerPage, 'Harbor Team');

    const prospectorPage = await openPhone();
    await createAccount(prospectorPage, { phone: createUniquePhone(), displayName: 'Li Na' });
    await joinTeam(prospectorPage, inviteCode);
    await prospectorPage.getByText('Harbor Team · ').waitFor();

    // The two walks advance the phone's clock, which must not pass the server's.
    await advanceClock(prospectorPage, -2 * WALK_DURATION_MS);
    await startFirstShift(prospectorPage);
    await clickTab(managerPage, 'Map');
    await walkNorth(prospectorPage);
    await waitUntil(async () => (await countRoutePoints(managerPage)) >= POINTS_PER_WALK);
    await walkNorth(prospectorPage);
    await waitUntil(async () => (await countRoutePoints(managerPage)) >= 2 * POINTS_PER_WALK);

    await addLead(prospectorPage, { phone: '138 0013 8000', name: 'Zhou Yan' });
    await clickTab(managerPage, 'Leads');
    await waitForLeadRow(managerPage, 'Zhou Yan');

    await goOffline(prospectorPage);
    await addLead(prospectorPage, { phone: '138 0013 8001', name: 'He Jun' });
    await restartApp(prospectorPage);
    await clickTab(prospectorPage, 'Leads');
    await waitForLeadRow(prospectorPage, /He Jun.*Waiting to upload/);
    const queueBanner = prospectorPage.getByRole('button', { name: '1 queued' });
    await queueBanner.waitFor();
    expect(await managerPage.getByTestId('lead-row').count()).toBe(1);

    await goOnline(prospectorPage);
    await waitForLeadRow(managerPage, 'He Jun');
    await queueBanner.waitFor({ state: 'hidden' });

    expect(await getConsoleErrors(managerPage)).toEqual([]);
    expect(await getConsoleErrors(prospectorPage)).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
