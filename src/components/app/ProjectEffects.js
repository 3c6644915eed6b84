// Work that runs whichever screen is open, for as long as the user is in a project.

import { useBrochureCleanup } from '../../hooks/brochure/useBrochures.js';
import { useNewTeamInvite } from '../../hooks/team/useCreateTeam.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { useQueuePruning } from '../../hooks/queue/useQueuePruning.js';
import { useReminderScheduling } from '../../hooks/reminder/useReminders.js';
import CallSheets from '../reminder/CallSheets.js';

export default function ProjectEffects() {
  useQueuePruning();
  useNewTeamInvite();
  useBrochureCleanup();
  useReminderScheduling();
  // Keeps the team on the phone, for a hand-over without signal.
  useMemberNames();
  return <CallSheets />;
}
