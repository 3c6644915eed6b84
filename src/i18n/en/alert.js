export default {
  title: 'Needs attention',
  kinds: {
    mockedLocation: 'Simulated location at {{time}}',
    leadBurst: '{{leadCount}} leads in a rush, no location',
    noSignal: 'No signal for {{duration}}',
    notOnShift: 'Not on shift',
    missedCheckIn: 'Missed check-in',
    missedCheckIn_active: 'Check-in overdue',
    outsideArea: 'Outside the task area',
    lowBattery: 'Battery at {{percent}}%',
    staleLead: 'Intention A, untouched for {{days}} days',
  },
  call: 'Call {{name}}',
  dismiss: 'Dismiss the alert about {{name}}',
  showMore: 'Show {{rowCount}} more',
  showLess: 'Show less',
  empty: { title: 'All clear', message: 'No problems with shifts, check-ins or A leads.' },
  offline: {
    title: 'Alerts are paused',
    message: 'They need live data, and return when you reconnect.',
  },
};
