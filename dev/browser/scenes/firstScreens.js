// The first screen of each test login.

import { TEST_LOGINS } from '../../testLogins.js';

const DATA_DELAY_MS = 1500;

export default Object.entries(TEST_LOGINS).map(([name, { id }]) => ({
  name,
  login: id === null ? null : name,
  async run({ page, capture }) {
    await page.waitForTimeout(DATA_DELAY_MS);
    await capture();
  },
}));
