import { useMemo } from 'react';

import { groupFollowUps, groupVisits, toUpdateItem } from '../../../domain/agenda/agenda.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow, useToday } from '../app/useClock.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';
import { useFollowUpSubjects } from '../reminder/useFollowUpSubjects.js';
import { useLeadUpdates } from './useLeadUpdates.js';

/** Returns the agenda items of the user's own leads as `groups`, and `markAllSeen()` for the updates. */
export function useAgenda() {
  const { leads, isLoading, error, retry } = useOwnLeads();
  const { unseenUpdates, markAllSeen } = useLeadUpdates(leads);
  const { subjects } = useFollowUpSubjects();
  const today = useToday();
  const nowMs = useNow();
  // A manager's own visits are among the team's expected visits.
  const hasVisits = useSession().profile.role === 'prospector';

  const groups = useMemo(() => {
    const { laterVisits, ...dueVisits } = groupVisits(hasVisits ? leads : [], { today, nowMs });
    const { upcoming, ...dueFollowUps } = groupFollowUps(subjects, today);
    return {
      ...dueVisits,
      updates: unseenUpdates.map(toUpdateItem),
      ...dueFollowUps,
      laterVisits,
      upcoming,
    };
  }, [leads, subjects, unseenUpdates, hasVisits, today, nowMs]);

  return { groups, markAllSeen, isLoading, error, retry };
}
