// Work that runs whichever screen is open, for as long as the user is in a project.

import { useQueuePruning } from '../../hooks/useQueuePruning.js';

export default function ProjectEffects() {
  useQueuePruning();
  return null;
}
