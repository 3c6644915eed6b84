import { createMemberWatcher } from '../../../src/services/alert/memberWatcher.js';

const ERROR = new Error('permission-denied');
const [FAILING_WATCH, OTHER_WATCH] = ['failing', 'other'].map((userId) => ({
  scope: { projectId: 'project', teamId: 'team', userId },
  sinceAt: 0,
}));

let watcher, onChange, otherCallbacks;

beforeEach(() => {
  const listenToQuery = jest.fn(() => () => {});
  onChange = jest.fn();
  watcher = createMemberWatcher({ listeners: { listenToQuery }, onChange });
  watcher.watchMembers([FAILING_WATCH, OTHER_WATCH]);
  const callbacks = listenToQuery.mock.calls.map((call) => call[1]);
  callbacks[0].onError(ERROR);
  otherCallbacks = callbacks[1];
});

test("another member's points do not hide a failure", () => {
  otherCallbacks.onData([]);

  expect(onChange).toHaveBeenLastCalledWith({ syncedUserIds: ['other'], error: ERROR });
});

test('a failure ends when its member is no longer watched', () => {
  watcher.watchMembers([OTHER_WATCH]);

  expect(onChange).toHaveBeenLastCalledWith({ syncedUserIds: [], error: null });
});
