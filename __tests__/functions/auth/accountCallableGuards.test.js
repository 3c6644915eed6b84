import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createStaffedProject } from '../../support/fixtures.js';

const CREDENTIAL = { id: 'abcd', response: { clientDataJSON: 'e30' } };

enableCloudFunctions();

test.each([
  ['startPasskeyRegistration', {}],
  ['finishPasskeyRegistration', { credential: CREDENTIAL }],
  ['createTeam', { name: 'East Team', projectId: 'lakeview' }],
  ['validateInvite', { code: 'K7M2QX9D' }],
  ['joinTeam', { code: 'K7M2QX9D' }],
  ['regenerateInvite', {}],
  ['removeTeamMember', { memberId: 'abcd' }],
])('%s refuses a signed-out caller', async (functionName, input) => {
  await expect(callFunction(null, functionName, input)).rejects.toMatchObject({
    status: 'UNAUTHENTICATED',
  });
});

test.each([
  ['verifyPhoneCode', { phone: '13800000000', code: 123456 }],
  ['finishPasskeyRegistration', { credential: null }],
  ['finishPasskeySignIn', { credential: { ...CREDENTIAL, id: 'a/b/c' } }],
  ['createTeam', { name: ' ', projectId: 'lakeview' }],
  ['validateInvite', { code: null }],
  ['joinTeam', {}],
  ['removeTeamMember', { memberId: 'a/b/c' }],
  ['removeTeamMember', { memberId: '__name__' }],
  ['removeTeamMember', { memberId: 'abcd', recipient: 'efgh' }],
])('%s refuses the input %j', async (functionName, input) => {
  const { manager } = await createStaffedProject();

  await expect(callFunction(manager, functionName, input)).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
  });
});
