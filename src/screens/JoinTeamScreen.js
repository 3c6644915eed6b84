// Where a prospector without a team enters an invite and confirms it.

import InviteConfirmStep from '../components/team/InviteConfirmStep.js';
import InviteEntryStep from '../components/team/InviteEntryStep.js';
import { useInviteLookup } from '../hooks/team/useInviteLookup.js';

export default function JoinTeamScreen({ route }) {
  const { control, invite, lookup, handleScan, pasteCode, clearInvite } = useInviteLookup(
    route.params,
  );

  if (invite !== null) return <InviteConfirmStep invite={invite} onCancel={clearInvite} />;
  return (
    <InviteEntryStep control={control} lookup={lookup} onScan={handleScan} onPaste={pasteCode} />
  );
}
