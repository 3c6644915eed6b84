// A sheet is measured for a few frames before it starts to slide.
const STABLE_FRAME_COUNT = 10;

// Runs in the page on each animation frame, with the same `progress` object.
function isLayoutStable(progress) {
  const sheets = [...document.querySelectorAll('[data-testid=sheet-background]')].filter((sheet) =>
    sheet.checkVisibility(),
  );
  const sheetTops = sheets.map((sheet) => sheet.getBoundingClientRect().top);
  const layout = [document.querySelectorAll('*').length, ...sheetTops].join();
  const isPending =
    layout !== progress.layout ||
    sheetTops.some((top) => top >= window.innerHeight) ||
    [...document.images].some((image) => !image.complete);

  progress.layout = layout;
  progress.frameCount = isPending ? 0 : progress.frameCount + 1;
  return progress.frameCount >= progress.requiredFrameCount;
}

/** Resolves when every sheet is at rest, images have loaded, and no element is added or removed. */
export async function waitForStableLayout(page) {
  await page.waitForFunction(isLayoutStable, {
    layout: null,
    frameCount: 0,
    requiredFrameCount: STABLE_FRAME_COUNT,
  });
}
