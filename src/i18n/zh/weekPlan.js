export default {
  title: '周计划',
  previousWeek: '上一周',
  nextWeek: '下一周',
  weekdayPattern: 'EEEEE',
  listSeparator: '、',
  formerMember: '已离队',
  assignTasks_other: '派发 {{count}} 个任务',
  cells: {
    empty: '{{name}}，{{day}}：无任务',
    planned: '{{name}}，{{day}}：{{titles}}',
    overlap: '{{name}}，{{day}}：{{titles}}时间冲突',
  },
  copy: {
    lastWeek: '复制上周',
    toNextWeek: '复制到下周',
    title: '复制到 {{firstDay}} – {{lastDay}}',
    skipped: '已跳过离队成员：{{names}}',
    emptyTitle: '没有可添加的任务',
    emptyMessage: '前一周没有需要补到之后几天的任务。',
  },
  days: {
    count_other: '已选 {{count}} 天',
    selectWorkdays: '周一至周六',
    endsNextDay: '时长 {{duration}}，次日结束',
  },
  places: {
    label: '去过的地点',
    loadOlder: '更早的地点',
    useName: '用该地点作为任务名称',
    salesOffice: '售楼处',
  },
  busy: {
    free: '空闲',
    task: '已有任务：{{titles}} · {{window}}',
    tasks: '已有 {{count}} 个任务：{{titles}}',
  },
  series: {
    thisDay: '仅这一天',
    remainingDays: '这一天及之后',
    remainingCaption: '共 {{count}} 天，{{firstDay}} – {{lastDay}}',
    editTitle: '编辑 {{count}} 天',
    cancel: {
      action: '取消 {{count}} 天',
      title: '取消剩余 {{count}} 天的任务？',
      message: '任务将从所有人的首页移除，已录入的客户会保留。取消后无法恢复。',
    },
  },
  directions: {
    action: '导航',
    apps: { amap: '高德地图', baidu: '百度地图', apple: 'Apple 地图', system: '其他地图应用' },
    failed: '无法打开地图应用，请确认已安装。',
  },
};
