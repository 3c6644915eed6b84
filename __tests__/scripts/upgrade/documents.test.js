import path from 'node:path';

import { difference, uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { readDocuments } from '../../../functions/src/database.js';
import { runMigration } from '../../../scripts/migration/runMigration.js';
import { MIGRATION_STEPS } from '../../../scripts/migration/steps.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { listFixtureDocuments } from '../../support/upgrade/readFixtures.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

// Fields that a step replaces or removes on purpose, as 'collection.field'. That step's own test
// checks their new values.
const REWRITTEN_FIELDS = ['leads.searchTokens', 'rankingActivities.subjectIds'];
// Collections whose documents a step replaces under other IDs. They have their own tests too.
const REWRITTEN_COLLECTIONS = ['rankings'];

isolateDatabasePerTest();

function listPreservedDocuments(fixtures, collection) {
  const rewrittenNames = REWRITTEN_FIELDS.filter((field) => field.startsWith(`${collection}.`)).map(
    (field) => field.slice(collection.length + 1),
  );
  return listFixtureDocuments(fixtures, collection).map((document) =>
    omit(document, rewrittenNames),
  );
}

function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

test('the migration preserves every field of every 1.1.1 document', async () => {
  const fixtures = await upgradeProject();
  const collections = uniq(Object.keys(fixtures.documentsByPath).map((key) => path.dirname(key)));

  for (const collection of difference(collections, REWRITTEN_COLLECTIONS)) {
    expect({ [collection]: indexById(await readDocuments({ collection })) }).toMatchObject({
      [collection]: indexById(listPreservedDocuments(fixtures, collection)),
    });
  }
});

test('the migration gives every lead the write stamp by which a phone receives it', async () => {
  await upgradeProject();

  const leads = await readDocuments({ collection: 'leads' });

  expect(uniq(leads.map((lead) => typeof lead.writtenAt))).toEqual(['number']);
});

test('a second migration changes nothing', async () => {
  await upgradeProject();

  expect(await runMigration(MIGRATION_STEPS)).toEqual({ changedCount: 0 });
});
