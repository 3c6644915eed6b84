import { z } from 'zod';

/** A name or title, trimmed and with each run of whitespace reduced to one space. */
export const singleLineSchema = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());
