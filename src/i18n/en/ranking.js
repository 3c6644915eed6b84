export default {
  period: 'Period',
  patterns: { month: 'MMMM y', rangeStart: 'd', rangeEnd: 'd MMM' },
  lastFigures: 'Showing the last figures received',
  dailyBars: '{{metric}} by day, up to today: {{values}}',
  rates: {
    visitCount: 'Visit rate',
    subscriptionCount: 'Subscription rate',
    signingCount: 'Signing rate',
  },
  ranking: 'Ranking',
  subjects: { member: 'People', team: 'Teams' },
  scope: { showProject: 'See whole project', showTeam: 'See my team' },
  ownTag: { member: 'You', team: 'Your team' },
  ownRank: {
    member: "You're #{{rank}} of {{total}}",
    team: 'Your team is #{{rank}} of {{total}}',
  },
  rowLabel: 'Rank {{rank}}, {{name}}, score {{score}}',
  noResults: 'No results in this period yet',
  counts: {
    leadCount_one: '{{count}} lead',
    leadCount_other: '{{count}} leads',
    visitCount_one: '{{count}} visit',
    visitCount_other: '{{count}} visits',
    subscriptionCount: '{{count}} subscribed',
    signingCount: '{{count}} signed',
  },
  empty: {
    title: 'Nobody has scored yet',
    message: 'The first lead of this period takes first place.',
  },
  score: {
    title: 'How the score works',
    tieBreak: 'On equal scores, whoever got there first ranks higher.',
    activities: {
      leadCount: 'Each lead',
      visitCount: 'Each visit',
      subscriptionCount: 'Each subscription',
      signingCount: 'Each signing',
    },
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    credit:
      'The sales office reports visits, subscriptions and signings. Each counts on the day it happens, for whoever owns the lead when it is reported.',
    rates:
      'A rate compares a stage with the one before it. It shows 100%+ when earlier customers move on or a customer skips a stage.',
  },
};
