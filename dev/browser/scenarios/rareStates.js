// States that the seed lacks: an imported lead, a deleted photo, a backlog and an edit conflict.

import {
  createMember,
  createStaffedProject,
  createUniqueId,
  createUniquePhone,
  saveDocument,
} from '../../../__tests__/support/fixtures.js';
import { createCheckIn, createTask } from '../../../__tests__/support/task/taskFixtures.js';
import { buildImportedLead } from '../../../domain/lead/importedLead.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { buildShiftStatus } from '../../../domain/shift/shiftStatus.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { clickButton, clickTab, scrollToText, waitForText } from '../pageSteps.js';

function createImportedLead(owner) {
  const customer = {
    name: 'Zhou Yan',
    phone: createUniquePhone(),
    notes: '',
    intention: 'B',
    stage: 'visited',
    createdAt: Date.now() - 200 * DAY_MS,
  };
  const importedAt = Date.now() - DAY_MS;
  return saveDocument(
    'leads',
    buildImportedLead({ id: createUniqueId(), customer, owner, importedAt }),
  );
}

async function createShiftWithBacklog(user, project) {
  const now = Date.now();
  const shift = buildShift({ ...project, id: createUniqueId(), user, startedAt: now - HOUR_MS });
  const point = {
    lat: project.centerLat,
    lng: project.centerLng,
    accuracyM: 8,
    recordedAt: now,
    batteryLevel: 0.64,
    isMocked: false,
  };
  await saveDocument('shifts', shift);
  await saveDocument('shiftStatuses', {
    ...buildShiftStatus(shift, [point], { hasBacklog: true }),
    shiftStartedAt: shift.startedAt,
    uploadedAt: now,
  });
}

export default [
  {
    name: 'imported lead',
    login: null,
    async run({ page, capture, captureLoaded, t, signIn, openLink }) {
      const { prospector } = await createStaffedProject();
      const lead = await createImportedLead(prospector);
      await signIn(prospector);
      await openLink(`leads/${lead.id}`);
      await waitForText(page, t('leadReview:notices.importedCredit'));
      await captureLoaded();
      await clickButton(page, t('lead:detail.more'));
      await capture('menu');
    },
  },
  {
    name: 'deleted photo',
    login: null,
    async run({ page, capture, captureLoaded, t, signIn, openLink }) {
      const { manager, prospector } = await createStaffedProject();
      const task = await createTask(manager, [prospector]);
      await createCheckIn(prospector, task, { photoPath: null, thumbnail: null });
      await signIn(manager);
      await openLink(`tasks/${task.id}`);
      await scrollToText(page, t('checkIn:list.title'));
      await captureLoaded('list');
      await page.getByRole('button', { name: prospector.displayName }).first().click();
      await waitForText(page, t('checkIn:photoDeleted'));
      await capture();
    },
  },
  {
    name: 'backlog',
    login: null,
    async run({ page, capture, t, signIn }) {
      const { project, manager, prospector } = await createStaffedProject();
      await createShiftWithBacklog(prospector, project);
      await signIn(manager);
      await clickTab(page, t('tabs.Profile'));
      await clickButton(page, t('profile:team'));
      await clickButton(page, prospector.displayName);
      await clickButton(page, t('team:members.remove'));
      await waitForText(page, t('team:removal.stillUploading'));
      await capture();
    },
  },
  {
    name: 'edit conflict',
    login: null,
    async run({ page, capture, t, signIn, openLink }) {
      const { team, manager, prospector } = await createStaffedProject();
      const colleague = await createMember(team, { displayName: 'Wu Lei' });
      const task = await createTask(manager, [prospector, colleague]);
      await signIn(manager);
      await openLink(`tasks/${task.id}`);
      await clickButton(page, t('task:menu.open'));
      await clickButton(page, t('task:menu.edit'));
      for (const text of ['task:form.leadTarget', 'task:form.start', 'task:area.change']) {
        await waitForText(page, t(text));
        await clickButton(page, t('task:form.next'));
      }
      await page.getByRole('checkbox', { name: colleague.displayName }).click();
      await saveDocument('tasks', {
        ...task,
        assigneeIds: [colleague.id],
        assigneeNames: [colleague.displayName],
      });
      await clickButton(page, t('task:form.saveChanges'));
      await waitForText(page, t('task:errors.editConflict'));
      await capture();
    },
  },
];
