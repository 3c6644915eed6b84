// transfer-brochures: gives a new owner to the brochures that nobody can remove any longer.

import { Command } from 'commander';
import { uniq } from 'es-toolkit/array';

import { InputError } from '../../domain/inputError.js';
import { readAccounts } from '../../functions/src/auth/accounts.js';
import { readDocument, readDocuments } from '../../functions/src/database.js';
import { buildCreatedAttachmentsQuery } from '../createdDocuments.query.js';
import { parsePhoneArgument } from '../phoneArgument.js';
import { replaceCreator } from '../replaceCreator.js';
import { buildProjectAttachmentsQuery } from './transferBrochures.query.js';

const HELP_TEXT = `
Only its owner can remove a brochure. The recipient gets every brochure of their project whose
owner is no longer its director or the manager of one of its teams.`;

/** Returns the project in which `user`, who can be null, is a director or manages a team, or null. */
function getSupervisedProjectId(user) {
  return user === null || user.role === 'prospector' ? null : user.projectId;
}

/** Returns the `recipient`, whose phone number is `to`, and the `brochureCount` that they got. */
export async function transferBrochures({ to }) {
  const [recipient = null] = await readAccounts(to);
  const projectId = getSupervisedProjectId(recipient);
  if (projectId === null) throw new InputError(`--to ${to} must be a director or manage a team.`);

  const attachments = await readDocuments(buildProjectAttachmentsQuery({ projectId }));
  let brochureCount = 0;
  for (const userId of uniq(attachments.map((attachment) => attachment.createdBy))) {
    if (getSupervisedProjectId(await readDocument(`users/${userId}`)) === projectId) continue;
    const descriptor = buildCreatedAttachmentsQuery({ projectId, userId });
    brochureCount += await replaceCreator(descriptor, recipient.id);
  }
  return { recipient, brochureCount };
}

export const transferBrochuresCommand = new Command('transfer-brochures')
  .description('give the brochures of former managers and directors to a current one')
  .requiredOption('--to <phone>', 'the new owner', parsePhoneArgument)
  .addHelpText('after', HELP_TEXT)
  .action(async (options) => {
    const { recipient, brochureCount } = await transferBrochures(options);
    console.log(`Brochures transferred in project "${recipient.projectId}": ${brochureCount}`);
  });
