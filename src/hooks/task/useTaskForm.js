import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getScope } from '../../../domain/scope.js';
import { createTaskFormSchema, toTaskFields } from '../../../domain/task/taskForm.js';
import { shiftWindow } from '../../../domain/task/taskSeries.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow } from '../app/useClock.js';
import { useMembers } from '../team/useMembers.js';
import { useCurrentTasks } from './useCurrentTasks.js';
import { useSaveTasks } from './useTaskActions.js';

const STEP_FIELDS = {
  details: ['title', 'scenario', 'mode', 'leadTarget', 'instructions'],
  schedule: ['dayOffsets', 'startAt', 'endAt'],
  area: ['location'],
  assignees: ['assigneeIds'],
};

export const TASK_FORM_STEPS = Object.keys(STEP_FIELDS);

/** The state of the Assign task form. It edits `editedTasks`, or creates tasks when there are none. */
export function useTaskForm({ editedTasks, defaultValues, initialStep = 'details' }) {
  const { haptics } = useDevice();
  const now = useNow();
  const { members: teamMembers, ...status } = useMembers({ scope: getScope(useSession().profile) });
  const members = teamMembers.filter(({ role }) => role === 'prospector');
  const submission = useSaveTasks(editedTasks);
  const [stepIndex, setStepIndex] = useState(TASK_FORM_STEPS.indexOf(initialStep));
  const [initialEndAt] = useState(editedTasks[0]?.endAt ?? Infinity);
  // A task that has already ended can still be corrected.
  const hasEnded = initialEndAt < now;
  const schema = createTaskFormSchema({ members, minEndAt: hasEnded ? 0 : now });
  const { clearErrors, control, formState, handleSubmit, trigger } = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const [startAt, endAt, dayOffsets] = useWatch({
    control,
    name: ['startAt', 'endAt', 'dayOffsets'],
  });
  const days = submission.listDays(dayOffsets);
  const otherTasks = useCurrentTasks().assignedTasks.filter(
    (task) => !days.some(({ id }) => id === task.id),
  );

  async function goToNextStep() {
    const isValid = await trigger(STEP_FIELDS[TASK_FORM_STEPS[stepIndex]]);
    if (!isValid) return haptics.playError();
    // A change of mode validates the location before the user has seen its step.
    clearErrors();
    setStepIndex(stepIndex + 1);
  }

  function showFirstInvalidStep(errors) {
    haptics.playError();
    setStepIndex(
      TASK_FORM_STEPS.findIndex((step) => STEP_FIELDS[step].some((name) => errors[name])),
    );
  }

  return {
    control,
    isDirty: formState.isDirty,
    candidates: { members, ...status },
    firstTaskId: days[0]?.id,
    windows: days.map(({ offsetMs }) => shiftWindow({ startAt, endAt }, offsetMs)),
    otherTasks,
    stepIndex,
    goToNextStep,
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
    submission,
    submit: handleSubmit(
      (values) =>
        submission.run({ ...toTaskFields(values, members), dayOffsets: values.dayOffsets }),
      showFirstInvalidStep,
    ),
  };
}
