import { createUser } from '../support/fixtures.js';
import { isolateDatabasePerTest } from '../support/isolateDatabasePerTest.js';
import { startServices } from '../support/startServices.js';

isolateDatabasePerTest();

test('the rules apply in an isolated database', async () => {
  const { database } = await startServices({ user: await createUser() });
  const otherUser = await createUser();

  const read = database.fetchDocument('users', otherUser.id);

  await expect(read).rejects.toMatchObject({ code: 'permission-denied' });
});
