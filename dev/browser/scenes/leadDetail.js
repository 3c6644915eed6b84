// Lead detail, its sheets, and Edit lead.

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function waitForTimeline({ page, t }) {
  return page
    .getByRole('listitem')
    .getByText(t('leads:origins.onsite'), { exact: true })
    .first()
    .waitFor();
}

export default [
  {
    name: 'owner',
    login: 'prospector',
    async run({ page, capture, t, openLink, goOffline }) {
      await openLink('footfall://leads/chen-jing');
      await waitForTimeline({ page, t });
      await capture();
      await goOffline();
      await pressButton(page, t('leads:addFollowUp'));
      await capture('empty follow-up');
      await page.getByRole('textbox').fill('Comparing the 118 m² and 132 m² layouts.');
      await pressButton(page, t('leads:followUp.inThreeDays'));
      await capture('follow-up');
      await pressButton(page, t('leads:followUp.save'));
      await page.getByText(t('leads:form.sourceTask')).scrollIntoViewIfNeeded();
      await capture('queued');
      await pressButton(page, t('leads:detail.more'));
      await capture('menu');
      await pressButton(page, t('leads:menu.edit'));
      await capture('edit');
    },
  },
  {
    name: 'delete',
    login: 'prospector',
    async run({ page, capture, t, openLink, goOffline }) {
      await openLink('footfall://leads/zhou-yan');
      await pressButton(page, t('leads:detail.more'));
      await goOffline();
      await pressButton(page, t('leads:menu.delete'));
      await capture();
      await pressButton(page, t('leads:menu.confirmDelete'));
      await page.getByRole('tab').first().waitFor();
      await openLink('footfall://leads/zhou-yan');
      await capture('done');
      await openLink('footfall://leads/ma-ke');
      await capture('lost offline');
    },
  },
  {
    name: 'manager',
    login: 'manager',
    async run({ page, capture, t, openLink, stallBackend, restoreBackend, failBackend }) {
      await stallBackend('wu-lei');
      await openLink('footfall://leads/wu-lei');
      await capture('loading');
      await restoreBackend();
      await waitForTimeline({ page, t });
      await capture();
      await failBackend('unknown-lead');
      await openLink('footfall://leads/unknown-lead');
      await page.getByRole('heading', { name: t('loadError.title') }).waitFor();
      await capture('error');
    },
  },
];
