import {
  createMember,
  createStaffedProject,
  createUniqueId,
  createUniquePhone,
} from '../../../__tests__/support/fixtures.js';
import { createLead } from '../../../__tests__/support/lead/leadFixtures.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';

function addLead(page, name) {
  const lead = { id: createUniqueId(), name, phone: createUniquePhone(), intention: 'A' };
  return page.evaluate((values) => window.footfall.services.leads.addLead(values), {
    ...lead,
    notes: '',
    sourceTask: null,
    sourcePoint: null,
  });
}

export default [
  {
    name: 'manager',
    login: null,
    async run({ page, capture, t, signIn }) {
      const { team, manager, prospector } = await createStaffedProject();
      await createMember(team, { displayName: 'Zhang Wei' });
      await createMember(team, { displayName: 'Zhang Wei' });
      await createLead(prospector);
      await signIn(manager);
      await clickTab(page, t('tabs.Profile'));
      await clickButton(page, t('profile:team'));
      await clickButton(page, 'Li Na');
      await clickButton(page, t('team:members.remove'));
      await waitForText(page, t('team:removal.silentToday'));
      await capture('silent phone');
      await page.getByRole('button', { name: t('team:removal.recipient') }).click();
      await capture('namesakes');
      await page.getByRole('radio', { name: 'Zhang Wei' }).first().click();
      await removeMember({ teamId: team.id, memberId: prospector.id, isVoluntary: true });
      await clickButton(page, t('team:removal.confirm'));
      await waitForText(page, t('team:removal.leftTitle', { name: 'Li Na' }));
      await capture('already left');
    },
  },
  {
    name: 'member with unsent leads',
    login: null,
    async run({ page, capture, t, signIn, goOffline, goOnline }) {
      const { team, prospector } = await createStaffedProject();
      await signIn(prospector);
      await goOffline();
      await addLead(page, 'Zhou Yan');
      await addLead(page, 'Chen Jing');
      await removeMember({ teamId: team.id, memberId: prospector.id });
      await goOnline();
      await waitForText(page, t('team:removalNotice.title', { teamName: team.name }));
      await capture();
    },
  },
];
