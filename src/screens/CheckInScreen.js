// A check-in: the distance first, then the camera, then the photo's confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskProblem } from '../../domain/checkIn/checkIn.js';
import CameraStep from '../components/checkIn/CameraStep.js';
import CheckInProblem from '../components/checkIn/CheckInProblem.js';
import PositionStep from '../components/checkIn/PositionStep.js';
import ReviewStep from '../components/checkIn/ReviewStep.js';
import StartShiftSheets from '../components/shift/StartShiftSheets.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import { useSession } from '../context/SessionContext.js';
import { useCheckInDraft } from '../hooks/checkIn/useCheckIn.js';
import { useClockValue } from '../hooks/app/useClock.js';
import { useStartShift } from '../hooks/shift/useStartShift.js';
import { useTask } from '../hooks/task/useTask.js';
import { useActiveShift } from '../hooks/shift/useTracking.js';

function OffShiftStep({ task }) {
  const { t } = useTranslation('checkIn');
  const flow = useStartShift();

  return (
    <>
      <CheckInProblem
        task={task}
        problem="offShift"
        illustration="location"
        label={t('position.startShift')}
        isBusy={flow.isBusy}
        onPress={flow.start}
      />
      <StartShiftSheets flow={flow} />
    </>
  );
}

function CheckInSteps({ task, onClose }) {
  const { t } = useTranslation('checkIn');
  const { profile } = useSession();
  const taskProblem = useClockValue((now) => getTaskProblem(task, profile, now));
  const shift = useActiveShift();
  const draft = useCheckInDraft(task);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  if (draft.photo !== null) return <ReviewStep task={task} draft={draft} />;
  if (taskProblem !== null) {
    return (
      <CheckInProblem
        task={task}
        problem={taskProblem}
        illustration="tasks"
        label={t('position.goBack')}
        onPress={onClose}
      />
    );
  }
  if (shift === null) return <OffShiftStep task={task} />;
  if (isCameraOpen) return <CameraStep task={task} onCapture={draft.capturePhoto} />;
  return <PositionStep task={task} onOpenCamera={() => setIsCameraOpen(true)} />;
}

export default function CheckInScreen({ navigation, route }) {
  const { task, ...status } = useTask(route.params.taskId);

  if (task === null) return <TaskPlaceholder {...status} />;
  return <CheckInSteps task={task} onClose={() => navigation.goBack()} />;
}
