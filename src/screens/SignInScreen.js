// The first screen: request a code for a mobile number, or sign in with a passkey.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { formatPhoneInput } from '../utils/phoneInput.js';
import ServerActionButton from '../components/app/ServerActionButton.js';
import BrandBar from '../components/auth/BrandBar.js';
import OrDivider from '../components/auth/OrDivider.js';
import RouteArtwork from '../components/auth/RouteArtwork.js';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import ErrorText from '../components/ui/ErrorText.js';
import FormTextField from '../components/ui/FormTextField.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TextLink from '../components/ui/TextLink.js';
import { useIsOnline } from '../hooks/app/useConnection.js';
import { useIsKeyboardVisible } from '../hooks/ui/useKeyboard.js';
import { useSignIn } from '../hooks/auth/useSignIn.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';

const MIN_ARTWORK_WINDOW_HEIGHT = 660;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasArtwork = !isKeyboardVisible && height >= MIN_ARTWORK_WINDOW_HEIGHT;
  const { control, requestCode, signInWithPasskey } = useSignIn({
    onCodeRequested: (codeRequest) => navigation.navigate('PhoneCode', codeRequest),
  });
  const { value: phoneText, onChange: setPhoneText } = useController({
    control,
    name: 'phone',
  }).field;

  return (
    <Screen isScrollable header={<BrandBar />} contentStyle={styles.content}>
      {hasArtwork ? <RouteArtwork /> : null}
      <ScreenHeader
        overline={isKeyboardVisible ? null : t('signIn.overline')}
        headline={t('signIn.headline')}
        subtitle={isKeyboardVisible ? null : t('signIn.subtitle')}
        style={styles.header}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        placeholder={t('signIn.phonePlaceholder')}
        leading={<AppText variant="input">+86</AppText>}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        inputAccessoryViewButtonLabel={t('signIn.sendCode')}
        onChangeText={(text) => setPhoneText(formatPhoneInput(text, phoneText))}
        onSubmitEditing={() => requestCode.run()}
      />
      <ServerActionButton action={requestCode} label={t('signIn.sendCode')} />
      <OrDivider />
      <ErrorText message={getErrorMessage(t, signInWithPasskey.error)} />
      <Button
        variant="outline"
        icon="finger-print"
        label={t('signIn.passkey')}
        isBusy={signInWithPasskey.isBusy}
        isDisabled={!isOnline}
        onPress={() => signInWithPasskey.run()}
      />
      <TextLink
        label={t('profile:privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacyLink}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.lg, paddingBottom: 0 },
  header: { marginTop: spacing.xs, marginBottom: spacing.xs },
  privacyLink: { alignSelf: 'center', marginTop: 'auto' },
});
