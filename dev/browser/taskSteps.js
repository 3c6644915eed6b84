// Steps that the task and check-in scenarios share.

import { clickButton } from './pageSteps.js';
import { locateSeedText } from './seedText.js';

/** Each of `positions` is `[x, y]` as fractions of the map's size. */
export async function pressMap(page, mapLabel, positions) {
  const map = page.getByLabel(mapLabel, { exact: true });
  const { width, height } = await map.boundingBox();
  for (const [x, y] of positions) await map.click({ position: { x: x * width, y: y * height } });
}

/** Drags the marker with `label` by `x` and `y` pixels. */
export async function dragMarker(page, label, { x, y }) {
  const box = await page.getByLabel(label, { exact: true }).boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x + x, center.y + y, { steps: 4 });
  await page.mouse.up();
}

/** Opens a task from the task list, which has no other rows that mention its `title`. */
export async function openTask({ page, t }, title, group = 'today') {
  await openTaskList({ page, t });
  await clickButton(page, t(`task:list.groups.${group}`));
  await locateSeedText(title, (name) => page.getByRole('button', { name }))
    .last()
    .click();
}

export function openTaskList({ page, t }) {
  return clickButton(page, new RegExp(`${t('task:today.allTasks')}|${t('task:today.otherDays')}`));
}
