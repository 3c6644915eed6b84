export default {
  back: 'Back',
  clearSearch: 'Clear search',
  close: 'Close',
  decrease: 'Decrease {{label}}',
  dismiss: 'Dismiss',
  errorMessage: 'Check your connection and try again.',
  errorTitle: "This didn't load",
  increase: 'Increase {{label}}',
  loading: 'Loading',
  optionalLabel: '{{label}} · optional',
  step: 'Step {{current}} of {{total}}: {{label}}',
};
