import {
  findCompanyTask,
  majorAccountSchema,
  parseHeadcount,
} from '../../../domain/task/majorAccount.js';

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
  ['companyRequired', 'a blank company name', { companyName: '  ' }],
  ['headcountInvalid', 'a range as headcount', { headcount: '200-300' }],
  ['headcountOutOfRange', 'a headcount of 0', { headcount: '0' }],
  ['headcountOutOfRange', 'a headcount over a million', { headcount: '101万' }],
  ['pinRequired', 'a missing pin', { point: null }],
  ['addressTooLong', 'an address of 201 letters', { address: 'a'.repeat(201) }],
  ['notesTooLong', 'notes of 2,001 letters', { notes: 'a'.repeat(2001) }],
])('reports %s for %s', (expected, description, overrides) => {
  const { error } = majorAccountSchema.safeParse({ ...VALUES, ...overrides });

  expect(error.issues.map((issue) => issue.message)).toEqual([`task:validation.${expected}`]);
});

test.each([
  ['Haitong Software', ' haitong  software Co., Ltd.', true],
  ['海通软件（上海）有限公司', '海通软件(上海)', true],
  ['Haitong Software', 'Haitong', false],
  ['Tesco', 'Tes', false],
  ['公司', '', false],
])('whether the major account "%s" is the company "%s" is %s', (title, companyName, expected) => {
  expect(findCompanyTask([{ title }], companyName) !== null).toBe(expected);
});
