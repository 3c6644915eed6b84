// Team input, shared by the forms and the functions. Messages are translation keys.

import { z } from 'zod';

import { createMaxLengthCheck, singleLineSchema } from '../text.js';

const MAX_TEAM_NAME_LENGTH = 40;

export const createTeamSchema = z.object({
  name: singleLineSchema
    .min(1, 'team:validation.nameRequired')
    .check(createMaxLengthCheck(MAX_TEAM_NAME_LENGTH, 'team:validation.nameTooLong')),
  projectId: z.string('team:validation.projectRequired').min(1),
});
