// Calls a query builder with every combination of the parameters that change its shape.

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ERP_STATUSES } from '../../domain/lead/leadStatus.js';

const SOURCE_DIRECTORIES = ['domain', 'src', 'functions/src', 'scripts'];

const DOCUMENT = { id: 'id', projectId: 'project', teamId: 'team', userId: 'user', endAt: 1 };
const TEXT_PARAMETERS = [
  'countField',
  'dayKey',
  'erpProjectCode',
  'firstDayKey',
  'inviteCode',
  'lastDayKey',
  'leadId',
  'periodKey',
  'periodType',
  'phone',
  'projectId',
  'subjectType',
  'taskId',
  'teamId',
  'userId',
];
const NUMBER_PARAMETERS = [
  'cutoffAt',
  'endAt',
  'endNonce',
  'limit',
  'maxLat',
  'minLat',
  'nowMs',
  'sinceAt',
  'startAt',
  'startNonce',
];
const LIST_PARAMETERS = ['erpCustomerIds', 'periodKeys', 'phones', 'startAfter'];
const OPTIONAL_PARAMETERS = ['intention', 'searchToken', 'status', 'subjectId'];

const SAMPLES_BY_PARAMETER = new Map([
  ...TEXT_PARAMETERS.map((name) => [name, ['text']]),
  ...NUMBER_PARAMETERS.map((name) => [name, [1]]),
  ...LIST_PARAMETERS.map((name) => [name, [['text']]]),
  ...OPTIONAL_PARAMETERS.map((name) => [name, ['text', null]]),
  ['stage', ERP_STATUSES],
  ['taskIds', [['text'], null]],
  ['period', [{ startAt: 1, endAt: 2 }, null]],
  ['source', [DOCUMENT, null]],
  ['shift', [DOCUMENT]],
  [
    'ownScope',
    [
      { projectId: 'project', userId: 'user' },
      { projectId: 'project', teamId: 'team', userId: 'user' },
    ],
  ],
  ['task', [DOCUMENT]],
  ['lastTask', [DOCUMENT, null]],
  [
    'scope',
    [
      { projectId: 'project' },
      { projectId: 'project', teamId: 'team' },
      { projectId: 'project', userId: 'user' },
      { projectId: 'project', teamId: 'team', userId: 'user' },
    ],
  ],
]);

export function listQueryFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.query.js'))
      .map((fileName) => path.resolve(directory, fileName)),
  );
}

/** Throws for a parameter without samples, so that a new optional filter cannot go unchecked. */
function listParameterNames(buildQuery) {
  const names = new Set();
  function readParameter(target, name) {
    if (!SAMPLES_BY_PARAMETER.has(name)) {
      throw new Error(
        `Parameter "${name}" of ${buildQuery.name} has no samples in querySamples.js`,
      );
    }
    names.add(name);
    return SAMPLES_BY_PARAMETER.get(name)[0];
  }
  buildQuery(new Proxy({}, { get: readParameter }));
  return [...names];
}

export function listQueryVariants(buildQuery) {
  let combinations = [{}];
  for (const name of listParameterNames(buildQuery)) {
    combinations = combinations.flatMap((parameters) =>
      SAMPLES_BY_PARAMETER.get(name).map((value) => ({ ...parameters, [name]: value })),
    );
  }
  return combinations.map((parameters) => buildQuery(parameters));
}
