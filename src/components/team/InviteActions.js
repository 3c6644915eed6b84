// Shares the invite card as an image, or copies its code.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';

export default function InviteActions({ code, cardRef }) {
  const { t } = useTranslation('team');
  const { clipboard, haptics, sharing } = useDevice();
  const [copiedCode, setCopiedCode] = useState(null);
  const isCopied = copiedCode === code;

  const share = useAction(() => sharing.shareView(cardRef, { dialogTitle: t('invite.action') }));
  const copy = useAction(async () => {
    await clipboard.writeText(code);
    haptics.playSelection();
    setCopiedCode(code);
  });

  return (
    <>
      <ErrorText message={getErrorMessage(t, share.error ?? copy.error)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t(isCopied ? 'invite.copied' : 'invite.copy')}
          onPress={() => copy.run()}
        />
        <Button label={t('invite.share')} isBusy={share.isBusy} onPress={() => share.run()} />
      </ButtonRow>
    </>
  );
}
