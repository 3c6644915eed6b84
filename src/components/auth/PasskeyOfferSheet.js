// Offers a passkey above whichever screen follows a returning user's sign-in by code.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePasskeyOffer } from '../../hooks/auth/usePasskeyOffer.js';
import { usePasskeyRegistration } from '../../hooks/auth/usePasskeys.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ServerActionSheet from '../app/ServerActionSheet.js';
import IconCircle from '../ui/IconCircle.js';

function OpenPasskeyOfferSheet({ onClose }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const register = usePasskeyRegistration();

  return (
    <ServerActionSheet
      action={register}
      title={t('passkeyOffer.title')}
      message={t('passkeyOffer.message')}
      confirmLabel={t('passkeyOffer.accept')}
      cancelLabel={t('passkeyOffer.decline')}
      onClose={onClose}
    >
      <View style={styles.icon}>
        <IconCircle icon="finger-print" tone="accent" size={96} />
      </View>
    </ServerActionSheet>
  );
}

export default function PasskeyOfferSheet() {
  const { isOffered, closeOffer } = usePasskeyOffer();
  return isOffered ? <OpenPasskeyOfferSheet onClose={closeOffer} /> : null;
}

const createStyles = ({ spacing }) => ({
  icon: { alignItems: 'center', paddingVertical: spacing.sm },
});
