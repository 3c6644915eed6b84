// Asks a new user for the name that their team will see.

import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../domain/phone.js';
import ServerActionButton from '../components/app/ServerActionButton.js';
import BrandBar from '../components/auth/BrandBar.js';
import DisplayNameField from '../components/auth/DisplayNameField.js';
import SignOutLink from '../components/auth/SignOutLink.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import { useSession } from '../context/SessionContext.js';
import { useDisplayNameForm } from '../hooks/auth/useDisplayNameForm.js';
import { useStyles } from '../hooks/ui/useStyles.js';

export default function DisplayNameScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { profile } = useSession();
  const { control, save } = useDisplayNameForm();

  return (
    <Screen
      isScrollable
      header={<BrandBar trailing={<SignOutLink />} />}
      contentStyle={styles.content}
    >
      <ScreenHeader
        overline={formatPhone(profile.phone)}
        headline={t('name.headline')}
        subtitle={t('name.subtitle')}
      />
      <DisplayNameField autoFocus control={control} onSubmit={save.run} />
      <ServerActionButton action={save} label={t('name.submit')} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.lg },
});
