import { parseProjectFile } from '../../../domain/project/projectFile.js';
import { buildProjectFile } from '../../support/auth/accountFixtures.js';

test('defaults to China Standard Time and GCJ-02 maps', () => {
  const { project } = parseProjectFile(buildProjectFile());

  expect(project).toMatchObject({ utcOffsetMinutes: 480, mapDatum: 'gcj02' });
});

test('identifies the same project in any case', () => {
  expect(parseProjectFile(buildProjectFile({ id: 'LakeView' })).project.id).toBe('lakeview');
});

test('collapses the whitespace of a name', () => {
  const { project } = parseProjectFile(buildProjectFile({ name: ' Lakeview\u00a0Phase\n2' }));

  expect(project.name).toBe('Lakeview Phase 2');
});

test('gives one grant to a phone number written in several ways', () => {
  const managerPhones = ['+86 138-0000-0001', 13800000001, '１３８００００００01'];

  const { grants } = parseProjectFile(buildProjectFile({ id: 'lakeview', managerPhones }));

  expect(grants).toEqual([{ projectId: 'lakeview', phone: '13800000001', role: 'manager' }]);
});

test.each([
  [{ id: 'a/b' }, /^id .* received "a\/b"/],
  [{ name: 'Lakeview\u0000' }, /^name .* printable characters/],
  [{ name: undefined }, /^name is missing/],
  [{ erpProjectCode: '../x' }, /^erpProjectCode .* received "..\/x"/],
  [{ centerLat: 121.47 }, /^centerLat .* received 121.47/],
  [{ centerLng: '121.47' }, /^centerLng .* without quotes; received "121.47"/],
  [{ utcOffsetMinutes: 8 }, /^utcOffsetMinutes .* 480 for UTC\+8; received 8/],
  [{ mapDatum: 'bd09' }, /^mapDatum .* received "bd09"/],
  [{ managerPhones: ['13800000001', '138'] }, /^managerPhones\[1\] .* received "138"/],
  [{ directorPhones: undefined }, /^directorPhones is missing/],
  [{ managers: [] }, /^Unknown field "managers"/],
  [
    { managerPhones: ['13800000001'], directorPhones: ['138 0000 0001'] },
    /both contain 13800000001/,
  ],
])('refuses %p with a message matching %p', (overrides, expectedMessage) => {
  expect(() => parseProjectFile(buildProjectFile(overrides))).toThrow(expectedMessage);
});

test('reports every invalid field at once', () => {
  const projectFile = buildProjectFile({ name: '', centerLat: 91 });

  expect(() => parseProjectFile(projectFile)).toThrow(/^name .*\ncenterLat /);
});

test('refuses a list of projects', () => {
  expect(() => parseProjectFile([buildProjectFile()])).toThrow('must be one JSON object');
});
