// Counts and map layers load without a skeleton.
const DATA_DELAY_MS = 1500;

// Runs in the page. A paged list ends in a skeleton, and so can a screen under the open one.
function isViewportLoaded() {
  return [...document.querySelectorAll('[role=progressbar][aria-busy=true]')].every(
    (skeleton) =>
      skeleton.closest('[aria-hidden=true]') !== null ||
      !skeleton.checkVisibility() ||
      skeleton.getBoundingClientRect().top > window.innerHeight,
  );
}

/** Resolves when no skeleton is in view and the screen's other data has had time to load. */
export async function waitForData(page) {
  await page.waitForFunction(isViewportLoaded);
  await page.waitForTimeout(DATA_DELAY_MS);
}
