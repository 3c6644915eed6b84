// A `getMemberState` result as a badge.

import { useTranslation } from 'react-i18next';

import Badge from '../ui/Badge.js';

const STATE_TONES = {
  onShift: 'success',
  noSignal: 'warning',
  shiftEnded: 'neutral',
  notStarted: 'neutral',
};

/** `label` replaces the name of the state. */
export default function MemberStateBadge({ state, label }) {
  const { t } = useTranslation('map');

  return (
    <Badge
      label={label ?? t(`states.${state}`)}
      tone={STATE_TONES[state]}
      hasDot={state === 'onShift'}
    />
  );
}
