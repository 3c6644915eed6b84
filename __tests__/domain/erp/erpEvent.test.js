import * as fc from 'fast-check';

import { parseErpEvent } from '../../../domain/erp/erpEvent.js';

const NOW_MS = Date.parse('2027-01-09T11:20:00+08:00');
const INPUT = {
  eventId: 'e-1042',
  erpProjectCode: 'LAKEVIEW',
  erpCustomerId: 'c-88',
  updatedAt: '2027-01-09T11:20:00+08:00',
  status: 'visited',
};

function parseEvent(overrides) {
  return parseErpEvent({ ...INPUT, ...overrides }, NOW_MS);
}

describe('parseErpEvent', () => {
  test('reads absent fields as null', () => {
    const { event } = parseEvent({});

    expect(event).toEqual({
      ...INPUT,
      updatedAt: NOW_MS,
      phone: null,
      followUp: null,
      consultant: null,
      newPhone: null,
    });
  });

  test('ignores unknown fields', () => {
    expect(parseEvent({ unitNumber: '3-1502' })).toEqual(parseEvent({}));
  });

  test.each([null, '', ' '])('reads %j in an optional field as absent', (value) => {
    expect(parseEvent({ phone: value, followUp: value })).toEqual(parseEvent({}));
  });

  test('converts numeric IDs to strings', () => {
    const { event } = parseEvent({ eventId: 0, erpProjectCode: 7, erpCustomerId: 88 });

    expect(event).toMatchObject({ eventId: '0', erpProjectCode: '7', erpCustomerId: '88' });
  });

  test.each(['+86 138-0000-0000', '008613800000000', '１３８００００００００', 13800000000])(
    'normalizes the phone %j',
    (phone) => {
      expect(parseEvent({ phone }).event.phone).toBe('13800000000');
    },
  );

  test('ignores a masked phone when erpCustomerId is present', () => {
    expect(parseEvent({ phone: '138****0000' }).event.phone).toBeNull();
  });

  test('accepts a status in any case', () => {
    expect(parseEvent({ status: 'SIGNED' }).event.status).toBe('signed');
  });

  test.each([
    '2027-01-09T03:20:00Z',
    '2027-01-09T11:20:00.000+0800',
    '2027-01-09 11:20:00+08',
    '2027-01-09T11:20:00.0000000+08:00',
  ])('reads the time %s', (updatedAt) => {
    expect(parseEvent({ updatedAt }).event.updatedAt).toBe(NOW_MS);
  });

  test('accepts a clock that is 10 minutes ahead', () => {
    expect(parseEvent({ updatedAt: '2027-01-09T11:30:00+08:00' }).reason).toBeNull();
  });

  test.each([
    ['a time without an offset', { updatedAt: '2027-01-09T11:20:00' }, /^updatedAt .* UTC offset/],
    ['a numeric time', { updatedAt: NOW_MS }, /^updatedAt must be an ISO 8601 time/],
    ['local time labeled as UTC', { updatedAt: '2027-01-09T11:20:00Z' }, /in the future/],
    ['a nonexistent date', { updatedAt: '2026-02-30T11:20:00Z' }, /^updatedAt .* valid date/],
    ['a placeholder date', { updatedAt: '0001-01-01T00:00:00+08:00' }, /2000 to 2099/],
    ['an imprecise numeric ID', { eventId: 2 ** 60 }, /^eventId must be a string/],
    ['an empty eventId', { eventId: '' }, /^eventId must not be empty/],
    ['a field status', { status: 'lost' }, /^status must be one of visited/],
    ['no status or follow-up', { status: null }, /^status or followUp.method is required/],
    ['no usable customer', { erpCustomerId: null, phone: '021-5555' }, /^phone must be an 11/],
    ['a long note', { followUp: { note: 'x'.repeat(2001) } }, /^followUp.note .* 2000/],
    ['a note of 1,001 emoji', { followUp: { note: '😀'.repeat(1001) } }, /^followUp.note .* 2000/],
  ])('refuses %s with the cause', (description, overrides, expectedReason) => {
    expect(parseEvent(overrides)).toEqual({
      event: null,
      reason: expect.stringMatching(expectedReason),
    });
  });

  test('returns either an event or a reason for any JSON value in any field', () => {
    const fieldName = fc.constantFrom(...Object.keys(INPUT), 'phone', 'followUp');

    fc.assert(
      fc.property(fieldName, fc.jsonValue(), (name, value) => {
        const { event, reason } = parseEvent({ [name]: value });
        expect(event === null).toBe(reason !== null);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
