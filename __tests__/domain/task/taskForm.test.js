import {
  createTaskFormSchema,
  getDuplicateTaskValues,
  getNewTaskValues,
  getTaskValues,
  toTaskFields,
} from '../../../domain/task/taskForm.js';

const POINT = { lat: 31.23, lng: 121.47 };
const TRIANGLE = [POINT, { lat: 31.23, lng: 121.48 }, { lat: 31.24, lng: 121.48 }];
const CIRCLE = { shape: 'circle', vertices: [], point: POINT, radiusM: 200 };
const POLYGON = { shape: 'polygon', vertices: TRIANGLE, point: null, radiusM: 200 };
const MEMBERS = [
  { id: 'li-na', displayName: 'Li Na' },
  { id: 'zhang-wei', displayName: 'Zhang Wei' },
];

function parseBeijingTime(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}:00+08:00`);
}

const VALUES = {
  title: 'Booth',
  scenario: 'mall',
  instructions: 'Meet at the north gate',
  dayOffsets: [0],
  mode: 'route',
  leadTarget: 5,
  location: CIRCLE,
  startAt: parseBeijingTime('09T09:00'),
  endAt: parseBeijingTime('09T14:00'),
  assigneeIds: ['li-na'],
};
const schema = createTaskFormSchema({ members: MEMBERS, minEndAt: parseBeijingTime('09T08:00') });

test.each([
  ['a blank title', 'titleRequired', { title: ' \u3000' }],
  ['a title of 82 UTF-16 code units', 'nameTooLong', { title: '🏠'.repeat(41) }],
  ['no point', 'pointRequired', { location: { ...CIRCLE, point: null } }],
  ['a check-in task with a polygon', 'pointRequired', { mode: 'checkin', location: POLYGON }],
  ['no polygon', 'tooFewVertices', { location: { ...POLYGON, vertices: [] } }],
  ['an end at the start', 'endBeforeStart', { endAt: VALUES.startAt }],
  ['a window in the past', 'endInPast', { startAt: 1, endAt: 2 }],
  ['no day', 'dayRequired', { dayOffsets: [] }],
  ['32 days', 'tooManyDays', { dayOffsets: [...Array(32).keys()] }],
  ['a first day that has passed', 'endInPast', { dayOffsets: [1, -1] }],
  ['instructions of 501 characters', 'instructionsTooLong', { instructions: 'a'.repeat(501) }],
  ['no assignee', 'assigneeRequired', { assigneeIds: [] }],
  ['only a former member', 'assigneeRequired', { assigneeIds: ['former'] }],
])('refuses %s with %s', (description, expected, overrides) => {
  const { error } = schema.safeParse({ ...VALUES, ...overrides });

  expect(error.issues.map((issue) => issue.message)).toEqual([`task:validation.${expected}`]);
});

test.each([CIRCLE, POLYGON])('a saved $shape task opens with the same values', (location) => {
  const values = { ...VALUES, location };

  expect(getTaskValues(toTaskFields(values, MEMBERS))).toEqual(values);
});

test('saves only the selected shape', () => {
  const fields = toTaskFields({ ...VALUES, location: { ...POLYGON, point: POINT } }, MEMBERS);

  expect(fields).toMatchObject({ pointLat: null, pointLng: null });
});

test('drops an assignee who has left the team', () => {
  const fields = toTaskFields({ ...VALUES, assigneeIds: ['former', 'zhang-wei'] }, MEMBERS);

  expect(fields).toMatchObject({ assigneeIds: ['zhang-wei'], assigneeNames: ['Zhang Wei'] });
});

test.each([
  ['09T07:30', '09T09:00', '09T18:00'],
  ['09T13:20', '09T13:15', '09T18:00'],
  ['09T17:30', '10T09:00', '10T18:00'],
])('a task created at %s defaults to %s–%s', (now, start, end) => {
  const values = getNewTaskValues({ now: parseBeijingTime(now), utcOffsetMinutes: 480 });

  expect(values).toMatchObject({ startAt: parseBeijingTime(start), endAt: parseBeijingTime(end) });
});

test.each([
  ['08T12:00', '10T09:00'],
  ['09T12:00', '10T09:00'],
  ['15T10:00', '15T09:00'],
  ['15T15:00', '16T09:00'],
])('a task of 9 January, 09:00–14:00, duplicated at %s starts at %s', (now, expected) => {
  const values = getDuplicateTaskValues(toTaskFields(VALUES, MEMBERS), parseBeijingTime(now));

  expect(values.startAt).toBe(parseBeijingTime(expected));
});
