/** An operator's file, argument or setting is invalid. The message names the field and the value. */
export class InputError extends Error {
  name = 'InputError';
}
