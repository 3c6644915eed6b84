// The whole project today: results, what needs attention, teams and customer statuses.

import AttentionSection from '../components/alert/AttentionSection.js';
import BrochuresSection from '../components/brochure/BrochuresSection.js';
import HomeHeader from '../components/home/HomeHeader.js';
import DirectorHero from '../components/overview/DirectorHero.js';
import StatusSection from '../components/overview/StatusSection.js';
import TeamsSection from '../components/overview/TeamsSection.js';
import ArchivedTeamMembersSection from '../components/team/ArchivedTeamMembersSection.js';
import Screen from '../components/ui/Screen.js';
import ExpectedVisitsSection from '../components/visit/ExpectedVisitsSection.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useRanking } from '../hooks/ranking/useRanking.js';

export default function DirectorHomeScreen({ navigation }) {
  const isPaused = !useIsScreenVisible();
  const ranking = useRanking({ periodType: 'day', subjectType: 'team', isPaused });

  return (
    <Screen hasBanner isScrollable>
      <HomeHeader />
      <DirectorHero ranking={ranking} />
      <AttentionSection />
      <ExpectedVisitsSection />
      <TeamsSection
        ranking={ranking}
        onOpenTeam={(teamId) => navigation.navigate('TeamOverview', { teamId })}
        onOpenTasks={() => navigation.navigate('TaskList')}
      />
      <StatusSection onOpenStatus={(status) => navigation.navigate('Leads', { status })} />
      <BrochuresSection />
      <ArchivedTeamMembersSection />
    </Screen>
  );
}
