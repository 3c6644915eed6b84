// A TextField bound to react-hook-form. A validation message is a namespaced i18next key.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField.js';

export default function FormTextField({ control, name, ...textFieldProps }) {
  const { t } = useTranslation('ui');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error ? t(fieldState.error.message) : null}
      {...textFieldProps}
    />
  );
}
