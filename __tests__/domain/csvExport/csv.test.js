import * as fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsvRows } from '../../../domain/csvExport/csv.js';

function roundTripRow(row) {
  return Papa.parse(formatCsvRows([row]), { delimiter: ',', newline: '\r\n' }).data[0];
}

test.each([
  '=1+1',
  '+1+1',
  '-1+1',
  '@SUM(A1)',
  '=1+1\nsecond line',
  '  =1+1',
  '\t=1+1',
  '\r\n=1+1',
  '\u3000=1+1',
  '\u200b=1+1',
  '＝1+1',
])('turns the formula %j into text', (text) => {
  expect(roundTripRow([text])).toEqual([`'${text}`]);
});

test.each(['007', '310101199001011234'])('keeps every digit of %j', (text) => {
  expect(roundTripRow([text])).toEqual([`'${text}`]);
});

test.each(['陈静', 'Budget = 3M', '138 0000 0000', 'Said "maybe", then\nleft'])(
  'leaves %j unchanged',
  (text) => {
    expect(roundTripRow([text])).toEqual([text]);
  },
);

test('writes a number bare and null as an empty cell', () => {
  expect(formatCsvRows([['Li Na', null, 14]])).toBe('"Li Na",,14\r\n');
});

test('writes no line for no rows', () => {
  expect(formatCsvRows([])).toBe('');
});

test('no text can leave its cell', () => {
  const unit = fc.constantFrom('"', ',', ';', '\r', '\n', '=', ' ', 'a', '陈');

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(roundTripRow([text, 'next'])).toEqual([expect.stringContaining(text), 'next']);
    }),
    { seed: 7 },
  );
});
