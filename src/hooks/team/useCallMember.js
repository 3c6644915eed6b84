import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../../domain/phone.js';
import { useDevice } from '../../context/DeviceContext.js';

/** Returns `callMember(member)`, and an `errorMessage` with the number when no dialer opens. */
export function useCallMember() {
  const { t } = useTranslation('team');
  const { linking } = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);

  async function callMember({ phone }) {
    try {
      await linking.openDialer(phone);
      setErrorMessage(null);
    } catch {
      setErrorMessage(t('members.callFailed', { phone: formatPhone(phone) }));
    }
  }

  return { callMember, errorMessage };
}
