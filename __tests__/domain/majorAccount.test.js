import { majorAccountSchema, parseHeadcount } from '../../domain/majorAccount.js';

const VALUES = {
  companyName: 'Haitong Software',
  contact: '',
  headcount: '640',
  address: '',
  point: { lat: 31.23, lng: 121.47 },
  notes: '',
};

test.each([
  [' 640 ', 640],
  ['1,200', 1200],
  ['1 200', 1200],
  ['１，２００', 1200],
  ['500+', 500],
  ['About 500 people', 500],
  ['约500人', 500],
  ['300多人', 300],
  ['800人左右', 800],
  ['1.1K', 1100],
  ['2千', 2000],
  ['1.2万', 12_000],
])('reads the headcount "%s" as %d', (text, expected) => {
  expect(parseHeadcount(text)).toBe(expected);
});

test.each(['', 'many', '200-300', '200~300', '-5', '1.5', '1.200', '1,20', '1e3'])(
  'does not guess the headcount "%s"',
  (text) => {
    expect(parseHeadcount(text)).toBeNull();
  },
);

test.each([
  ['companyRequired', { companyName: '  ' }],
  ['headcountInvalid', { headcount: '200-300' }],
  ['headcountOutOfRange', { headcount: '0' }],
  ['headcountOutOfRange', { headcount: '101万' }],
  ['pinRequired', { point: null }],
  ['addressTooLong', { address: 'a'.repeat(201) }],
  ['notesTooLong', { notes: 'a'.repeat(2001) }],
])('reports %s', (expected, overrides) => {
  const { error } = majorAccountSchema.safeParse({ ...VALUES, ...overrides });

  expect(error.issues.map((issue) => issue.message)).toEqual([`tasks:validation.${expected}`]);
});
