import { createStore } from 'zustand/vanilla';

import { createFakeStorage, createMemoryStorage } from '../../../dev/device/fakeStorage.js';
import { createCacheService } from '../../../src/services/cache/cache.service.js';

jest.useFakeTimers();

test('leaves no timer running after stop', async () => {
  const cache = createCacheService({
    storage: createFakeStorage(createMemoryStorage()),
    session: { store: createStore(() => ({ userId: 'user-1', profile: null })) },
  });
  await cache.queryClient.fetchQuery({
    queryKey: ['tasks'],
    queryFn: () => [],
    meta: { isPersisted: true },
  });

  cache.stop();

  expect(jest.getTimerCount()).toBe(0);
});
