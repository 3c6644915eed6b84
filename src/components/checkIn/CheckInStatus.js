// Whether an own check-in is pending, uploaded or rejected, and the reason for a rejection.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Badge from '../ui/Badge.js';
import ErrorText from '../ui/ErrorText.js';

export const CHECK_IN_TONES = { pending: 'warning', uploaded: 'success', rejected: 'danger' };

export default function CheckInStatus({ checkIn: { userId, status, rejection } }) {
  const { t } = useTranslation();
  const isOwn = useSession().userId === userId;

  // Another user's check-in comes from the server, so its status never varies.
  if (!isOwn) return null;
  return (
    <>
      <Badge label={t(`uploadState.${status}`)} tone={CHECK_IN_TONES[status]} />
      <ErrorText message={getErrorMessage(t, rejection)} />
    </>
  );
}
