// Confirms leaving the team. It is open while mounted.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useLeaveTeam } from '../../hooks/team/useMembership.js';
import ServerActionSheet from '../app/ServerActionSheet.js';

export default function LeaveTeamSheet({ onClose }) {
  const { t } = useTranslation('team');
  const { role, teamName } = useSession().profile;
  const leave = useLeaveTeam();

  return (
    <ServerActionSheet
      isDanger
      action={leave}
      title={t('leave.title', { teamName })}
      message={t(`leave.${role}`)}
      confirmLabel={t('leave.confirm')}
      onClose={onClose}
    />
  );
}
