// The top bar for a user without a team, who has no Profile tab.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BrandBar from '../auth/BrandBar.js';
import IconButton from '../ui/IconButton.js';

export default function TeamlessBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <BrandBar
      trailing={
        <IconButton
          icon="person-outline"
          label={t('tabs.Profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
    />
  );
}
