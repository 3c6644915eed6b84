// Whether a check-in is pending, uploaded or rejected, and the reason for a rejection.

import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessage.js';
import Badge from '../ui/Badge.js';
import ErrorText from '../ui/ErrorText.js';

export const CHECK_IN_TONES = { pending: 'warning', uploaded: 'success', rejected: 'danger' };

export default function CheckInStatus({ checkIn: { status, rejection } }) {
  const { t } = useTranslation();

  return (
    <>
      <Badge label={t(`uploadState.${status}`)} tone={CHECK_IN_TONES[status]} />
      <ErrorText message={getErrorMessage(t, rejection)} />
    </>
  );
}
