// Chromium logs every refused or failed request, including those that the app handles.
const NETWORK_MESSAGE_PREFIX = 'Failed to load resource';

/** Returns the text of the uncaught exceptions and `console.error` calls of `page`. */
export async function getConsoleErrors(page) {
  const exceptions = await page.pageErrors({ filter: 'all' });
  const messages = await page.consoleMessages({ filter: 'all' });
  return [
    ...exceptions.map((error) => error.stack || error.message),
    ...messages
      .filter((message) => message.type() === 'error')
      .map((message) => message.text())
      .filter((text) => !text.startsWith(NETWORK_MESSAGE_PREFIX)),
  ];
}
