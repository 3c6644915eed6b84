// The prospector's day: the shift, tasks, customers to call, unseen stages and brochures.

import BrochuresSection from '../components/brochure/BrochuresSection.js';
import HomeHeader from '../components/home/HomeHeader.js';
import FollowUpsDueSection from '../components/reminder/FollowUpsDueSection.js';
import UnseenStagesSection from '../components/reminder/UnseenStagesSection.js';
import OtherPhoneNotice from '../components/shift/OtherPhoneNotice.js';
import ShiftHero from '../components/shift/ShiftHero.js';
import ShiftLinks from '../components/shift/ShiftLinks.js';
import TrackingWarnings from '../components/shift/TrackingWarnings.js';
import TodayTasksSection from '../components/task/TodayTasksSection.js';
import Screen from '../components/ui/Screen.js';
import { useSession } from '../context/SessionContext.js';

export default function ProspectorHomeScreen({ navigation }) {
  const { profile } = useSession();

  function openOwnRoute() {
    navigation.navigate('RouteReplay', { userId: profile.id, userName: profile.displayName });
  }

  return (
    <Screen isScrollable hasBanner>
      <HomeHeader />
      <ShiftHero onOpenRoute={openOwnRoute} />
      <OtherPhoneNotice />
      <TrackingWarnings />
      <TodayTasksSection />
      <FollowUpsDueSection />
      <UnseenStagesSection />
      <BrochuresSection />
      <ShiftLinks onOpenRoute={openOwnRoute} />
    </Screen>
  );
}
