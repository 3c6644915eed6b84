export default {
  seeAll_other: '全部 {{count}} 位',
  due: {
    title: '待跟进',
    overdue_other: '逾期 {{count}} 天',
    call: '致电{{name}}',
    emptyTitle: '今天没有待跟进的客户',
    emptyMessage: '添加跟进时选好日期，到时会提醒你。',
    next: '下一位：{{name}} · {{time}}',
  },
  list: {
    headline: '跟进<accent>计划</accent>',
    groups: { overdue: '已逾期', today: '今天', upcoming: '后续安排' },
    emptyTitle: '暂无跟进计划',
  },
  permission: { title: '提醒未开启', message: '请允许通知', enable: '开启' },
  notification: { title: '该跟进{{name}}了', body: '已到你计划的跟进时间。' },
  dialFailure: { title: '电话未拨出', message: '你可以通过这个号码联系{{name}}。' },
  unseenStages: {
    title: '案场动态',
    clear: '标为已读',
    more: '还有 {{total}} 条',
    stages: {
      visited: '到访案场 · {{time}}',
      subscribed: '完成认购 · {{time}}',
      signed: '完成签约 · {{time}}',
    },
  },
};
