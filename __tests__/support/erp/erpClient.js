// Posts signed events to the emulated receiveErpEvents, and reads and controls the fake ERP.

import { getLoopbackUrl } from '../../../dev/config.js';
import { postErpRequest } from '../../../dev/server/fakeErpEvents.js';
import { createUniqueId } from '../fixtures.js';
import { ports } from '../ports.js';

export const FAKE_ERP_URL = getLoopbackUrl(ports.erp);

async function readJson(response) {
  if (response.ok) return response.json();
  throw new Error(`${response.url} replied ${response.status}: ${await response.text()}`);
}

async function postToFakeErp(path, body) {
  return readJson(await fetch(FAKE_ERP_URL + path, { method: 'POST', body: JSON.stringify(body) }));
}

/** Returns an event that reports a visit by `lead`, named by phone, at the current time. */
export function buildErpEvent(project, lead, overrides = {}) {
  return {
    eventId: createUniqueId(),
    erpProjectCode: project.erpProjectCode,
    phone: lead.phone,
    updatedAt: new Date().toISOString(),
    status: 'visited',
    ...overrides,
  };
}

/** Posts `events` in one signed request. Returns `[{ eventId, result, reason }]`. */
export async function postErpEvents(events) {
  const { results } = await readJson(await postErpRequest(ports, { events }));
  return results;
}

/** Makes the fake ERP report `status` for `lead` with an on-site note. Returns the event's result. */
export function postOnSiteEvent({ erpProjectCode }, { phone }, status) {
  return postToFakeErp('/events', { erpProjectCode, phone, status });
}

/** Returns the project's distinct `messages` (`{ id, type, data }`) and its `requestCount`. */
export async function readFakeErp({ erpProjectCode }) {
  const query = new URLSearchParams({ erpProjectCode });
  return readJson(await fetch(`${FAKE_ERP_URL}/messages?${query}`));
}

/** Sets how the fake ERP fails the project's pushes; dev/server/fakeErpFailures.js lists the modes. */
export function setErpFailureMode({ erpProjectCode }, failureMode) {
  return postToFakeErp('/failure-mode', { erpProjectCode, failureMode });
}
