/**
 * A failure that the user can act on. `reason` is a translation key suffix of the form
 * "namespace:name", which the app shows as `errors.name` of that namespace with `details`
 * interpolated. `message` is for developers.
 */
export class AppError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.details = details;
  }
}
