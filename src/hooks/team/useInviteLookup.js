// Finds the team of an invite that is typed, pasted, scanned or opened as a link.

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppError } from '../../../domain/appError.js';
import {
  formatInviteCode,
  inviteFormSchema,
  parseInviteCode,
} from '../../../domain/team/invite.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/**
 * `link` is the `{ code }` of an opened invite link; each opening is a new object. `invite` is
 * `{ code, teamName, projectName, managerName }` once the server has accepted the code.
 */
export function useInviteLookup(link) {
  const { device, teams } = useServices();
  const [invite, setInvite] = useState(null);
  const lastScanRef = useRef(null);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  const submitForm = handleSubmit(async ({ code }) => {
    setInvite({ code, ...(await teams.validateInvite(code)) });
    device.haptics.playSelection();
  });

  // A code from a `source` goes through the field, so the user sees it and can retry it.
  const lookup = useAction(async (source) => {
    setInvite(null);
    if (source) {
      const code = parseInviteCode(await source.readText());
      if (code === null) throw new AppError(source.failureReason, 'text has no invite code');
      setValue('code', formatInviteCode(code));
    }
    await submitForm();
  });

  const openLink = useEffectEvent((code) =>
    lookup.run({ readText: () => code, failureReason: 'team:inviteInvalid' }),
  );
  useEffect(() => {
    if (link?.code) openLink(link.code);
  }, [link]);

  return {
    control,
    invite,
    lookup,

    pasteCode() {
      const { readText } = device.clipboard;
      lookup.run({ readText, failureReason: 'team:noInviteInClipboard' });
    },

    /** The scanner repeats a code for as long as it is in view. */
    handleScan(text) {
      if (lookup.isBusy || text === lastScanRef.current) return;
      lastScanRef.current = text;
      lookup.run({ readText: () => text, failureReason: 'team:notInviteQr' });
    },

    clearInvite() {
      lastScanRef.current = null;
      setInvite(null);
      reset();
    },
  };
}
