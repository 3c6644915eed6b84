import { isUploadedLate } from '../../../domain/clock/lateUpload.js';
import { readDocuments } from '../../../functions/src/database.js';
import { upgradeProject } from '../../support/upgrade/upgradeSteps.js';

beforeAll(() => upgradeProject());

test.each(['leads', 'followUps', 'shifts'])(
  '%s of 1.1.1 have no upload time and are never late',
  async (collection) => {
    const records = await readDocuments({ collection });

    expect(new Set(records.map(({ uploadedAt }) => uploadedAt))).toEqual(new Set([null]));
    expect(records.filter(isUploadedLate)).toEqual([]);
  },
);
