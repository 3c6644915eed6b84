export default {
  lostReasons: {
    notInterested: '没有意向',
    overBudget: '超出预算',
    boughtElsewhere: '已购其他楼盘',
    unreachable: '联系不上',
    other: '其他原因',
  },
  lost: { title: '{{name}}为什么流失？' },
  timeline: { handedOver: '转给{{ownerName}}', administrator: '管理员' },
  handover: {
    action: '转交',
    actionCount: '转交 {{leadCount}} 位',
    title: '转交{{name}}',
    titleMany: '转交 {{leadCount}} 位客户',
    message: '已得的积分仍归你，之后的到访计入新的归属人。',
    manager: '经理',
    emptyTitle: '还没有同事',
    emptyMessage: '有其他人加入团队后即可转交客户。',
  },
  phone: {
    action: '更正手机号',
    denials: {
      visited: '到访后不能更正。',
      imported: '导入的客户不能更正。',
      excluded: '请先让经理恢复该客户。',
    },
    headline: '更正<accent>手机号</accent>',
    save: '保存手机号',
  },
  deletion: {
    denials: {
      notNew: '只有新客户可以删除。',
      imported: '导入的客户不能删除。',
      excluded: '已判为无效的客户不能删除。',
      transferred: '该客户由他人录入。',
    },
    othersNotes_other: '{{names}}的 {{count}} 条跟进也会一并删除。',
    unknownNotes: '同事的跟进也会一并删除。',
    nameSeparator: '、',
  },
};
