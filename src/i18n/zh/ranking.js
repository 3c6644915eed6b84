export default {
  period: '统计周期',
  patterns: { month: 'y年M月', rangeStart: 'M月d日', rangeEnd: 'd日' },
  lastFigures: '当前显示最近一次同步的数据',
  dailyBars: '截至今天的每日{{metric}}：{{values}}',
  rates: { visitCount: '到访率', subscriptionCount: '认购率', signingCount: '签约率' },
  ranking: '排行榜',
  subjects: { member: '个人', team: '团队' },
  scope: { showProject: '查看全项目', showTeam: '只看本团队' },
  ownTag: { member: '我', team: '本团队' },
  ownRank: {
    member: '你排第 {{rank}} 名，共 {{total}} 人',
    team: '本团队排第 {{rank}} 名，共 {{total}} 队',
  },
  rowLabel: '第 {{rank}} 名，{{name}}，{{score}} 分',
  noResults: '本期暂无业绩',
  counts: {
    leadCount_other: '获客 {{count}}',
    visitCount_other: '到访 {{count}}',
    subscriptionCount: '认购 {{count}}',
    signingCount: '签约 {{count}}',
  },
  empty: { title: '还没有人上榜', message: '录入本期第一位客户，即可登上榜首。' },
  score: {
    title: '积分规则',
    tieBreak: '积分相同时，先达到该积分的排名靠前。',
    activities: {
      leadCount: '每录入一位客户',
      visitCount: '每位客户到访',
      subscriptionCount: '每位客户认购',
      signingCount: '每位客户签约',
    },
    points_other: '{{count}} 分',
    credit: '到访、认购和签约以案场记录为准，计入发生当天，积分归案场同步时的客户归属人。',
    rates:
      '转化率为本阶段与上一阶段的数量之比。往期客户在本期转化，或客户跳过某一阶段时，可能显示为 100%+。',
  },
};
