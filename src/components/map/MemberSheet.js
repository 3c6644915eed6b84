// The members who share a marker. It is open while there are any.

import { useTranslation } from 'react-i18next';

import Sheet from '../ui/Sheet.js';
import MemberListRow from './MemberListRow.js';

export default function MemberSheet({ members, hasTeamNames, onSelect, onClose }) {
  const { t } = useTranslation('map');

  function selectMember(memberId) {
    onClose();
    onSelect(memberId);
  }

  return (
    <Sheet
      isOpen={members.length > 0}
      title={t('members.here', { count: members.length })}
      onClose={onClose}
    >
      {members.map((member) => (
        <MemberListRow
          key={member.id}
          member={member}
          hasTeamName={hasTeamNames}
          onSelect={selectMember}
        />
      ))}
    </Sheet>
  );
}
