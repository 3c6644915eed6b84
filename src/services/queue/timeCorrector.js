/**
 * Returns a function that gives the real times to the items that were saved on a wrong clock. It
 * searches the queue once per revision of the clock, and needs no network.
 */
export function createTimeCorrector({ clock, session }) {
  let lastRun = { userItems: null, revision: null, completion: null };

  return async function correctTimes(userItems) {
    const { project } = session.store.getState();
    if (project === null) return;
    const now = clock.now();
    const { revision, corrections } = clock.store.getState();
    if (lastRun.userItems !== userItems || lastRun.revision !== revision) {
      const completion = userItems.correctTimes({
        corrections,
        serverNow: clock.getIsVerified() ? now : Infinity,
        utcOffsetMinutes: project.utcOffsetMinutes,
      });
      lastRun = { userItems, revision, completion };
    }
    await lastRun.completion;
  };
}
