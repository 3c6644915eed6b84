// The Upload queue. Every write is rejected or stays offline, so the seed does not change.

import { clickButton, clickTab } from '../pageSteps.js';

async function addDuplicateLead() {
  const { database, leads, queue } = window.footfall.services;
  const { phone } = await database.fetchDocument('leads', 'chen-jing');
  const id = 'duplicate-lead';
  const notes = 'Wants a garden flat, budget about 4 million.';
  await leads.addLead({ id, name: 'Ms Chen', phone, intention: 'B', notes });
  await leads.addFollowUp({
    id: 'call',
    leadId: id,
    method: 'call',
    note: 'Free on Sunday',
    nextAt: null,
  });
  await queue.flush();
}

async function addWaitingItems() {
  const { leads, queue, tasks } = window.footfall.services;
  const point = { lat: 31.2304, lng: 121.4737 };
  const startedAt = Date.now() - 15_000_000;
  await leads.addLead({
    id: 'lead',
    name: '欧阳雪',
    phone: '13900005821',
    intention: 'A',
    notes: '',
  });
  await leads.setFieldStatus({ id: 'lead', fieldStatusAt: 0 }, 'contacted');
  await tasks.addMajorAccount('majorAccount', {
    companyName: 'Northgate Hospital',
    contact: 'Dr Qian',
    headcount: 1200,
    address: '',
    notes: '',
    point,
  });
  await queue.enqueue([
    {
      type: 'checkIn',
      documentId: 'checkIn',
      parentId: 'majorAccount',
      payload: { ...point, id: 'checkIn', taskTitle: 'Northgate Hospital', distanceM: 42 },
    },
    ...Array.from({ length: 1500 }, (_, index) => ({
      type: 'trackPoint',
      documentId: `shift_${index}`,
      parentId: 'shift',
      payload: {
        shift: { id: 'shift' },
        point: { ...point, recordedAt: startedAt + index * 10_000 },
      },
    })),
  ]);
}

export default [
  {
    name: 'rejected',
    login: 'prospector',
    async run({ page, capture, t, openLink }) {
      await page.evaluate(addDuplicateLead);
      await clickButton(page, t('banner.rejected', { count: 1 }));
      await page.getByRole('button', { name: t('queue:duplicate.merge') }).waitFor();
      await capture();
      await clickButton(page, 'Ms Chen');
      await capture('details');
      await clickButton(page, t('queue:discard.action'));
      await capture('discard');
      await clickButton(page, t('queue:discard.cancel'));
      await openLink('leads/duplicate-lead');
      await capture('lead detail');
    },
  },
  {
    name: 'waiting',
    login: 'newMember',
    async run({ page, capture, t, goOffline }) {
      await clickTab(page, t('tabs.Profile'));
      await clickButton(page, t('profile:uploadQueue'));
      await capture('empty');
      await goOffline();
      await page.evaluate(addWaitingItems);
      await capture();
    },
  },
  {
    name: 'banner with route',
    login: 'newMember',
    async run({ page, capture, goOffline }) {
      await goOffline();
      await page.evaluate(addWaitingItems);
      await capture();
    },
  },
  {
    name: 'storage failure',
    login: 'newMember',
    async run({ page, capture, t }) {
      await page.evaluate(async () => {
        const { queue } = window.footfall.services;
        await queue.flush();
        queue.store.setState({ failure: 'storage' });
      });
      await capture('banner');
      await clickButton(page, t('queue:storageFailure'));
      await capture();
    },
  },
  {
    name: 'no team',
    login: 'teamlessProspector',
    async run({ page, capture, t }) {
      const lead = {
        id: 'teamless-lead',
        name: 'Mr Fang',
        phone: '13900007310',
        intention: 'A',
        notes: '',
      };
      await page.evaluate((values) => window.footfall.services.leads.addLead(values), lead);
      await clickButton(page, t('banner.rejected', { count: 1 }));
      await capture();
    },
  },
];
