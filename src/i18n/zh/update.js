export default {
  headline: '请<accent>更新</accent>应用',
  subtitle: '公司要求使用 {{minimumVersion}} 或更高版本，当前版本为 {{appVersion}}。',
  download: '获取新版本',
  askManager: '请联系经理获取新版本。',
  askAdministrator: '请联系管理员获取新版本。',
  linkFailed: '无法打开下载链接。{{advice}}',
  saved: {
    records_other: '{{count}} 条记录已保存在本机',
    recordsAndRoute_other: '{{count}} 条记录和轨迹已保存在本机',
    route: '轨迹已保存在本机',
    message: '更新后会自动上传。请直接覆盖安装，不要先卸载。',
  },
  uploaded: { title: '已全部上传', message: '本机没有等待上传的记录。' },
  shift: {
    title: '仍在出勤中',
    message: '轨迹仍在记录。更新后请打开应用以继续。',
    stopMessage: '结束后不再获取你的位置，已记录的轨迹会保留。更新后可再次出勤。',
  },
};
