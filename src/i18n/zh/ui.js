export default {
  back: '返回',
  clearSearch: '清除搜索',
  close: '关闭',
  decrease: '减少{{label}}',
  dismiss: '收起',
  errorMessage: '请检查网络后重试。',
  errorTitle: '加载失败',
  increase: '增加{{label}}',
  loading: '加载中',
  optionalLabel: '{{label}} · 选填',
  step: '第 {{current}} 步，共 {{total}} 步：{{label}}',
};
