import { classifyErpReply } from '../../../domain/erp/erpReply.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';

const NOW_MS = Date.parse('2027-01-09T03:00:00Z');
const LEAD_MESSAGE = { type: 'lead.upserted', data: { erpCustomerId: null } };

function classifyReply(reply, message = LEAD_MESSAGE) {
  return classifyErpReply(message, { retryAfter: null, bodyText: '', ...reply }, NOW_MS);
}

describe('classifyErpReply', () => {
  test.each([302, 401, 403, 404, 408, 429, 500, 503])('retries status %i', (status) => {
    expect(classifyReply({ status }).type).toBe('failed');
  });

  test.each([400, 409, 410, 422])('reads status %i as a permanent refusal', (status) => {
    expect(classifyReply({ status })).toEqual({ type: 'refused', reason: `HTTP ${status}` });
  });

  test('keeps the message of a refusal as one line without control characters', () => {
    const bodyText = JSON.stringify({ message: 'Already\r\n\u001bregistered' });

    expect(classifyReply({ status: 409, bodyText }).reason).toBe('Already registered (HTTP 409)');
  });

  test('truncates the message of a refusal to 300 characters', () => {
    const bodyText = JSON.stringify({ message: 'x'.repeat(5000) });

    expect(classifyReply({ status: 422, bodyText }).reason).toBe(`${'x'.repeat(300)} (HTTP 422)`);
  });

  test('converts a numeric erpCustomerId to a string', () => {
    const outcome = classifyReply({ status: 201, bodyText: '{"erpCustomerId":88}' });

    expect(outcome).toEqual({ type: 'acknowledged', erpCustomerId: '88' });
  });

  test('retries an unlinked lead whose 200 reply has no erpCustomerId', () => {
    expect(classifyReply({ status: 200, bodyText: '<html>Sign in</html>' }).type).toBe('failed');
  });

  test('accepts an empty reply to a follow-up', () => {
    const outcome = classifyReply({ status: 204 }, { type: 'followUp.created' });

    expect(outcome.type).toBe('acknowledged');
  });

  test.each([
    ['3600', HOUR_MS],
    ['Sat, 09 Jan 2027 04:00:00 GMT', HOUR_MS],
    ['Sat, 09 Jan 2027 02:00:00 GMT', 0],
    ['99999999999', DAY_MS],
    ['later', 0],
    [null, 0],
  ])('reads Retry-After %j as %i ms', (retryAfter, expectedMs) => {
    expect(classifyReply({ status: 429, retryAfter }).retryAfterMs).toBe(expectedMs);
  });
});
