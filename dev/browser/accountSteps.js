// Steps shared by the sign-in, team and profile scenes and the passkey browser test.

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

/** Gives `page` a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
