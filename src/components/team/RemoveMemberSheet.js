// Confirms a removal and asks who takes the member's leads. It is open while mounted.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useMemberRemoval } from '../../hooks/team/useMembership.js';
import ServerActionSheet from '../app/ServerActionSheet.js';
import OptionSheet from '../ui/OptionSheet.js';
import PressableField from '../ui/PressableField.js';

/** `staff` is every member except the manager. `warning` is shown above the recipient. */
export default function RemoveMemberSheet({ member, staff, warning, onRemoved, onClose }) {
  const { t } = useTranslation('team');
  const { profile } = useSession();
  const [recipient, setRecipient] = useState(profile);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remove = useMemberRemoval({ member, recipient, onRemoved });
  const candidates = [profile, ...staff.filter(({ id }) => id !== member.id)];

  function getLabel({ id, displayName, label }) {
    return id === profile.id ? t('removal.self', { name: displayName }) : label;
  }

  return (
    <>
      <ServerActionSheet
        isDanger
        action={remove}
        title={t('removal.title', { name: member.label })}
        message={t('removal.message')}
        confirmLabel={t('removal.confirm')}
        onClose={onClose}
      >
        {warning}
        <PressableField
          label={t('removal.recipient')}
          value={getLabel(recipient)}
          isDisabled={remove.isBusy}
          onPress={() => setIsPickerOpen(true)}
        />
      </ServerActionSheet>
      <OptionSheet
        isOpen={isPickerOpen}
        title={t('removal.pickerTitle')}
        options={candidates.map((candidate) => ({
          value: candidate.id,
          label: getLabel(candidate),
        }))}
        value={recipient.id}
        onChange={(recipientId) => setRecipient(candidates.find(({ id }) => id === recipientId))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
