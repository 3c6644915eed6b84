// Actions that change who is in a team.

import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

export function useJoinTeam(code) {
  const { device, teams } = useServices();

  return useAction(async () => {
    await teams.joinTeam(code);
    device.haptics.playSuccess();
  });
}

export function useLeaveTeam() {
  return useAction(useServices().teams.leaveTeam);
}

/** Ends with `onRemoved({ member, hasLeft, transfers })`; see `teams.removeMember`. */
export function useMemberRemoval({ member, recipient, onRemoved }) {
  const { teams } = useServices();

  return useAction(async () => {
    const result = await teams.removeMember({ memberId: member.id, leadRecipientId: recipient.id });
    onRemoved({ member, ...result });
  });
}
