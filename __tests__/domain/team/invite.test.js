import * as fc from 'fast-check';

import {
  INVITE_ALPHABET,
  buildInviteLink,
  formatInviteCode,
  inviteFormSchema,
  parseInviteCode,
} from '../../../domain/team/invite.js';

test.each([
  ['lowercase', 'k7m2qx9d'],
  ['spaces', '  K7 M2 QX 9D\n'],
  ['a hyphen', 'K7M2-QX9D'],
  ['an en dash', 'K7M2–QX9D'],
  ['full-width characters', 'Ｋ７Ｍ２\u3000ｑｘ９ｄ'],
  ['invisible marks', '\u202aK7M2\u200bQX9D\u202c'],
  ['a link', 'footfall://join/K7M2QX9D'],
  ['a link with a query', 'footfall://join/k7m2qx9d/?from=chat'],
  ['a message with a link', 'Join WESTGATE: footfall://join/K7M2QX9D.'],
  ['a message with a labeled code', 'Join East Team. The code is K7M2 QX9D, thanks'],
  ['a message with a bare code', 'Here: k7m2-qx9d for East Team'],
  ['a message with a grouped code', 'Use K7M2 QX9D to join East Team'],
  ['a Chinese message', '加入东区一队，邀请码：K7M2 QX9D。七天内有效'],
])('reads a code from %s', (description, text) => {
  expect(parseInviteCode(text)).toBe('K7M2QX9D');
});

test.each([
  ['empty text', ''],
  ['7 characters', 'K7M2QX9'],
  ['9 characters', 'K7M2QX9DD'],
  ['a character outside the alphabet', 'K7M2QX0D'],
  ['a link with a longer code', 'footfall://join/K7M2QX9DD'],
  ['two different codes', 'K7M2QX9D or A2B3C4D5'],
  ['a message without a code', 'Please join East Team today'],
])('finds no code in %s', (description, text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test.each([buildInviteLink, formatInviteCode])(
  'reads back any code written by %p',
  (encodeCode) => {
    const codes = fc.string({
      unit: fc.constantFrom(...INVITE_ALPHABET),
      minLength: 8,
      maxLength: 8,
    });
    fc.assert(
      fc.property(codes, (code) => {
        expect(parseInviteCode(encodeCode(code))).toBe(code);
      }),
      { seed: 1 },
    );
  },
);

test('the invite form reports text without a code by translation key', () => {
  const { error } = inviteFormSchema.safeParse({ code: 'hello' });

  expect(error.issues).toMatchObject([{ path: ['code'], message: 'team:validation.codeInvalid' }]);
});
