// Global options apply only to functions that are defined after them.
import './globalOptions.js';

export * from './auth/index.js';
export * from './erp/index.js';
export * from './ranking/index.js';
export * from './retention/index.js';
export * from './spot/index.js';
export * from './team/index.js';
