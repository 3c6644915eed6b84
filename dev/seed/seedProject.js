// Fills empty emulators with Lakeview Residences in the middle of a working day.

import { getAuth } from 'firebase-admin/auth';

import { getAdminApp } from '../../functions/src/database.js';
import { rebuildRankings } from '../../functions/src/ranking/rebuildRankings.js';
import { importProject } from '../../scripts/commands/importProject.js';
import { readJsonFile } from '../../scripts/readJsonFile.js';
import { getLoopbackUrl } from '../config.js';
import { buildAttachments } from './attachments.js';
import { createCalendar } from './calendar.js';
import { buildCheckIns } from './checkIns.js';
import { buildHistory } from './history.js';
import { buildLeads } from './leads.js';
import { localizeValue } from './localize.js';
import { buildRouteDocuments } from './routeDocuments.js';
import { buildRoutes } from './routes.js';
import { USERS, buildStaff } from './staff.js';
import { buildTasks } from './tasks.js';
import { getAfternoonUtcOffsetMinutes } from './timeZone.js';
import { addVisits } from './visits.js';
import { writeCollections } from './writeCollections.js';

async function sendHubCommand(ports, commandName) {
  const url = `${getLoopbackUrl(ports.hub)}/functions/${commandName}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} replied with status ${response.status}`);
}

/** Seeds the emulators on `ports`. Returns the `routes` that `startLiveRoutes` continues. */
export async function seedProject(ports, language) {
  const nowMs = Date.now();
  const utcOffsetMinutes = getAfternoonUtcOffsetMinutes(nowMs);
  const calendar = createCalendar(nowMs, utcOffsetMinutes);
  const { tasks, majorAccounts } = buildTasks(calendar);
  const routes = buildRoutes(calendar);
  const routeDocuments = buildRouteDocuments(routes);
  const { workdays, ...history } = buildHistory(calendar);
  const allTasks = [...tasks, ...history.tasks];

  // With triggers enabled, every lead and follow-up would invoke functions one by one.
  await sendHubCommand(ports, 'disableBackgroundTriggers');
  const projectFile = localizeValue(await readJsonFile('dev/project.json'), language);
  const { project } = await importProject({ ...projectFile, utcOffsetMinutes });
  await getAuth(getAdminApp()).importUsers(
    USERS.map(({ id, phone }) => ({ uid: id, phoneNumber: `+86${phone}` })),
  );
  const documentsByCollection = {
    ...buildStaff(calendar),
    tasks: allTasks,
    majorAccounts,
    ...routeDocuments,
    shifts: [...routeDocuments.shifts, ...history.shifts],
    ...(await buildCheckIns({ tasks, routes, workdays })),
    ...addVisits(buildLeads({ calendar, tasks: allTasks, routes, workdays }), calendar),
    ...buildAttachments(calendar),
  };
  await writeCollections(localizeValue(documentsByCollection, language));
  await rebuildRankings(project.id);
  await sendHubCommand(ports, 'enableBackgroundTriggers');
  return { routes };
}
