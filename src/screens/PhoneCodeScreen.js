// The second step of sign-in. The last digit of the code submits it.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPhone } from '../../domain/phone.js';
import ServerActionButton from '../components/app/ServerActionButton.js';
import ResendCodeLink from '../components/auth/ResendCodeLink.js';
import CodeField from '../components/ui/CodeField.js';
import ErrorText from '../components/ui/ErrorText.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TextLink from '../components/ui/TextLink.js';
import TopBar from '../components/ui/TopBar.js';
import { usePhoneCodeForm } from '../hooks/auth/usePhoneCodeForm.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';

export default function PhoneCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { phone, delivery: initialDelivery } = route.params;
  const { control, delivery, verify, resend } = usePhoneCodeForm({ phone, initialDelivery });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { value: code, onChange: setCode } = field;

  return (
    <Screen
      isScrollable
      header={<TopBar onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <ScreenHeader
        headline={t('code.headline')}
        subtitle={t('code.sentTo', { phone: formatPhone(phone) })}
      />
      <CodeField
        autoFocus
        label={t('code.label')}
        hint={delivery.notice && getErrorMessage(t, { reason: delivery.notice })}
        error={fieldState.error ? t(fieldState.error.message) : getErrorMessage(t, verify.error)}
        value={code}
        onChangeText={setCode}
        onComplete={() => verify.run()}
      />
      <View style={styles.links}>
        <ResendCodeLink
          resendAt={delivery.resendAt}
          isBusy={resend.isBusy}
          onPress={() => resend.run()}
        />
        <TextLink label={t('code.changeNumber')} onPress={() => navigation.goBack()} />
      </View>
      <ErrorText message={getErrorMessage(t, resend.error)} />
      <ServerActionButton action={verify} label={t('code.submit')} isErrorShown={false} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
