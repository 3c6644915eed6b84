import { buildScopeFilters } from './scope.js';

/** The shifts of `scope` on `dayKey`. */
export function buildDayShiftsQuery({ scope, dayKey }) {
  return { collection: 'shifts', filters: [...buildScopeFilters(scope), ['dayKey', '==', dayKey]] };
}
