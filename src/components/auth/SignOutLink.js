// Sign-out for the screens that come before Profile exists.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextLink from '../ui/TextLink.js';
import SignOutSheet from './SignOutSheet.js';

export default function SignOutLink() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextLink label={t('actions.signOut')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? <SignOutSheet onClose={() => setIsConfirming(false)} /> : null}
    </>
  );
}
