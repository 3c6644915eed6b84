// The migrate command with a sample step, as a process that a test can kill. With KILL_AT_ID set,
// it sends itself SIGKILL on reaching that document.

import { createMigrateCommand } from '../../../scripts/commands/migrate.js';

const sampleStep = {
  name: 'add-size',
  collection: 'samples',
  pageSize: 2,
  listWrites({ id, size }) {
    if (id === process.env.KILL_AT_ID) process.kill(process.pid, 'SIGKILL');
    return size ? [] : [{ type: 'update', path: `samples/${id}`, fields: { size: 1 } }];
  },
};

await createMigrateCommand([sampleStep]).parseAsync();
