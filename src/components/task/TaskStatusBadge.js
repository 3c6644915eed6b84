// A task's phase, or the upload state of a major account that is still in the queue.

import { useTranslation } from 'react-i18next';

import { getTaskPhase, isTaskQueued } from '../../../domain/task/task.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import Badge from '../ui/Badge.js';

const TONES = {
  upcoming: 'info',
  active: 'success',
  ended: 'neutral',
  done: 'neutral',
  cancelled: 'danger',
  pending: 'warning',
  rejected: 'danger',
};

export default function TaskStatusBadge({ task }) {
  const { t } = useTranslation('task');
  const phase = useClockValue((now) => getTaskPhase(task, now));

  if (isTaskQueued(task)) {
    return (
      <Badge label={t(`common:uploadState.${task.uploadState}`)} tone={TONES[task.uploadState]} />
    );
  }
  return <Badge label={t(`phases.${phase}`)} tone={TONES[phase]} hasDot={phase === 'active'} />;
}
