// Follow-ups due, news, and the sheets that follow a call.

export default [
  {
    name: 'due',
    login: 'prospector',
    async run({ page, capture, t }) {
      const callButton = page.getByRole('button', {
        name: t('reminders:due.call', { name: 'Zhao Min' }),
      });
      await callButton.waitFor();
      const heading = page.getByRole('heading', { name: t('reminders:due.title') });
      await heading.evaluate((element) => element.scrollIntoView());
      await capture('home');
      await heading.locator('..').getByRole('button').click();
      await capture('list');
      await callButton.last().click();
      await page.evaluate(() => {
        window.footfall.device.appState.setIsActive(false);
        window.footfall.device.appState.setIsActive(true);
      });
      await capture('after call');
      await page.getByRole('button', { name: t('actions.cancel') }).click();
      await page.evaluate(() => {
        window.footfall.device.linking.openDialer = () => Promise.reject(new Error('No dialer'));
      });
      await callButton.last().click();
      await capture('no dialer');
    },
  },
  {
    name: 'empty',
    login: 'newMember',
    async run({ page, capture, t }) {
      await page.getByText(t('reminders:due.emptyMessage')).scrollIntoViewIfNeeded();
      await capture();
    },
  },
];
