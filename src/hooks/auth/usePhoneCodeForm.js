import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { verifyPhoneCodeSchema } from '../../../domain/auth/account.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

const UNUSABLE_CODE_REASONS = ['auth:codeExpired', 'auth:codeUsed', 'auth:tooManyAttempts'];

/** `delivery` is the `{ resendAt, notice }` of the latest request for a code. */
export function usePhoneCodeForm({ phone, initialDelivery }) {
  const { account, device } = useServices();
  const [delivery, setDelivery] = useState(initialDelivery);
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(verifyPhoneCodeSchema),
    defaultValues: { phone, code: '' },
    // A second attempt is not invalid while it is being typed.
    reValidateMode: 'onSubmit',
  });

  const verify = useAction(
    handleSubmit(async (values) => {
      try {
        await account.signInWithPhoneCode(values);
      } catch (error) {
        device.haptics.playError();
        // A code that did not reach the server stays, for Retry.
        if (error.reason !== 'common:unreachable') resetField('code');
        if (UNUSABLE_CODE_REASONS.includes(error.reason)) {
          setDelivery((current) => ({ ...current, notice: error.reason }));
        }
        throw error;
      }
    }),
  );

  const resend = useAction(async () => {
    setDelivery(await account.requestPhoneCode(phone));
    verify.clearError();
    resetField('code');
  });

  return { control, delivery, verify, resend };
}
