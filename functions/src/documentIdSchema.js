import { z } from 'zod';

/** A caller-supplied document ID: one path segment, and not a name that Firestore reserves. */
export const documentIdSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,1500}$/);
