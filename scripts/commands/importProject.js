// import-project: makes a project and its role grants match a project file.

import { Command } from 'commander';
import { uniq } from 'es-toolkit/array';

import { encodeDocument } from '../../domain/documentCodec.js';
import { getGrantId, resolveRoleFields } from '../../domain/project/grant.js';
import { InputError } from '../../domain/inputError.js';
import { parseProjectFile } from '../../domain/project/projectFile.js';
import { readAccounts } from '../../functions/src/auth/accounts.js';
import { buildPhoneGrantsQuery } from '../../functions/src/auth/accounts.query.js';
import { getDatabase, readDocuments } from '../../functions/src/database.js';
import { buildProjectByErpCodeQuery } from '../../functions/src/erp/erp.query.js';
import { readJsonFile } from '../readJsonFile.js';
import { buildProjectGrantsQuery } from './importProject.query.js';

const HELP_TEXT = `
Example file:
  {
    "id": "lakeview",
    "name": "Lakeview Residences",
    "erpProjectCode": "LAKEVIEW",
    "centerLat": 31.2304,
    "centerLng": 121.4737,
    "managerPhones": ["138 0000 0001"],
    "directorPhones": ["138 0000 0002"]
  }

Optional fields: utcOffsetMinutes (default 480) and mapDatum ("gcj02", the default, or "wgs84").
A phone number that the file no longer lists loses its role in the project.`;

async function assertErpCodeAvailable(project, transaction) {
  const [storedProject] = await readDocuments(buildProjectByErpCodeQuery(project), transaction);
  if (storedProject && storedProject.id !== project.id) {
    throw new InputError(
      `erpProjectCode "${project.erpProjectCode}" already belongs to the project with id "${storedProject.id}".`,
    );
  }
}

/** Returns the `users` of `phone`, its `grant` in the file or null, and its `otherGrants`. */
async function readAccount({ phone, project, grants }, transaction) {
  const users = await readAccounts(phone, transaction);
  const storedGrants = await readDocuments(buildPhoneGrantsQuery({ phone }), transaction);
  return {
    phone,
    users,
    grant: grants.find((grant) => grant.phone === phone) ?? null,
    otherGrants: storedGrants.filter((grant) => grant.projectId !== project.id),
  };
}

function assertGrantApplicable({ phone, users, grant, otherGrants }, project) {
  const [otherGrant] = otherGrants;
  if (grant && otherGrant && [grant.role, otherGrant.role].includes('director')) {
    throw new InputError(
      `${grant.role}Phones contains ${phone}, a ${otherGrant.role} of project "${otherGrant.projectId}". A director has one project and no other role.`,
    );
  }
  const manager = users.find((user) => user.role === 'manager' && user.projectId === project.id);
  if (manager && grant?.role !== 'manager') {
    throw new InputError(
      `managerPhones omits ${phone}, who manages the team "${manager.teamName}". Run transfer-team first.`,
    );
  }
}

function writeGrant({ phone, users, grant, otherGrants }, project, transaction) {
  const database = getDatabase();
  const grantReference = database.doc(`grants/${getGrantId({ projectId: project.id, phone })}`);
  if (grant) transaction.set(grantReference, grant);
  else transaction.delete(grantReference);

  const roleFields = resolveRoleFields(grant ? [...otherGrants, grant] : otherGrants);
  for (const user of users) {
    const userReference = database.doc(`users/${user.id}`);
    // A prospector in a team is left unchanged: the manager role would expose that team's data.
    if (user.teamId === null) {
      transaction.update(userReference, roleFields);
    } else if (user.role === 'manager') {
      transaction.update(userReference, { grantedProjectIds: roleFields.grantedProjectIds });
    }
  }
}

/**
 * Imports the decoded JSON `projectFile` in one transaction. Returns the `project` and the
 * `accounts` that it grants or revokes. Throws an InputError, and writes nothing, when invalid.
 */
export async function importProject(projectFile) {
  const { project, grants } = parseProjectFile(projectFile);
  return getDatabase().runTransaction(async (transaction) => {
    await assertErpCodeAvailable(project, transaction);
    const previousGrants = await readDocuments(
      buildProjectGrantsQuery({ projectId: project.id }),
      transaction,
    );
    const phones = uniq([...grants, ...previousGrants].map((grant) => grant.phone));
    const accounts = await Promise.all(
      phones.map((phone) => readAccount({ phone, project, grants }, transaction)),
    );

    for (const account of accounts) {
      assertGrantApplicable(account, project);
      writeGrant(account, project, transaction);
    }
    transaction.set(getDatabase().doc(`projects/${project.id}`), encodeDocument(project));
    return { project, accounts };
  });
}

function describeOutcome({ users: [user = null], grant }) {
  if (grant === null) return 'role revoked';
  if (user === null) return `${grant.role} from their first sign-in`;
  if (user.role === 'prospector' && user.teamId !== null) {
    return `${grant.role} once they are no longer a prospector in "${user.teamName}"`;
  }
  return grant.role;
}

export const importProjectCommand = new Command('import-project')
  .description('create or update a project, and grant and revoke its roles')
  .argument('<file>', 'project file in JSON')
  .addHelpText('after', HELP_TEXT)
  .action(async (filePath) => {
    const { project, accounts } = await importProject(await readJsonFile(filePath));
    console.log(
      `Imported "${project.name}" (id ${project.id}, ERP code ${project.erpProjectCode}).`,
    );
    for (const account of accounts) console.log(`${account.phone}: ${describeOutcome(account)}`);
  });
