// Shares the invite card as an image, or copies its code.

import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from '../../hooks/app/useAction.js';
import { useCopyText } from '../../hooks/app/useCopyText.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';

export default function InviteActions({ code, cardRef }) {
  const { t } = useTranslation('team');
  const { sharing } = useDevice();
  const share = useAction(() => sharing.shareView(cardRef, { dialogTitle: t('invite.action') }));
  const copy = useCopyText(code);

  return (
    <>
      <ErrorText message={getErrorMessage(t, share.error ?? copy.error)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t(copy.isCopied ? 'invite.copied' : 'invite.copy')}
          onPress={() => copy.run()}
        />
        <Button label={t('invite.share')} isBusy={share.isBusy} onPress={() => share.run()} />
      </ButtonRow>
    </>
  );
}
