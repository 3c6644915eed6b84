// Steps for any screen. Screens under the open one stay in the page.

import { locateSeedText } from './seedText.js';

/** Clicks the last button, or row, that has `name` as its label or as one of its texts. */
export function clickButton(page, name) {
  const locateButton = (text) =>
    page
      .getByRole('button')
      .filter({ has: page.getByText(text, { exact: true }) })
      .or(page.getByRole('button', { name: text, exact: true }));
  return locateSeedText(name, locateButton).last().click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page, text) {
  return locateSeedText(text, (value) => page.getByText(value))
    .filter({ visible: true })
    .first()
    .waitFor();
}

export async function scrollToText(page, text) {
  const element = locateSeedText(text, (value) => page.getByText(value, { exact: true }))
    .filter({ visible: true })
    .last();
  await element.evaluate((node) => node.scrollIntoView());
}
