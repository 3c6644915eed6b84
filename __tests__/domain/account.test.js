import {
  displayNameFormSchema,
  requestPhoneCodeSchema,
  verifyPhoneCodeSchema,
} from '../../domain/account.js';

test('normalizes a phone number and a code as people type them', () => {
  const input = verifyPhoneCodeSchema.parse({ phone: '+86 138-0000-0000', code: '０１２ 345' });

  expect(input).toEqual({ phone: '13800000000', code: '012345' });
});

test('trims a display name', () => {
  expect(displayNameFormSchema.parse({ displayName: ' 李娜\u3000' })).toEqual({
    displayName: '李娜',
  });
});

test.each([
  ['auth:validation.phoneInvalid', { phone: '1380000' }, requestPhoneCodeSchema],
  ['auth:validation.codeInvalid', { phone: '13800000000', code: '12345' }, verifyPhoneCodeSchema],
  ['auth:validation.nameRequired', { displayName: '  ' }, displayNameFormSchema],
  ['auth:validation.nameTooLong', { displayName: '𠮷'.repeat(21) }, displayNameFormSchema],
])('reports %s for %j', (message, input, schema) => {
  expect(schema.safeParse(input).error.issues).toMatchObject([{ message }]);
});
