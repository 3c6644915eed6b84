import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getScope } from '../../../domain/scope.js';
import { createTaskFormSchema, toTaskFields } from '../../../domain/task/taskForm.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow } from '../app/useClock.js';
import { useMembers } from '../team/useMembers.js';
import { useSaveTask } from './useTaskActions.js';

const STEP_FIELDS = {
  details: ['title', 'mode', 'leadTarget'],
  area: ['location'],
  schedule: ['startAt', 'endAt'],
  assignees: ['assigneeIds'],
};

export const TASK_FORM_STEPS = Object.keys(STEP_FIELDS);

/** The state of the Assign task form. It edits `task`, or creates a task when that is undefined. */
export function useTaskForm({ task, defaultValues, initialStep = 'details' }) {
  const { haptics } = useDevice();
  const now = useNow();
  const { members: teamMembers, ...status } = useMembers({ scope: getScope(useSession().profile) });
  const members = teamMembers.filter(({ role }) => role === 'prospector');
  const submission = useSaveTask(task);
  const [stepIndex, setStepIndex] = useState(TASK_FORM_STEPS.indexOf(initialStep));
  const [initialEndAt] = useState(task?.endAt ?? Infinity);
  // A task that has already ended can still be corrected.
  const hasEnded = initialEndAt < now;
  const schema = createTaskFormSchema({ members, minEndAt: hasEnded ? 0 : now });
  const { clearErrors, control, formState, handleSubmit, trigger } = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(schema),
  });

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
    stepIndex,
    goToNextStep,
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
    submission,
    submit: handleSubmit(
      (values) => submission.run(toTaskFields(values, members)),
      showFirstInvalidStep,
    ),
  };
}
