import { createRemoteEndDetector } from '../../../src/services/shift/remoteEndDetector.js';

test('reads the queue once while it rejects nothing', () => {
  const getQueueState = jest.fn(() => ({ items: [] }));
  const detector = createRemoteEndDetector({
    queue: { store: { getState: getQueueState }, getRejectionCount: () => 0 },
    session: { store: { getState: () => ({ profile: null }) } },
  });
  const shift = { id: 'shift', userId: 'user' };

  detector.hasEnded(shift);
  detector.hasEnded(shift);

  expect(getQueueState).toHaveBeenCalledTimes(1);
});
