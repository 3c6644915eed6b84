// Changes the display name. It is open while mounted, and closing it with a change asks first.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '../../hooks/auth/useDisplayNameForm.js';
import { useUpdateDeferral } from '../../hooks/update/useUpdateDeferral.js';
import DiscardChangesSheet from '../app/DiscardChangesSheet.js';
import ServerActionSheet from '../app/ServerActionSheet.js';
import DisplayNameField from '../auth/DisplayNameField.js';

export default function EditNameSheet({ onClose }) {
  const { t } = useTranslation('profile');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, isDirty, save } = useDisplayNameForm({ onSaved: onClose });
  useUpdateDeferral(isDirty);

  return (
    <>
      <ServerActionSheet
        action={save}
        isDismissible={!isDirty}
        title={t('editName.title')}
        message={t('editName.message')}
        confirmLabel={t('common:actions.save')}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <DisplayNameField control={control} onSubmit={save.run} />
      </ServerActionSheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
