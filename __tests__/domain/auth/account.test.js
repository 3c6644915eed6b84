import {
  displayNameFormSchema,
  requestPhoneCodeSchema,
  verifyPhoneCodeSchema,
} from '../../../domain/auth/account.js';

test('normalizes a phone number as people type it', () => {
  expect(requestPhoneCodeSchema.parse({ phone: '+86 138-0000-0000' }).phone).toBe('13800000000');
});

test.each(['０１２ 345', '012–345', '\u202a012345\u202c'])('reads the code %j', (code) => {
  expect(verifyPhoneCodeSchema.parse({ phone: '13800000000', code }).code).toBe('012345');
});

test.each([
  ['auth:validation.phoneInvalid', { phone: '1380000' }, requestPhoneCodeSchema],
  ['auth:validation.codeInvalid', { phone: '13800000000', code: '12345' }, verifyPhoneCodeSchema],
  ['auth:validation.nameRequired', { displayName: '  ' }, displayNameFormSchema],
  ['auth:validation.nameTooLong', { displayName: '𠮷'.repeat(21) }, displayNameFormSchema],
])('reports %s for %j', (message, input, schema) => {
  expect(schema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
