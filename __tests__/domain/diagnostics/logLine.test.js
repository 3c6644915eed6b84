import * as fc from 'fast-check';

import { AppError } from '../../../domain/appError.js';
import { formatError, formatEvent } from '../../../domain/diagnostics/logLine.js';

function createError(message) {
  const stack = `TypeError: ${message}\n    at saveLead (address at index.android.bundle:1:4821)`;
  return { name: 'TypeError', message, stack };
}

test("keeps an error's type and stack position", () => {
  expect(formatError('Saving', createError('x is undefined'))).toBe(
    'Saving failed name=TypeError saveLead@1:4821',
  );
});

test("keeps an AppError's reason without its details", () => {
  const line = formatError('Saving', new AppError('lead:duplicate', 'Taken', { name: 'Zhou' }));

  expect(line).toContain('reason=lead:duplicate');
  expect(line).not.toContain('Zhou');
});

test.each([
  'Invalid lead 周燕 13800000000 at 31.2304,121.4737',
  'Invalid note:\n    at ZhouYan (home:13800000000:1)',
])('omits the message %j', (message) => {
  expect(formatError('Saving', createError(message))).toBe(
    'Saving failed name=TypeError saveLead@1:4821',
  );
});

test('a line does not depend on the message', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(formatError('Saving', createError(`"${text}"`))).toBe(
      'Saving failed name=TypeError saveLead@1:4821',
    );
  });

  fc.assert(property, { seed: 1 });
});

test.each([null, undefined, 'Zhou Yan', 13800000000])('omits the thrown value %j', (value) => {
  expect(formatError('Saving', value)).toBe('Saving failed');
});

test('omits details that could be a name, a phone number or a position', () => {
  const details = { name: 'Zhou Yan', text: '13800000000', phone: 13800000000, lat: 31.2304 };

  expect(formatEvent('tracking', { ...details, mode: 'background' })).toBe(
    'tracking mode=background',
  );
});
