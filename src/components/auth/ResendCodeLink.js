// A countdown to `resendAt`, then the link that requests another code.

import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../../domain/time.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import AppText from '../ui/AppText.js';
import TextLink from '../ui/TextLink.js';

export default function ResendCodeLink({ resendAt, isBusy, onPress }) {
  const { t } = useTranslation('auth');
  const seconds = useClockValue((now) => Math.max(0, Math.ceil((resendAt - now) / SECOND_MS)));

  if (seconds > 0) return <AppText variant="overline">{t('code.resendIn', { seconds })}</AppText>;
  return <TextLink label={t('code.resend')} isDisabled={isBusy} onPress={onPress} />;
}
