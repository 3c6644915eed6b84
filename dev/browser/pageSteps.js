// Steps for any screen. Screens under the open one stay in the page.

/** Clicks the last button, or row, that has `name` as its label or as one of its texts. */
export function clickButton(page, name) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .or(page.getByRole('button', { name, exact: true }))
    .last()
    .click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function scrollToText(page, text) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView());
}
