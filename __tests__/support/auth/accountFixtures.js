import { getLoopbackUrl } from '../../../dev/config.js';
import { getGrantId } from '../../../domain/project/grant.js';
import { encodeWrite, getDatabase } from '../../../functions/src/database.js';
import { getRateLimitCounter } from '../../../functions/src/rateLimit.js';
import { callFunction } from '../callFunction.js';
import { PROJECT_CENTER, createUniqueId, saveDocument } from '../fixtures.js';
import { ports } from '../ports.js';

export function buildProjectFile(overrides = {}) {
  const id = createUniqueId();
  return {
    id,
    name: 'Lakeview Residences',
    erpProjectCode: id.toUpperCase(),
    centerLat: PROJECT_CENTER.lat,
    centerLng: PROJECT_CENTER.lng,
    managerPhones: [],
    directorPhones: [],
    ...overrides,
  };
}

/** Returns the shape in which `callFunction` throws an AppError. */
export function buildCallableError(reason, details = {}) {
  return { details: { reason, details } };
}

export function updateFields(path, fields) {
  return getDatabase().doc(path).update(encodeWrite(path, fields));
}

export function saveGrant(grant) {
  return saveDocument('grants', { id: getGrantId(grant), ...grant });
}

/** Returns the latest code that the fake gateway received for `phone`, or null. */
export async function fetchSentCode(phone) {
  const response = await fetch(`${getLoopbackUrl(ports.smsGateway)}/?phone=${phone}`);
  return (await response.json()).code;
}

/** Requests a code for `phone` and returns it. */
export async function requestCode(phone) {
  await callFunction(null, 'requestPhoneCode', { phone });
  return fetchSentCode(phone);
}

export function getTokenUserId(customToken) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Fills the current window and the next, which can begin during the test. */
export async function exhaustRateLimit(limit, key) {
  const now = Date.now();
  for (const time of [now, now + limit.windowMs]) {
    await saveDocument('rateLimits', {
      ...getRateLimitCounter(limit, key, time),
      count: limit.maxCount,
    });
  }
}
