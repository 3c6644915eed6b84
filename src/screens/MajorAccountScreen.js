// Adds a major account, or edits the one of `taskId`.

import { getMajorAccountValues } from '../../domain/task/majorAccount.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import MajorAccountForm from '../components/task/majorAccount/MajorAccountForm.js';
import { useMajorAccount } from '../hooks/task/useTask.js';

const NEW_MAJOR_ACCOUNT_VALUES = {
  companyName: '',
  headcount: '',
  point: null,
  address: '',
  contact: '',
  notes: '',
};

function StoredMajorAccountForm({ taskId }) {
  const { majorAccount, ...status } = useMajorAccount(taskId);

  if (majorAccount === null) return <TaskPlaceholder {...status} />;
  return <MajorAccountForm taskId={taskId} defaultValues={getMajorAccountValues(majorAccount)} />;
}

export default function MajorAccountScreen({ route }) {
  const { taskId } = route.params ?? {};

  if (taskId) return <StoredMajorAccountForm taskId={taskId} />;
  return <MajorAccountForm defaultValues={NEW_MAJOR_ACCOUNT_VALUES} />;
}
