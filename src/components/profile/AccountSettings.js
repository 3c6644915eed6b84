import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';
import EditNameSheet from './EditNameSheet.js';

export default function AccountSettings() {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const { displayName } = useSession().profile;
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SettingGroup title={t('groups.account')}>
        <SettingRow
          icon="person-outline"
          title={t('name')}
          value={displayName}
          onPress={() => setIsEditingName(true)}
        />
        <SettingRow
          icon="finger-print"
          title={t('passkeys.title')}
          onPress={() => navigate('Passkeys')}
        />
        <SettingRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigate('Privacy')}
        />
      </SettingGroup>
      {isEditingName ? <EditNameSheet onClose={() => setIsEditingName(false)} /> : null}
    </>
  );
}
