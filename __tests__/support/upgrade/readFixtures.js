// Reads what release 1.1.1 stored; see __tests__/upgrade/fixtures/README.md.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import manifest from '../../upgrade/fixtures/manifest.json';
import { shiftFixtureTimes } from './shiftFixtureTimes.js';

const FIXTURE_DIRECTORY = '__tests__/upgrade/fixtures';

/** The generated IDs: `users`, `teams`, `shifts` and `brochure`. The other IDs are readable names. */
export const FIXTURE_IDS = manifest.ids;

function reviveValue(key, value) {
  if (value?.$timestamp) return new Date(value.$timestamp);
  if (value?.$bytes) return readFileSync(path.join(FIXTURE_DIRECTORY, 'files', value.$bytes));
  return value;
}

function readFixture(fileName, nowMs) {
  const json = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
  return JSON.parse(shiftFixtureTimes(json, manifest, nowMs), reviveValue);
}

/** Returns `{ documentsByPath, authUsers, phone }`, captured within the hour before `nowMs`. */
export function readFixtures(nowMs = Date.now()) {
  return {
    documentsByPath: readFixture('firestore.json', nowMs),
    authUsers: readFixture('authUsers.json', nowMs),
    phone: readFixture('phone.json', nowMs),
  };
}

/** Returns the fixture's documents in `collection` as `readDocuments` would, sorted by ID. */
export function listFixtureDocuments({ documentsByPath }, collection) {
  const decodeField = ([name, value]) => [name, value instanceof Date ? value.getTime() : value];
  return Object.entries(documentsByPath)
    .filter(([documentPath]) => path.dirname(documentPath) === collection)
    .map(([documentPath, fields]) => ({
      id: path.basename(documentPath),
      ...Object.fromEntries(Object.entries(fields).map(decodeField)),
    }));
}

/** Returns the queue items on the fixture's phone, oldest first. */
export function listFixtureQueueItems({ phone }) {
  return Object.entries(phone.storage)
    .filter(([key]) => key.startsWith('queue/'))
    .map(([, item]) => item);
}
