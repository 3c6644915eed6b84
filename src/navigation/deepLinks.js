import { getStateFromPath } from '@react-navigation/native';
import { attempt } from 'es-toolkit/util/attempt';

import { URL_PREFIX } from '../../domain/appIdentity.js';

const PATH_CONFIG = {
  screens: {
    JoinTeam: 'join/:code',
    LeadDetail: 'leads/:leadId([\\w-]+)',
    TaskDetail: 'tasks/:taskId([\\w-]+)',
  },
};

/** Returns the `{ name, params }` of the screen that `url` opens, or null. */
export function parseDeepLink(url) {
  if (!url?.startsWith(URL_PREFIX)) return null;
  // Malformed percent-encoding throws.
  const [, state] = attempt(() => getStateFromPath(url.slice(URL_PREFIX.length), PATH_CONFIG));
  return state?.routes[0] ?? null;
}
