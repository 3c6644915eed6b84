import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readGrantedRoleFields } from '../../functions/src/auth/accounts.js';
import { readDocument } from '../../functions/src/database.js';
import { importProject } from '../../scripts/commands/importProject.js';
import { buildProjectFile } from '../support/auth/accountFixtures.js';
import { createStaffedProject, createUniquePhone, createUser } from '../support/fixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

describe('importProject', () => {
  let projectFile;
  let user;

  function importChanges(changes) {
    return importProject({ ...projectFile, ...changes });
  }

  function readUser({ id }) {
    return readDocument(`users/${id}`);
  }

  beforeEach(async () => {
    projectFile = buildProjectFile();
    user = await createUser();
  });

  test('updates the project when repeated', async () => {
    await importProject(projectFile);

    await importChanges({ name: 'Lakeview II' });

    expect(await readDocument(`projects/${projectFile.id}`)).toMatchObject({ name: 'Lakeview II' });
  });

  test('makes an existing user a manager', async () => {
    await importChanges({ managerPhones: [user.phone] });

    expect(await readUser(user)).toEqual({
      ...user,
      role: 'manager',
      grantedProjectIds: [projectFile.id],
    });
  });

  test('makes an existing user a director', async () => {
    await importChanges({ directorPhones: [user.phone] });

    expect(await readUser(user)).toEqual({ ...user, role: 'director', projectId: projectFile.id });
  });

  test.each(['managerPhones', 'directorPhones'])(
    'revokes the role of a user dropped from %s',
    async (fieldName) => {
      await importChanges({ [fieldName]: [user.phone] });

      await importProject(projectFile);

      expect(await readUser(user)).toEqual(user);
    },
  );

  test('keeps a grant for a phone that has not signed in', async () => {
    const phone = createUniquePhone();

    await importChanges({ managerPhones: [phone] });

    expect(await readGrantedRoleFields(phone)).toMatchObject({ role: 'manager' });
  });

  test('revokes a grant before the first sign-in', async () => {
    const phone = createUniquePhone();
    await importChanges({ managerPhones: [phone] });

    await importProject(projectFile);

    expect(await readGrantedRoleFields(phone)).toMatchObject({ role: 'prospector' });
  });

  test("keeps a revoked manager's other projects", async () => {
    const { project } = await importProject(buildProjectFile({ managerPhones: [user.phone] }));
    await importChanges({ managerPhones: [user.phone] });

    await importProject(projectFile);

    expect(await readUser(user)).toMatchObject({
      role: 'manager',
      grantedProjectIds: [project.id],
    });
  });

  test('keeps a manager in their team', async () => {
    const { project, manager } = await createStaffedProject();

    await importChanges({ id: project.id, managerPhones: [manager.phone] });

    expect(await readUser(manager)).toEqual(manager);
  });

  test("does not give a prospector a manager's access to their current team", async () => {
    const { prospector } = await createStaffedProject();

    await importChanges({ managerPhones: [prospector.phone] });

    expect(await readUser(prospector)).toEqual(prospector);
  });

  test('refuses to revoke the manager of a team', async () => {
    const { project, manager } = await createStaffedProject();
    await importChanges({ id: project.id, managerPhones: [manager.phone] });

    await expect(importChanges({ id: project.id })).rejects.toThrow(
      `managerPhones omits ${manager.phone}`,
    );
  });

  test("refuses another project's ERP code", async () => {
    const { project } = await importProject(buildProjectFile());

    await expect(importChanges({ erpProjectCode: project.erpProjectCode })).rejects.toThrow(
      `erpProjectCode "${project.erpProjectCode}" already belongs to the project with id "${project.id}"`,
    );
  });

  test("writes nothing when it lists another project's director", async () => {
    const directorPhones = [createUniquePhone()];
    await importProject(buildProjectFile({ directorPhones }));

    await expect(importChanges({ managerPhones: [user.phone], directorPhones })).rejects.toThrow(
      'A director has one project',
    );

    expect(await readDocument(`projects/${projectFile.id}`)).toBeNull();
    expect(await readUser(user)).toEqual(user);
  });
});

describe('import-project', () => {
  let directory;

  async function importFile(content, options) {
    const filePath = path.join(directory, 'project.json');
    await writeFile(filePath, content);
    return runAdminCommand(['import-project', filePath], options);
  }

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'footfall-'));
  });

  afterAll(() => rm(directory, { recursive: true }));

  test('reads a file with a BOM and CRLF line ends', async () => {
    const projectFile = buildProjectFile({ name: '湖景苑' });

    await importFile(`\ufeff${JSON.stringify(projectFile, null, 2).replaceAll('\n', '\r\n')}`);

    expect(await readDocument(`projects/${projectFile.id}`)).toMatchObject({ name: '湖景苑' });
  });

  test('prints the outcome for each phone number', async () => {
    const phone = createUniquePhone();

    const { stdout } = await importFile(
      JSON.stringify(buildProjectFile({ managerPhones: [phone] })),
    );

    expect(stdout).toContain(`${phone}: manager from their first sign-in`);
  });

  test('names GCLOUD_PROJECT when it is unset', async () => {
    const env = { ...process.env, GCLOUD_PROJECT: undefined };

    expect(await importFile(JSON.stringify(buildProjectFile()), { env })).toMatchObject({
      exitCode: 1,
      stderr: 'GCLOUD_PROJECT must be set to the Firebase project ID.\n',
    });
  });
});
