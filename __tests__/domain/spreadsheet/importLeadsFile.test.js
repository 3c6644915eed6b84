import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { IMPORT_COLUMNS, parseImportRow } from '../../../domain/lead/importRow.js';
import { MAX_ROW_COUNT, parseRecords } from '../../../domain/spreadsheet/records.js';
import { parseCsvSheets, parseXlsxSheets } from '../../../domain/spreadsheet/sheets.js';

const NOW = Date.parse('2027-01-10T12:00:00+08:00');
const MARCH_5 = Date.parse('2026-03-05T00:00:00+08:00');
const PHONE = '13800000000';

function parseSheets(sheets) {
  const parseRecord = (cells) => parseImportRow(cells, { utcOffsetMinutes: 480, now: NOW });
  return parseRecords(sheets, { columns: IMPORT_COLUMNS, parseRecord });
}

function parseCsv(content) {
  return parseSheets(parseCsvSheets(Buffer.from(content), IMPORT_COLUMNS));
}

function parseCells(cells) {
  const row = { phone: PHONE, name: '刘茜', ...cells };
  return parseCsv(`${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`).rows[0];
}

test('reads Chinese headers under a title row', () => {
  const { rows } = parseCsv(`老客户名单\n客户姓名,手机号码,意向等级\n刘茜,${PHONE},A类`);

  expect(rows).toMatchObject([
    { label: 'Row 3', value: { name: '刘茜', phone: PHONE, intention: 'A' } },
  ]);
});

test('fills in the optional columns', () => {
  expect(parseCells({}).value).toMatchObject({
    ownerPhone: null,
    intention: 'B',
    stage: 'new',
    notes: '',
    createdAt: NOW,
  });
});

test('names a customer without a name by their phone', () => {
  expect(parseCells({ name: ' ' }).value.name).toBe('138 0000 0000');
});

test.each([
  '+86 138-0000-0000',
  "'13800000000",
  '="13800000000"',
  '13,800,000,000',
  '13800000000.0',
])('reads the phone %s', (phone) => {
  expect(parseCells({ phone }).value.phone).toBe(PHONE);
});

test.each([
  '2026/3/5',
  '2026年3月5日',
  '2026.03.05',
  '20260305',
  '2026-03-05 0:00',
  '2026-03-04T16:00:00Z',
])("reads %s as 5 March in the project's zone", (date) => {
  expect(parseCells({ date }).value.createdAt).toBe(MARCH_5);
});

test.each([
  [{ phone: '1.38E+10' }, 'phone "1.38E+10" has lost digits'],
  [{ phone: '' }, 'phone "" must be one mobile number'],
  [{ phone: '13800000000/13900000000' }, 'must be one mobile number'],
  [{ ownerPhone: 'Li Na' }, 'ownerPhone "Li Na" must be one mobile number'],
  [{ name: '名'.repeat(41) }, 'is too long: 41 characters'],
  [{ intention: 'D' }, 'intention "D" must be one of A, B, C'],
  [{ stage: '退房' }, 'stage "退房" must be one of new, contacted'],
  [{ date: '03/05/2026' }, 'must start with the year'],
  [{ date: '2026-02-30' }, 'is not a day and time of the calendar'],
  [{ date: '2027-01-11' }, 'is in the future'],
])('refuses the row %j', (cells, expectedCause) => {
  expect(parseCells(cells).problem).toContain(expectedCause);
});

test('lists the columns that it ignores', () => {
  expect(parseCsv(`name,phone,顾问\nLiu,${PHONE},Gao`).ignoredColumns).toEqual(['顾问']);
});

test('tells how to save a GBK file', () => {
  const gbkName = Buffer.from('c1f5dce7', 'hex');

  expect(() => parseCsv(Buffer.concat([Buffer.from(`phone,name\n${PHONE},`), gbkName]))).toThrow(
    'Save the file as .xlsx or "CSV UTF-8"',
  );
});

test('refuses a file past the row limit', () => {
  const rows = [['phone', 'name'], ...Array(MAX_ROW_COUNT + 1).fill([PHONE, ''])];

  expect(() => parseSheets([{ name: null, rows }])).toThrow('the limit is 50000');
});

test('reads every sheet that has a header', () => {
  const rows = [
    ['phone', 'name'],
    [PHONE, 'Liu'],
  ];

  const result = parseSheets([
    { name: 'East', rows },
    { name: 'West', rows },
  ]);

  expect(result.rows.map((row) => row.label)).toEqual([
    'Row 2 of sheet "East"',
    'Row 2 of sheet "West"',
  ]);
});

describe('an .xlsx workbook', () => {
  async function parseSample() {
    return parseSheets(await parseXlsxSheets(readFileSync('dev/samples/customers.xlsx')));
  }

  test('gives the 11 digits of a numeric phone cell', async () => {
    expect((await parseSample()).rows[0].value.phone).toBe('13800001001');
  });

  test("gives a date cell's day in the project's zone", async () => {
    expect((await parseSample()).rows[0].value.createdAt).toBe(MARCH_5);
  });

  test('lists a sheet without a header', async () => {
    expect((await parseSample()).ignoredSheets).toEqual(['填写须知']);
  });

  test('is refused when its content is something else', async () => {
    await expect(parseXlsxSheets(Buffer.from('phone,name'))).rejects.toThrow(
      'not an .xlsx workbook',
    );
  });
});
