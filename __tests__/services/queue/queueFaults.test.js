import { QUEUE_OPERATIONS } from '../../../bench/soak/operationMix.js';
import { createFixtures, runFaultSequence } from '../../../bench/soak/runFaultSequence.js';
import { runSyncSequence } from '../../../bench/soak/runSyncSequence.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';

jest.setTimeout(10 * MINUTE_MS);

isolateDatabasePerTest();

beforeEach(() => {
  // The app logs a warning for each injected failure of a background write.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('under random faults, every saved item uploads once and in order or stays rejected', async () => {
  const { violations } = await runFaultSequence({
    fixtures: await createFixtures(),
    seed: 1,
    operations: QUEUE_OPERATIONS,
    operationCount: 1000,
  });

  expect(violations).toEqual([]);
});

test("under random faults, each phone's own leads equal the server's", async () => {
  const { violations } = await runSyncSequence({ seed: 1, roundCount: 3 });

  expect(violations).toEqual([]);
});
