// The brochure list and the PDF viewer. The upload is stalled, so the seed does not change.

const TITLE = 'Floor plans and prices';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function addFile({ page, t }, file) {
  await page.evaluate(({ name, text }) => {
    window.footfall.device.pickers.setNextFile({ name, bytes: new TextEncoder().encode(text) });
  }, file);
  await pressButton(page, t('brochures:upload.add'));
}

export default [
  {
    name: 'viewer',
    login: 'prospector',
    async run({
      page,
      capture,
      t,
      goOffline,
      goOnline,
      failBackend,
      stallBackend,
      restoreBackend,
    }) {
      await page.getByText(TITLE).waitFor();
      await goOffline();
      await pressButton(page, TITLE);
      await capture('offline');
      await goOnline();
      await failBackend('chunks');
      await pressButton(page, t('ui:retry'));
      await page.getByRole('button', { name: t('ui:retry') }).waitFor();
      await capture('error');
      await restoreBackend();
      await stallBackend('chunks');
      await pressButton(page, t('ui:retry'));
      await capture('downloading');
      await restoreBackend();
      await page.getByTestId('pdf-view').waitFor();
      await capture();
      await pressButton(page, t('ui:close'));
      await page.getByText(TITLE).first().scrollIntoViewIfNeeded();
      await capture('home');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, stallBackend }) {
      await pressButton(page, t('brochures:manage'));
      await pressButton(page, t('brochures:remove.action', { title: TITLE }));
      await capture('remove');
      await pressButton(page, t('ui:cancel'));
      await addFile({ page, t }, { name: 'January prices.pdf', text: 'Unit,Price' });
      await capture('refused');
      await stallBackend(':commit');
      await addFile({ page, t }, { name: 'January prices.pdf', text: '%PDF-1.7' });
      await capture('uploading');
    },
  },
];
