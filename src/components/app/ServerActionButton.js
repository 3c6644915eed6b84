// The button of a `useAction` that needs the server. It shows the failure above itself, becomes
// Retry when the server was unreachable, and is disabled offline with the reason.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/app/useConnection.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';

export default function ServerActionButton({ action, label, isErrorShown = true }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const canRetry = action.error?.reason === 'common:unreachable';

  return (
    <View style={styles.container}>
      {isOnline && isErrorShown ? <ErrorText message={getErrorMessage(t, action.error)} /> : null}
      {isOnline ? null : (
        <AppText variant="caption" align="center">
          {t('needsConnection')}
        </AppText>
      )}
      <Button
        label={canRetry ? t('actions.retry') : label}
        icon={canRetry ? 'refresh' : null}
        isBusy={action.isBusy}
        isDisabled={!isOnline}
        onPress={() => action.run()}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing.sm },
});
