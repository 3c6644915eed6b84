// Work that runs whichever screen is open, for as long as the user is in a project.

import { useBrochureCleanup } from '../../hooks/useBrochures.js';
import { useNewTeamInvite } from '../../hooks/useCreateTeam.js';
import { useQueuePruning } from '../../hooks/useQueuePruning.js';
import { useReminderScheduling } from '../../hooks/useReminders.js';
import CallSheets from '../reminder/CallSheets.js';

export default function ProjectEffects() {
  useQueuePruning();
  useNewTeamInvite();
  useBrochureCleanup();
  useReminderScheduling();
  return <CallSheets />;
}
