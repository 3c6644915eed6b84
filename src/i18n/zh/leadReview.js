export default {
  selection: {
    start: '选择客户',
    stop: '退出选择',
    title: '已选 {{count}} 位',
    selectAll: '全选 {{count}} 位',
    clear: '清空',
  },
  excluded: {
    action: '判为无效',
    singleTitle: '将{{name}}判为无效？',
    multipleTitle: '将 {{leadCount}} 位客户判为无效？',
    message: '无效客户在恢复前不计分。归属人可以看到原因。',
    confirm_other: '确认无效',
  },
  restored: {
    action: '恢复有效',
    singleTitle: '将{{name}}恢复为有效？',
    multipleTitle: '将 {{leadCount}} 位客户恢复为有效？',
    message: '得分将计回原来的日期。归属人可以看到原因。',
    confirm_other: '确认恢复',
  },
  reason: '原因',
  reasonPlaceholder: '输入原因，或从下方选择',
  presetReasons: {
    invented: '虚假客户',
    wrongNumber: '号码有误',
    notBuyer: '无购房需求',
    verified: '已向客户核实',
    mistake: '此前误判',
  },
  marks: {
    excluded: '无效客户 · 不计分',
    conflict: '案场未接收 · 不计分',
    visited: '录入前已到访',
    subscribed: '录入前已认购',
    signed: '录入前已签约',
  },
  notices: {
    excludedBy: '{{authorName}}已判为无效',
    excluded: '恢复前不计入任何业绩。',
    conflict: '案场接收前不计分。',
    early: '录入前发生的进展不计分',
    earlyStages: {
      visited: '到访：{{time}}',
      subscribed: '认购：{{time}}',
      signed: '签约：{{time}}',
    },
  },
  validation: {
    reasonRequired: '请填写原因。',
    reasonTooLong: '最多 200 个字。',
  },
};
