// Copies `text` and confirms it in its own label.

import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/app/useCopyText.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';

export default function CopyButton({ text }) {
  const { t } = useTranslation('queue');
  const { isCopied, error, run } = useCopyText(text);

  return (
    <>
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'copied' : 'copy')}
        onPress={() => run()}
      />
      <ErrorText message={getErrorMessage(t, error)} />
    </>
  );
}
