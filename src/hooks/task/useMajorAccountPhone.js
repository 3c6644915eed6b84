import { findContactPhone } from '../../../domain/task/contactPhone.js';
import { useMajorAccount } from './useTask.js';

/** Returns the contact's number: null without one, and undefined until it has loaded. */
export function useMajorAccountPhone(taskId) {
  const { majorAccount } = useMajorAccount(taskId);
  return majorAccount ? findContactPhone(majorAccount.contact) : undefined;
}
