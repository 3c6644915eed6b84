import { findContactPhone } from '../../../domain/task/contactPhone.js';
import { useMajorAccount } from './useTask.js';

/** Returns the number in the account's contact: null without one, and undefined until it has loaded. */
export function useAccountPhone(taskId) {
  const { majorAccount } = useMajorAccount(taskId);
  return majorAccount ? findContactPhone(majorAccount.contact) : undefined;
}
