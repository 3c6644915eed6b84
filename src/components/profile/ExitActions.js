// "Leave team" and "Sign out", each with its confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import SignOutSheet from '../auth/SignOutSheet.js';
import LeaveTeamSheet from '../team/LeaveTeamSheet.js';
import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';

export default function ExitActions() {
  const { t } = useTranslation();
  const { teamId } = useSession().profile;
  const [isLeaving, setIsLeaving] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <SettingGroup>
        {teamId === null ? null : (
          <SettingRow
            isDanger
            icon="person-remove-outline"
            title={t('team:leave.action')}
            onPress={() => setIsLeaving(true)}
          />
        )}
        <SettingRow
          isDanger
          icon="log-out-outline"
          title={t('actions.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </SettingGroup>
      {isLeaving ? <LeaveTeamSheet onClose={() => setIsLeaving(false)} /> : null}
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </>
  );
}
