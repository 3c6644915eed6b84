import { getCountIntervalMs } from '../../../domain/lead/statusCounts.js';
import { MINUTE_MS } from '../../../domain/time.js';

test.each([
  [0, 1],
  [30_000, 1],
  [300_000, 10],
])('%i leads are counted every %i minutes', (leadCount, minuteCount) => {
  expect(getCountIntervalMs(leadCount)).toBe(minuteCount * MINUTE_MS);
});
