export default {
  title: '需要关注',
  kinds: {
    mockedLocation: '{{time}} 使用过虚拟定位',
    noSignal: '已 {{duration}}无信号',
    notOnShift: '有任务未出勤',
    missedCheckIn: '漏打卡',
    missedCheckIn_active: '尚未打卡',
    outsideArea: '不在任务区域',
    lowBattery: '电量仅剩 {{percent}}%',
    staleLead: 'A 类客户 {{days}} 天未跟进',
  },
  call: '致电{{name}}',
  dismiss: '忽略关于{{name}}的提醒',
  showMore: '再显示 {{rowCount}} 条',
  showLess: '收起',
  empty: { title: '一切正常', message: '出勤、打卡和客户跟进均无异常。' },
  offline: { title: '异常提醒已暂停', message: '提醒依赖实时数据，恢复联网后自动更新。' },
};
