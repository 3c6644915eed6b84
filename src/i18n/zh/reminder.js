export default {
  seeAll_other: '全部 {{count}} 条',
  due: {
    overdue_other: '逾期 {{count}} 天',
    call: '致电{{name}}',
  },
  agenda: {
    title: '待办',
    headline: '我的<accent>待办</accent>',
    nothingDue: '今天没有待办',
    groups: {
      visitsToday: '今日到访',
      noShows: '未到访',
      updates: '未读',
      overdue: '已逾期',
      today: '今日跟进',
      laterVisits: '后续到访',
      upcoming: '后续跟进',
    },
    emptyTitle: '暂无安排',
    emptyMessage: '为客户预约到访或选好跟进日期，到时会提醒你。',
  },
  permission: { title: '提醒未开启', message: '请允许通知', enable: '开启' },
  notification: { title: '该跟进{{name}}了', body: '已到你计划的跟进时间。' },
  dialFailure: { title: '电话未拨出', message: '你可以通过这个号码联系{{name}}。' },
  updates: {
    markAllSeen: '全部已读',
    note: '{{author}}：{{text}}',
    kinds: {
      visited: '到访案场',
      revisited: '再次到访',
      returned: '流失客户回流',
      subscribed: '完成认购',
      signed: '完成签约',
      bookingRefused: '预约未被案场接受',
    },
  },
};
