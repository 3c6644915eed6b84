// The end of the prospector's Home: past routes and Tracking health.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';

export default function ShiftLinks({ onOpenRoute }) {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();

  return (
    <SettingGroup>
      <SettingRow
        icon="footsteps-outline"
        title={t('links.history')}
        caption={t('links.historyCaption')}
        onPress={onOpenRoute}
      />
      <SettingRow
        icon="pulse-outline"
        title={t('links.health')}
        caption={t('links.healthCaption')}
        onPress={() => navigation.navigate('TrackingHealth')}
      />
    </SettingGroup>
  );
}
