import { AppError } from '../../../domain/appError.js';
import { getUploadState, listUploadableItems } from '../../../domain/queue/uploadOrder.js';
import { createUniqueId, createUniquePhone } from '../fixtures.js';
import { waitUntil } from '../waitUntil.js';

/** Saves a lead as the Add lead form does, and returns its ID. */
export async function addLead(services, overrides = {}) {
  const values = {
    id: createUniqueId(),
    name: 'Zhou Yan',
    phone: createUniquePhone(),
    intention: 'A',
    notes: '',
    sourceTask: null,
    sourcePoint: null,
    ...overrides,
  };
  await services.leads.addLead(values);
  return values.id;
}

/** Saves a follow-up as its form does. `values` must include `leadId`. */
export function addFollowUp(services, values) {
  const defaults = { id: createUniqueId(), method: 'call', note: 'Called', nextAt: null };
  return services.leads.addFollowUp({ ...defaults, ...values });
}

export function getQueueItems(services) {
  return services.queue.store.getState().items;
}

export function getUploadStates(services) {
  return getQueueItems(services).map(getUploadState);
}

/** Waits until each item is uploaded, rejected, or held by a rejected one. */
export function waitForEmptyQueue(services, options) {
  return waitUntil(() => listUploadableItems(getQueueItems(services)).length === 0, options);
}

/** Takes the phone online and waits for the result of each upload. */
export function uploadQueue(services) {
  services.device.network.setIsOnline(true);
  return waitForEmptyQueue(services);
}

/** Makes every commit fail as it does without a route to the server. Returns the spy. */
export function failCommits(services) {
  const error = new AppError('common:unreachable', 'ECONNRESET');
  return jest.spyOn(services.database, 'commitBatch').mockRejectedValue(error);
}
