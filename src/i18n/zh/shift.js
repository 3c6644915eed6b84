export default {
  notification: {
    channelName: '出勤',
    title: '正在出勤',
    backgroundBody: 'Footfall 正在记录你的轨迹，结束出勤后停止。',
    foregroundBody: 'Footfall 仅在应用打开时记录你的轨迹。',
  },
};
