// Confirms a removal and asks who takes the member's leads. It is open while mounted.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useMemberRemoval } from '../../hooks/useMembership.js';
import ServerActionSheet from '../app/ServerActionSheet.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import CheckRow from '../ui/CheckRow.js';

/** `staff` is every member except the manager. */
export default function RemoveMemberSheet({ member, staff, onRemoved, onClose }) {
  const { t } = useTranslation('team');
  const { profile } = useSession();
  const [recipient, setRecipient] = useState(profile);
  const remove = useMemberRemoval({ member, recipient, onRemoved });
  const candidates = [profile, ...staff.filter(({ id }) => id !== member.id)];

  function getTitle({ id, displayName }) {
    return id === profile.id ? t('removal.self', { name: displayName }) : displayName;
  }

  return (
    <ServerActionSheet
      isDanger
      action={remove}
      title={t('removal.title', { name: member.displayName })}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      onClose={onClose}
    >
      <AppText variant="overline">{t('removal.recipient')}</AppText>
      <View role="radiogroup" aria-label={t('removal.recipient')}>
        {candidates.map((candidate) => (
          <CheckRow
            key={candidate.id}
            role="radio"
            leading={<Avatar name={candidate.displayName} size={34} />}
            title={getTitle(candidate)}
            isChecked={candidate.id === recipient.id}
            isDisabled={remove.isBusy}
            onChange={() => setRecipient(candidate)}
          />
        ))}
      </View>
    </ServerActionSheet>
  );
}
