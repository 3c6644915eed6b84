// Confirms voiding the current invite. It is open while mounted.

import { useTranslation } from 'react-i18next';

import { useInviteRegeneration } from '../../hooks/team/useInvite.js';
import ServerActionSheet from '../app/ServerActionSheet.js';

export default function RegenerateInviteSheet({ onClose }) {
  const { t } = useTranslation('team');
  const regenerate = useInviteRegeneration({ onRegenerated: onClose });

  return (
    <ServerActionSheet
      isDanger
      action={regenerate}
      title={t('invite.regenerateTitle')}
      message={t('invite.regenerateMessage')}
      confirmLabel={t('invite.regenerateConfirm')}
      onClose={onClose}
    />
  );
}
