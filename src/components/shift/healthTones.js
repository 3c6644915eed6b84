const TONES_BY_STATE = {
  background: 'success',
  precise: 'success',
  granted: 'success',
  unrestricted: 'success',
  exact: 'success',
  recent: 'success',
  offShift: 'neutral',
  paused: 'neutral',
  searching: 'neutral',
  idle: 'neutral',
  undetermined: 'warning',
  foreground: 'warning',
  optimized: 'warning',
  inexact: 'warning',
  inaccurate: 'warning',
  delayed: 'warning',
  stale: 'danger',
  storageFull: 'danger',
  denied: 'danger',
  approximate: 'danger',
  servicesOff: 'danger',
};

export function getCheckTone(check) {
  return TONES_BY_STATE[check.state];
}

export function isCheckFailing(check) {
  return ['warning', 'danger'].includes(getCheckTone(check));
}
