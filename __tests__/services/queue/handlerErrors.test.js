import { createStaffedProject } from '../../support/fixtures.js';
import {
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { buildFixes, startEarlierShift } from '../../support/shift/routeBacklog.js';
import { readShiftDocuments } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';

let services;
let warn;

beforeEach(async () => {
  services = await startServices({ user: (await createStaffedProject()).prospector });
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

describe('a lead whose handler throws a TypeError', () => {
  beforeEach(async () => {
    services.device.network.setIsOnline(false);
    await addLead(services, { notes: 'Three bedrooms', sourcePoint: { lat: NaN, lng: NaN } });
    await addLead(services);
    await uploadQueue(services);
  });

  test('is rejected with its content', () => {
    expect(getQueueItems(services)[0]).toMatchObject({
      payload: { notes: 'Three bedrooms' },
      rejection: { reason: 'queue:uploadFailed' },
    });
  });

  test('is logged at each of three attempts', () => {
    expect(warn).toHaveBeenCalledTimes(3);
  });

  test('blocks no later item', () => {
    expect(getUploadStates(services)).toEqual(['rejected', 'uploaded']);
  });
});

test('an item uploads when its handler throws only once', async () => {
  jest.spyOn(services.database, 'commitBatch').mockRejectedValueOnce(new TypeError('Transient'));
  await addLead(services);

  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('only the point that causes the error is rejected', async () => {
  const shift = await startEarlierShift(services);
  const fixes = buildFixes(shift, 9);
  fixes[4].isMocked = undefined;

  await services.tracker.recordFixes(fixes);
  await uploadQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded', 'rejected']);
  expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(8);
});
