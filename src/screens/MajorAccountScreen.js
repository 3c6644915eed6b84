// Adds a major account, or edits the one of `taskId`.

import { getMajorAccountValues } from '../../domain/task/majorAccount.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import AccountForm from '../components/task/account/AccountForm.js';
import { useMajorAccount } from '../hooks/task/useTask.js';

const NEW_ACCOUNT_VALUES = {
  companyName: '',
  headcount: '',
  point: null,
  address: '',
  contact: '',
  notes: '',
};

function StoredAccountForm({ taskId }) {
  const { majorAccount, ...status } = useMajorAccount(taskId);

  if (majorAccount === null) return <TaskPlaceholder {...status} />;
  return <AccountForm taskId={taskId} defaultValues={getMajorAccountValues(majorAccount)} />;
}

export default function MajorAccountScreen({ route }) {
  const { taskId } = route.params ?? {};

  if (taskId) return <StoredAccountForm taskId={taskId} />;
  return <AccountForm defaultValues={NEW_ACCOUNT_VALUES} />;
}
