// Work that runs whichever screen is open, for as long as the user is in a project.

import { useNewTeamInvite } from '../../hooks/useCreateTeam.js';
import { useQueuePruning } from '../../hooks/useQueuePruning.js';

export default function ProjectEffects() {
  useQueuePruning();
  useNewTeamInvite();
  return null;
}
