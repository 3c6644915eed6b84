// A manager's day: attendance and results, what needs attention, tasks and the team.

import AgendaSection from '../components/agenda/AgendaSection.js';
import AttentionSection from '../components/alert/AttentionSection.js';
import BrochuresSection from '../components/brochure/BrochuresSection.js';
import HomeHeader from '../components/home/HomeHeader.js';
import ManagerHero from '../components/overview/ManagerHero.js';
import TodayTasksSection from '../components/task/TodayTasksSection.js';
import TeamSection from '../components/team/TeamSection.js';
import Screen from '../components/ui/Screen.js';
import ExpectedVisitsSection from '../components/visit/ExpectedVisitsSection.js';

export default function ManagerHomeScreen() {
  return (
    <Screen hasBanner isScrollable>
      <HomeHeader />
      <ManagerHero />
      <AttentionSection />
      <ExpectedVisitsSection />
      <AgendaSection />
      <TodayTasksSection />
      <TeamSection />
      <BrochuresSection />
    </Screen>
  );
}
