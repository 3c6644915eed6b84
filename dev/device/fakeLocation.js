// A GPS receiver that delivers a fix only when a phone would.

import { INITIAL_TASK_STATE, createFakeLocationTask } from './fakeLocationTask.js';
import { createListenerSet } from './listenerSet.js';
import { createPermissionStore } from './permissionStore.js';

const GRANTED_LEVELS = ['foreground', 'background'];

const INITIAL_STATE = {
  permission: {
    level: 'undetermined',
    isPrecise: true,
    areServicesEnabled: true,
    canAskAgain: true,
  },
  requestAnswer: 'background',
  position: { lat: 31.2304, lng: 121.4737, accuracyM: 8, isMocked: false },
  hasSignal: true,
  ...INITIAL_TASK_STATE,
  readCount: 0,
};

export function createFakeLocation({ backingStorage, platform, clock, appState }) {
  const { store, hydration } = createPermissionStore({
    name: 'location',
    backingStorage,
    initialState: INITIAL_STATE,
  });
  const watchers = createListenerSet();
  const task = createFakeLocationTask({ store, platform, appState });

  const getIsGranted = () => GRANTED_LEVELS.includes(store.getState().permission.level);

  function getCanLocate() {
    const { permission, hasSignal } = store.getState();
    return getIsGranted() && permission.areServicesEnabled && hasSignal;
  }

  async function getPermission() {
    await hydration;
    const { permission } = store.getState();
    return { ...permission, isPrecise: permission.isPrecise && getIsGranted() };
  }

  function setPermission(changes) {
    const permission = { ...store.getState().permission, ...changes };
    const canAskAgain = changes.canAskAgain ?? permission.level !== 'denied';
    store.setState({ permission: { ...permission, canAskAgain } });
    // Android ends the service with the permission.
    if (!getIsGranted()) store.setState({ service: null });
  }

  async function assertPermission() {
    const { level } = await getPermission();
    if (!getIsGranted()) {
      throw new Error(`Location permission is required, but its level is "${level}"`);
    }
  }

  function setPosition(changes) {
    store.setState(({ position }) => ({ position: { ...position, ...changes } }));
  }

  function readFix(recordedAt) {
    store.setState(({ readCount }) => ({ readCount: readCount + 1 }));
    return { ...store.getState().position, recordedAt };
  }

  return {
    hasServiceNotification: platform === 'android',
    getPermission,
    async requestForegroundPermission() {
      const { canAskAgain } = await getPermission();
      if (!getIsGranted() && canAskAgain) {
        const isDenied = store.getState().requestAnswer === 'denied';
        setPermission({ level: isDenied ? 'denied' : 'foreground' });
      }
      return getPermission();
    },
    async requestBackgroundPermission() {
      await assertPermission();
      if (store.getState().requestAnswer === 'background') {
        setPermission({ level: 'background' });
      }
      return getPermission();
    },
    async getCurrentFix() {
      await assertPermission();
      return getCanLocate() ? readFix(clock.now()) : null;
    },
    async watchFixes(listener) {
      await assertPermission();
      return watchers.subscribe(listener);
    },
    async startBackgroundUpdates(options) {
      await assertPermission();
      task.start(options);
    },
    slowBackgroundUpdates: async () => task.slow(),
    stopBackgroundUpdates: async () => task.stop(),
    defineBackgroundTask: task.define,

    store,
    setPermission,
    setPosition,
    /** Sets the highest level that the user grants: 'denied', 'foreground' or 'background'. */
    setRequestAnswer(requestAnswer) {
      store.setState({ requestAnswer });
    },
    setHasSignal(hasSignal) {
      store.setState({ hasSignal });
    },
    /** Ends background updates without notifying the app, as a battery saver does. */
    killBackgroundService: task.kill,
    /** Restores the task in a new process: with Android's service after a kill, not after a reboot. */
    restoreBackgroundTask: task.restore,
    getReadCount: () => store.getState().readCount,
    /** Moves the phone and resolves once the fix is handled, or deferred to the next batch. */
    async emitFix({ recordedAt = clock.now(), ...position } = {}) {
      setPosition(position);
      if (!getCanLocate()) {
        return;
      }
      if (appState.getIsActive() && watchers.getCount() > 0) {
        await watchers.emit(readFix(recordedAt));
      }
      if (task.isFixRequested(recordedAt)) {
        await task.receiveFix(readFix(recordedAt));
      }
    },
  };
}
