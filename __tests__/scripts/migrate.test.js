import { execFile } from 'node:child_process';

import { getDatabase, readDocument, readDocuments } from '../../functions/src/database.js';
import { countUnmigrated } from '../../scripts/migration/countUnmigrated.js';
import { runMigration } from '../../scripts/migration/runMigration.js';
import { saveDocument } from '../support/fixtures.js';
import { isolateDatabasePerTest } from '../support/isolateDatabasePerTest.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

const SAMPLE_IDS = ['a', 'b', 'c', 'd', 'e'];

isolateDatabasePerTest();

beforeEach(() => Promise.all(SAMPLE_IDS.map((id) => saveDocument('samples', { id, count: 1 }))));

function buildStep(name, listWrites) {
  return { name, collection: 'samples', pageSize: 2, listWrites };
}

/** Returns a step that adds `fieldName`, with the value of `getValue`, where it is missing. */
function buildFieldStep(fieldName, getValue) {
  return buildStep(`add-${fieldName}`, async (sample, reader) => {
    if (fieldName in sample) return [];
    const fields = { [fieldName]: await getValue(sample, reader) };
    return [{ type: 'update', path: `samples/${sample.id}`, fields }];
  });
}

const doubleStep = buildFieldStep('double', (sample) => sample.count * 2);
const quadrupleStep = buildFieldStep('quadruple', (sample) => sample.double * 2);
const failingStep = buildStep('fail', ({ id }) => {
  if (id === 'c') throw new Error('count is invalid');
  return [];
});

async function readValues(fieldName) {
  return (await readDocuments({ collection: 'samples' })).map((sample) => sample[fieldName]);
}

/** Returns `step` with `interfere` run once, between its first reads for sample "a" and its write. */
function addConcurrentWrite(step, interfere) {
  let hasInterfered = false;
  return buildStep(step.name, async (sample, reader) => {
    const writes = await step.listWrites(sample, reader);
    if (sample.id === 'a' && !hasInterfered) {
      hasInterfered = true;
      await interfere();
    }
    return writes;
  });
}

function runSampleMigration({ commandArguments = [], env = {} } = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['__tests__/support/upgrade/runSampleMigration.js', ...commandArguments],
      { env: { ...process.env, ...env } },
      (error, stdout) => resolve({ signal: error?.signal, lines: stdout.trim().split('\n') }),
    );
  });
}

describe('steps', () => {
  test('run in order over every page', async () => {
    await runMigration([doubleStep, quadrupleStep]);

    expect(await readValues('quadruple')).toEqual([4, 4, 4, 4, 4]);
  });

  test('can read other documents and write to other collections', async () => {
    await saveDocument('settings', { id: 'main', startAt: 5000 });
    const moveStep = buildStep('move', async ({ id }, reader) => [
      { type: 'set', path: `copies/${id}`, fields: await reader.readDocument('settings/main') },
      { type: 'delete', path: `samples/${id}` },
    ]);

    await runMigration([moveStep]);

    const { docs } = await getDatabase().collection('copies').get();
    expect(docs.map((copy) => copy.get('startAt').toMillis())).toEqual(Array(5).fill(5000));
    expect(await readValues('id')).toEqual([]);
  });

  test('must have unique names', async () => {
    await expect(runMigration([doubleStep, doubleStep])).rejects.toThrow('add-double twice');
  });

  test('that fail are named with the document', async () => {
    await expect(runMigration([failingStep])).rejects.toThrow(
      'Step fail failed on samples/c: count is invalid',
    );
  });
});

describe('after a completed run', () => {
  beforeEach(() => runMigration([doubleStep]));

  test('another run changes nothing', async () => {
    expect(await runMigration([doubleStep])).toEqual({ changedCount: 0 });
  });

  test('an additional step is applied', async () => {
    await runMigration([doubleStep, quadrupleStep]);

    expect(await readValues('quadruple')).toEqual([4, 4, 4, 4, 4]);
  });

  test('a document that was since written in the old format is migrated', async () => {
    await saveDocument('samples', { id: 'a', count: 3 });

    await runMigration([doubleStep]);

    expect(await readValues('double')).toEqual([6, 2, 2, 2, 2]);
  });
});

test('a resumed run skips the completed steps and applies an inserted one', async () => {
  await expect(runMigration([doubleStep, failingStep])).rejects.toThrow('count is invalid');
  const stepNames = new Set();

  await runMigration([quadrupleStep, doubleStep], {
    onProgress: ({ stepName }) => stepNames.add(stepName),
  });

  expect([...stepNames]).toEqual(['add-quadruple']);
});

describe('a concurrent write', () => {
  test('to the document is used', async () => {
    const changeCount = () => saveDocument('samples', { id: 'a', count: 10 });

    await runMigration([addConcurrentWrite(doubleStep, changeCount)]);

    expect(await readDocument('samples/a')).toEqual({ id: 'a', count: 10, double: 20 });
  });

  test('to another document that the step reads is used', async () => {
    const saveLabel = (label) => saveDocument('settings', { id: 'main', label });
    await saveLabel('old');
    const labelStep = buildFieldStep('label', async (sample, reader) => {
      const [settings] = await reader.readDocuments({ collection: 'settings' });
      return settings.label;
    });

    await runMigration([addConcurrentWrite(labelStep, () => saveLabel('new'))]);

    expect(await readDocument('samples/a')).toMatchObject({ label: 'new' });
  });

  test('that deletes the document is kept', async () => {
    const deleteSample = () => getDatabase().doc('samples/a').delete();

    await runMigration([addConcurrentWrite(doubleStep, deleteSample)]);

    expect(await readValues('id')).toEqual(['b', 'c', 'd', 'e']);
  });
});

describe('a dry run', () => {
  test('counts a document once, however many steps change it', async () => {
    expect(await countUnmigrated([doubleStep, quadrupleStep])).toBe(5);
  });

  test('counts a document that only a later step changes', async () => {
    await runMigration([doubleStep]);
    await saveDocument('samples', { id: 'a', count: 1, double: 2, quadruple: 4 });

    expect(await countUnmigrated([doubleStep, quadrupleStep])).toBe(4);
  });

  test('gives no step a document that an earlier step must convert', async () => {
    await expect(countUnmigrated([doubleStep, failingStep])).resolves.toBe(5);
  });
});

describe('the command', () => {
  test('with --dry-run prints its progress and writes nothing', async () => {
    const { lines } = await runSampleMigration({ commandArguments: ['--dry-run'] });

    expect(lines).toEqual([
      'samples: 2 of 5 read, 2 to migrate',
      'samples: 4 of 5 read, 4 to migrate',
      'samples: 5 of 5 read, 5 to migrate',
      'Documents to migrate: 5. Nothing was written.',
    ]);
    expect(await readValues('size')).toEqual(Array(5).fill(undefined));
    expect(await readDocument('migrations/checkpoints')).toBeNull();
  });

  test('continues after a kill from the last completed page', async () => {
    const { signal } = await runSampleMigration({ env: { KILL_AT_ID: 'c' } });

    const { lines } = await runSampleMigration();

    expect(signal).toBe('SIGKILL');
    expect(lines[0]).toBe('add-size: 4 of 5 read, 4 changed');
    expect(await readValues('size')).toEqual([1, 1, 1, 1, 1]);
  });

  test("runs the release's steps as an operator command", async () => {
    expect(await runAdminCommand(['migrate'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('steps are complete.'),
    });
  });
});
