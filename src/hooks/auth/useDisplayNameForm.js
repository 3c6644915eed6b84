import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { displayNameFormSchema } from '../../../domain/auth/account.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useAction } from '../app/useAction.js';

export function useDisplayNameForm({ onSaved } = {}) {
  const { account } = useServices();
  const { profile } = useSession();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: profile.displayName ?? '' },
  });

  const save = useAction(
    handleSubmit(async ({ displayName }) => {
      await account.setDisplayName(displayName);
      onSaved?.();
    }),
  );

  return { control, isDirty: formState.isDirty, save };
}
