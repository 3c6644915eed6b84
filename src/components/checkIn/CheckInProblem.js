// A `problem` that stops a check-in, with the button that resolves it.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import CheckInFrame from './CheckInFrame.js';

export default function CheckInProblem({
  task,
  step = 'position',
  problem,
  illustration,
  ...buttonProps
}) {
  const { t } = useTranslation('checkIn');
  const { formatDayTime } = useFormatters();

  return (
    <CheckInFrame task={task} step={step} footer={<Button {...buttonProps} />}>
      <EmptyState
        illustration={illustration}
        title={t(`problemTitles.${problem}`, { time: formatDayTime(task.startAt) })}
        message={t(`errors.${problem}`)}
      />
    </CheckInFrame>
  );
}
