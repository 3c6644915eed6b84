// What the app records, who sees it and for how long. It opens before sign-in too.

import { useTranslation } from 'react-i18next';

import RecordCard from '../components/profile/RecordCard.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('profile');

  return (
    <Screen isScrollable header={<TopBar onBack={navigation.goBack} />}>
      <ScreenHeader headline={t('privacy.headline')} subtitle={t('privacy.subtitle')} />
      <RecordCard name="route" icon="navigate-outline" tone="accent" />
      <RecordCard name="checkIns" icon="camera-outline" tone="info" />
      <RecordCard name="leads" icon="people-outline" tone="success" />
      <RecordCard name="account" icon="person-outline" tone="warning" />
    </Screen>
  );
}
