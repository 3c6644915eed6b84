// The steps of `npm run admin -- migrate`, in the order in which they run. Each is a file in
// ./steps/; migrateDocument.js describes a step.

export const MIGRATION_STEPS = [];
