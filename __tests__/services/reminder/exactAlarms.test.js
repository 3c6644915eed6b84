import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { DAY_MS } from '../../../domain/time.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { startServices } from '../../support/startServices.js';

test('a pending reminder becomes exact when the user allows exact alarms', async () => {
  const { prospector } = await createStaffedProject();
  const lead = await createLead(prospector, { nextFollowUpAt: Date.now() + DAY_MS });
  const device = createFakeDeviceCore();
  device.notifications.setPermission('granted');
  device.exactAlarms.setIsAllowed(false);
  const { reminders } = await startServices({ user: prospector, device });
  await reminders.syncReminders([lead]);

  device.exactAlarms.setIsAllowed(true);
  await reminders.syncReminders([lead]);

  expect(device.notifications.store.getState()).toMatchObject({
    reminders: [{ id: lead.id }],
    inexactReminderIds: [],
  });
});
