import { createUser } from '../../../__tests__/support/fixtures.js';
import { clickButton, clickTab, waitForText } from '../pageSteps.js';
import { addVirtualAuthenticator } from '../virtualAuthenticator.js';

const QUEUED_LEAD = {
  id: 'queued-lead',
  name: 'He Jun',
  phone: '13912340000',
  intention: 'B',
  notes: '',
  sourceTask: null,
  sourcePoint: null,
};

const roleScenarios = ['prospector', 'manager', 'director'].map((role) => ({
  name: role,
  login: role,
  async run({ page, capture, t }) {
    await clickTab(page, t('tabs.Profile'));
    await page.getByText(t('profile:figures.score'), { exact: true }).last().waitFor();
    await capture();
  },
}));

export default [
  ...roleScenarios,
  {
    name: 'sheets',
    login: 'newMember',
    async run({ page, capture, t, goOffline }) {
      await clickTab(page, t('tabs.Profile'));
      await clickButton(page, t('profile:name'));
      await capture('name');
      await clickButton(page, t('actions.cancel'));
      await clickButton(page, t('profile:language.title'));
      await capture('language');
      await page.getByRole('radio', { name: t('profile:language.system') }).click();
      await clickButton(page, t('team:leave.action'));
      await capture('leave');
      await clickButton(page, t('actions.cancel'));
      await goOffline();
      await page.evaluate((lead) => window.footfall.services.leads.addLead(lead), QUEUED_LEAD);
      await clickButton(page, t('actions.signOut'));
      await capture('sign out');
      await clickButton(page, t('profile:signOut.confirm'));
      await capture('still queued');
    },
  },
  {
    name: 'teamless',
    login: () => createUser({ displayName: 'Alexandria Montgomery-Featherstone' }),
    async run({ page, capture, t }) {
      await addVirtualAuthenticator(page);
      await clickButton(page, t('tabs.Profile'));
      await capture();
      await clickButton(page, t('profile:passkeys.title'));
      await waitForText(page, t('profile:passkeys.emptyTitle'));
      await capture('no passkeys');
      await clickButton(page, t('profile:passkeys.add'));
      await waitForText(page, t('profile:passkeys.neverUsed'));
      await capture('passkeys');
      await clickButton(page, t('profile:passkeys.remove'));
      await capture('remove passkey');
    },
  },
  {
    name: 'loading',
    login: null,
    async run({ page, capture, t, signIn, stallBackend, goOffline }) {
      await stallBackend('collectionId');
      await signIn('newMember');
      await clickTab(page, t('tabs.Profile'));
      await capture();
      await clickButton(page, t('profile:passkeys.title'));
      await capture('passkeys');
      await goOffline();
      await capture('passkeys offline');
      await clickButton(page, t('ui:back'));
      await capture('offline');
    },
  },
  {
    name: 'error',
    login: null,
    async run({ page, capture, t, signIn, failBackend }) {
      await failBackend('collectionId');
      await signIn('newMember');
      await clickTab(page, t('tabs.Profile'));
      await capture();
      await clickButton(page, t('profile:passkeys.title'));
      await capture('passkeys');
    },
  },
];
