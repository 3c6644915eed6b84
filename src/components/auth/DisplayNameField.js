import { useTranslation } from 'react-i18next';

import FormTextField from '../ui/FormTextField.js';

export default function DisplayNameField({ control, onSubmit, ...fieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('name.label')}
      placeholder={t('name.placeholder')}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
      {...fieldProps}
    />
  );
}
