// The prospector's day: the shift, the current task, the customers who need action, and the rest.

import AgendaSection from '../components/agenda/AgendaSection.js';
import BrochuresSection from '../components/brochure/BrochuresSection.js';
import HomeHeader from '../components/home/HomeHeader.js';
import OtherPhoneNotice from '../components/shift/OtherPhoneNotice.js';
import ShiftHero from '../components/shift/ShiftHero.js';
import ShiftLinks from '../components/shift/ShiftLinks.js';
import TrackingWarnings from '../components/shift/TrackingWarnings.js';
import FeaturedTaskCard from '../components/task/FeaturedTaskCard.js';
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
      <FeaturedTaskCard />
      <AgendaSection />
      <TodayTasksSection />
      <BrochuresSection />
      <ShiftLinks onOpenRoute={openOwnRoute} />
    </Screen>
  );
}
