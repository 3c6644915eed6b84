import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';
import { useClockValue } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns a manager's `team`, which holds the invite, and whether that invite `isExpired`. */
export function useInvite() {
  const { teamId } = useSession().profile;
  const { data: team, ...status } = useLiveQuery(
    { collection: 'teams', id: teamId },
    { isPersisted: true },
  );
  const isExpired = useClockValue((now) => Boolean(team) && (team.inviteExpiresAt ?? 0) <= now);
  return { team, isExpired, ...status };
}

export function useInviteRegeneration({ onRegenerated } = {}) {
  const { device, teams } = useServices();

  return useAction(async () => {
    await teams.regenerateInvite();
    device.haptics.playSuccess();
    onRegenerated?.();
  });
}
