// Confirms the removal of a passkey. It is open while mounted.

import { useTranslation } from 'react-i18next';

import { usePasskeyRemoval } from '../../hooks/auth/usePasskeys.js';
import ServerActionSheet from '../app/ServerActionSheet.js';

export default function RemovePasskeySheet({ passkeyId, onClose }) {
  const { t } = useTranslation('profile');
  const remove = usePasskeyRemoval({ passkeyId, onRemoved: onClose });

  return (
    <ServerActionSheet
      isDanger
      action={remove}
      title={t('passkeys.removeTitle')}
      message={t('passkeys.removeMessage')}
      confirmLabel={t('passkeys.removeConfirm')}
      onClose={onClose}
    />
  );
}
