import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { requestPhoneCodeSchema } from '../../../domain/auth/account.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** `requestCode` ends with `onCodeRequested({ phone, delivery })`; see `requestPhoneCode`. */
export function useSignIn({ onCodeRequested }) {
  const { account, passkeys } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestPhoneCodeSchema),
    defaultValues: { phone: '' },
  });

  const signInWithPasskey = useAction(passkeys.signIn);
  const requestCode = useAction(
    handleSubmit(async ({ phone }) => {
      signInWithPasskey.clearError();
      onCodeRequested({ phone, delivery: await account.requestPhoneCode(phone) });
    }),
  );

  return { control, requestCode, signInWithPasskey };
}
