// The label above a form control, and its error or hint below.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import ErrorText from './ErrorText.js';

export default function Field({ label, isOptional = false, hint, error, style, children }) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="overline">{isOptional ? t('optionalLabel', { label }) : label}</AppText>
      ) : null}
      {children}
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  field: { gap: spacing.sm },
});
