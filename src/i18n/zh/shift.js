export default {
  header: {
    morning: '早上好，',
    afternoon: '下午好，',
    evening: '晚上好，',
    openProfile: '打开我的资料',
  },
  notification: {
    channelName: '出勤',
    reminderChannelName: '跟进提醒',
    title: '正在出勤',
    backgroundBody: 'Footfall 正在记录你的轨迹，结束出勤后停止。',
    foregroundBody: 'Footfall 仅在应用打开时记录你的轨迹。',
    pausedBody: '轨迹已暂停记录，请打开 Footfall 处理。',
  },
  notNow: '暂不',
  intro: {
    title: '首次出勤须知',
    visibility: {
      title: '谁能看到你的轨迹',
      message: '只有你、你的经理和项目总监，队友看不到。轨迹 90 天后自动删除。',
    },
    offShift: {
      title: '只在出勤时定位',
      message: '出勤期间即使应用已关闭也会定位，结束出勤或到 23:59 即停止，其余时间不定位。',
    },
    battery: { title: '耗电会增加', message: '持续后台定位比较耗电，出门前请把电充足。' },
    confirm: '继续',
  },
  background: {
    title: '锁屏后继续记录轨迹？',
    allowed: { title: '后台持续记录', message: '全程轨迹都会计入。手机询问时请选择“始终允许”。' },
    skipped: {
      title: '仅在 Footfall 打开时记录',
      message: '锁屏或切换应用后暂停记录，轨迹上会显示中断。',
    },
    allow: '允许后台定位',
    skip: '仅打开时记录',
  },
  problemTitles: {
    denied: '出勤需要定位权限',
    approximate: '请开启精确位置',
    servicesOff: '手机定位已关闭',
  },
  startFailed: '未能开始出勤',
  errors: {
    denied: '出勤要记录轨迹，没有定位权限无法开始。请在设置中允许。',
    approximate: '大致位置误差太大，无法记录轨迹和打卡。请在设置中为 Footfall 开启精确位置。',
    servicesOff: '请先在设置中打开手机的定位服务，再开始出勤。',
    dayEnded: '出勤在 23:59 结束，零点后可以重新开始。',
  },
};
