// Whether this phone can record and upload a whole shift, and how to fix what it cannot.

import { useTranslation } from 'react-i18next';

import DiagnosticsSection from '../components/shift/DiagnosticsSection.js';
import HealthChecks from '../components/shift/HealthChecks.js';
import InterruptionNotice from '../components/shift/InterruptionNotice.js';
import ManufacturerSteps from '../components/shift/ManufacturerSteps.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';

export default function TrackingHealthScreen({ navigation }) {
  const { t } = useTranslation('shift');

  return (
    <Screen isScrollable header={<TopBar onBack={navigation.goBack} />}>
      <ScreenHeader overline={t('health.overline')} headline={t('health.headline')} />
      <InterruptionNotice />
      <HealthChecks />
      <ManufacturerSteps />
      <DiagnosticsSection />
    </Screen>
  );
}
