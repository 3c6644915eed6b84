// Lists, adds and removes the user's passkeys.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LoadError from '../components/app/LoadError.js';
import ServerActionButton from '../components/app/ServerActionButton.js';
import PasskeyRow from '../components/profile/PasskeyRow.js';
import RemovePasskeySheet from '../components/profile/RemovePasskeySheet.js';
import Banner from '../components/ui/Banner.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useDevice } from '../context/DeviceContext.js';
import { usePasskeyRegistration, usePasskeys } from '../hooks/auth/usePasskeys.js';

export default function PasskeysScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const isSupported = useDevice().passkeys.isSupported();
  const { passkeys, isLoading, error, retry } = usePasskeys();
  const register = usePasskeyRegistration();
  const [passkeyIdToRemove, setPasskeyIdToRemove] = useState(null);

  function renderList() {
    if (isLoading) return <SkeletonRows count={2} />;
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    if (passkeys.length === 0) {
      return (
        <EmptyState
          illustration="passkey"
          title={t('passkeys.emptyTitle')}
          message={isSupported ? t('passkeys.emptyMessage') : null}
        />
      );
    }
    return passkeys.map((passkey) => (
      <PasskeyRow
        key={passkey.id}
        passkey={passkey}
        onRemove={() => setPasskeyIdToRemove(passkey.id)}
      />
    ));
  }

  const footer = isSupported ? (
    <ServerActionButton action={register} label={t('passkeys.add')} />
  ) : (
    <Banner icon="information-circle-outline" message={t('auth:errors.passkeyUnsupported')} />
  );

  return (
    <Screen isScrollable header={<TopBar onBack={navigation.goBack} />} footer={footer}>
      <ScreenHeader headline={t('passkeys.headline')} subtitle={t('passkeys.subtitle')} />
      {renderList()}
      {passkeyIdToRemove === null ? null : (
        <RemovePasskeySheet
          passkeyId={passkeyIdToRemove}
          onClose={() => setPasskeyIdToRemove(null)}
        />
      )}
    </Screen>
  );
}
