// Team input, shared by the forms and the functions. Messages are translation keys.

import { z } from 'zod';

export const MAX_TEAM_NAME_LENGTH = 40;

export const createTeamSchema = z.object({
  name: z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .min(1, 'team:validation.nameRequired')
    .refine((name) => name.length <= MAX_TEAM_NAME_LENGTH, 'team:validation.nameTooLong'),
  projectId: z.string('team:validation.projectRequired').min(1),
});
