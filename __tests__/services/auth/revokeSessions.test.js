import { readDocument } from '../../../functions/src/database.js';
import { revokeSessions } from '../../../scripts/commands/revokeSessions.js';
import { requestCode } from '../../support/auth/accountFixtures.js';
import { createSoftwareAuthenticator } from '../../support/auth/softwareAuthenticator.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { addLead, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;

function waitForSignOut({ session }) {
  return waitUntil(() => session.store.getState().userId === null);
}

async function signInByCode({ account, session }, { phone }) {
  await account.signInWithPhoneCode({ phone, code: await requestCode(phone) });
  await waitUntil(() => session.store.getState().profile);
}

async function readStoredText({ storage }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

enableCloudFunctions();

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

test('a callable refuses a token from before the revocation', async () => {
  await revokeSessions(manager.phone);

  await expect(callFunction(manager, 'regenerateInvite')).rejects.toMatchObject({
    status: 'UNAUTHENTICATED',
  });
});

test('a passkey no longer signs in', async () => {
  const authenticator = createSoftwareAuthenticator();
  const options = await callFunction(manager, 'startPasskeyRegistration');
  await callFunction(manager, 'finishPasskeyRegistration', {
    credential: authenticator.create(options),
  });

  await revokeSessions(manager.phone);

  const credential = authenticator.get(await callFunction(null, 'startPasskeySignIn'));
  await expect(callFunction(null, 'finishPasskeySignIn', { credential })).rejects.toMatchObject({
    details: { reason: 'auth:passkeyUnknown' },
  });
});

test('a code that was texted to the lost phone no longer signs in', async () => {
  const { phone } = manager;
  const code = await requestCode(phone);

  await revokeSessions(phone);

  await expect(callFunction(null, 'verifyPhoneCode', { phone, code })).rejects.toMatchObject({
    details: { reason: 'auth:codeExpired' },
  });
});

describe('the lost phone', () => {
  let services;

  beforeEach(async () => {
    services = await startServices({ user: prospector });
  });

  test('signs out and deletes its copies of leads and of the profile', async () => {
    await addLead(services, { name: 'Zhou Yan' });
    await waitForEmptyQueue(services);

    await revokeSessions(prospector.phone);

    await waitUntil(async () => !(await readStoredText(services.device)).includes('Zhou Yan'));
    expect(await readStoredText(services.device)).not.toContain(prospector.phone);
  });

  test('stops tracking', async () => {
    await startShift(services);

    await revokeSessions(prospector.phone);

    await waitUntil(() => services.tracker.store.getState().shift === null);
    expect(services.device.location.store.getState().backgroundUpdates).toBeNull();
  });

  test('signs out at its next start', async () => {
    await services.stop();
    await revokeSessions(prospector.phone);

    services = await restartServices(services);

    await waitForSignOut(services);
    expect(services.session.store.getState().profile).toBeNull();
  });

  test('uploads an unsent lead only once its owner signs in again', async () => {
    services.device.network.setIsOnline(false);
    const leadId = await addLead(services);
    await revokeSessions(prospector.phone);
    services.device.network.setIsOnline(true);
    await waitForSignOut(services);
    expect(await readDocument(`leads/${leadId}`)).toBeNull();

    await signInByCode(services, prospector);

    const lead = await waitUntil(() => readDocument(`leads/${leadId}`));
    expect(lead.ownerId).toBe(prospector.id);
  });
});

describe('a new phone', () => {
  let services;

  beforeEach(async () => {
    await revokeSessions(manager.phone);
    services = await startServices();
    await signInByCode(services, manager);
  });

  test('can call functions after a sign-in by code', async () => {
    expect(await services.teams.regenerateInvite()).toHaveProperty('inviteCode');
  });

  test('is signed out by a second revocation', async () => {
    await revokeSessions(manager.phone);

    await waitForSignOut(services);
    expect(services.session.store.getState().profile).toBeNull();
  });
});
