// Explains an opened invite link to a user who cannot join a team.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';

function getRefusalKey(profile) {
  if (profile === null || profile.displayName === null) return null;
  if (profile.role !== 'prospector') return 'errors.roleCannotJoin';
  return profile.teamId === null ? null : 'errors.alreadyInTeam';
}

export default function InviteRefusalSheet({ onClose }) {
  const { t } = useTranslation('team');
  const { profile } = useSession();
  const refusalKey = getRefusalKey(profile);

  if (refusalKey === null) return null;
  return (
    <Sheet
      isOpen
      title={t('join.refusalTitle')}
      message={t(refusalKey, { teamName: profile.teamName })}
      footer={<Button variant="outline" label={t('ui:close')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
