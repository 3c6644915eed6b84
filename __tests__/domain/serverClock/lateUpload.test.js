import { isUploadedLate } from '../../../domain/clock/lateUpload.js';
import {
  buildFollowUpMessage,
  buildLeadMessage,
  getPushedContent,
} from '../../../domain/erp/erpMessage.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { buildLeadColumns } from '../../../src/services/csvExport/columns.js';
import { LEAD } from '../support/leads.js';

const PROJECT = { erpProjectCode: 'LAKEVIEW' };
const CREATED_AT = Date.parse('2027-01-09T02:00:00Z');
const LATE_TIMES = { createdAt: CREATED_AT, uploadedAt: CREATED_AT + HOUR_MS };
const EXPECTED_ERP_FIELDS = {
  createdAt: new Date(CREATED_AT),
  uploadedAt: new Date(CREATED_AT + HOUR_MS),
  isUploadedLate: true,
};

test.each([
  ['15 minutes', CREATED_AT + 15 * MINUTE_MS, false],
  ['over 15 minutes', CREATED_AT + 15 * MINUTE_MS + 1, true],
  ['a null time', null, false],
  ['no time, as in the cache of 1.1.1', undefined, false],
])('an upload after %s', (description, uploadedAt, expected) => {
  expect(isUploadedLate({ createdAt: CREATED_AT, uploadedAt })).toBe(expected);
});

test('the ERP receives both times of a lead', () => {
  const { data } = buildLeadMessage({
    project: PROJECT,
    lead: { ...LEAD, ...LATE_TIMES },
    version: 1,
  });

  expect(data).toMatchObject(EXPECTED_ERP_FIELDS);
});

test('the ERP receives both times of a follow-up', () => {
  const { data } = buildFollowUpMessage({ project: PROJECT, lead: LEAD, followUp: LATE_TIMES });

  expect(data).toMatchObject(EXPECTED_ERP_FIELDS);
});

test('the migration of uploadedAt starts no new version of a lead', () => {
  const { uploadedAt, ...storedLead } = LEAD;

  expect(getPushedContent({ ...storedLead, uploadedAt })).toStrictEqual(
    getPushedContent(storedLead),
  );
});

test('an exported lead has its upload time', () => {
  const columns = buildLeadColumns({ t: (key) => key, utcOffsetMinutes: 480 });

  const column = columns.find(({ header }) => header === 'csvExport:columns.uploadedAt');

  expect(column.readCell(LATE_TIMES)).toBe('2027-01-09 11:00');
});
