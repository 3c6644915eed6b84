// The whole project: its funnel and teams for a period, customer statuses and alerts.

import { useState } from 'react';

import AttentionSection from '../components/alert/AttentionSection.js';
import BrochuresSection from '../components/brochure/BrochuresSection.js';
import HomeHeader from '../components/home/HomeHeader.js';
import FunnelHero from '../components/overview/FunnelHero.js';
import StatusSection from '../components/overview/StatusSection.js';
import TeamsSection from '../components/overview/TeamsSection.js';
import ArchivedTeamMembersSection from '../components/team/ArchivedTeamMembersSection.js';
import Screen from '../components/ui/Screen.js';
import ExpectedVisitsSection from '../components/visit/ExpectedVisitsSection.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useRanking } from '../hooks/ranking/useRanking.js';

export default function DirectorHomeScreen({ navigation }) {
  const [periodType, setPeriodType] = useState('day');
  const isPaused = !useIsScreenVisible();
  const ranking = useRanking({ periodType, subjectType: 'team', isPaused });

  return (
    <Screen hasBanner isScrollable>
      <HomeHeader />
      <FunnelHero ranking={ranking} periodType={periodType} onPeriodChange={setPeriodType} />
      <TeamsSection
        ranking={ranking}
        onOpenTeam={(teamId) => navigation.navigate('TeamOverview', { teamId, periodType })}
        onOpenTasks={() => navigation.navigate('TaskList')}
      />
      <ExpectedVisitsSection />
      <StatusSection onOpenStatus={(status) => navigation.navigate('Leads', { status })} />
      <AttentionSection />
      <BrochuresSection />
      <ArchivedTeamMembersSection />
    </Screen>
  );
}
