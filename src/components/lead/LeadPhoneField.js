// The phone of a lead, with the result of the duplicate check beneath it.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { normalizePhone } from '../../../domain/phone.js';
import { formatPhoneInput } from '../../utils/phoneInput.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import TextField from '../ui/TextField.js';

const STATUS_ICONS = {
  available: { name: 'checkmark-circle', color: 'success' },
  unchecked: { name: 'cloud-offline-outline', color: 'warning' },
  duplicate: { name: 'alert-circle', color: 'warning' },
};
const HINTED_STATUSES = ['checking', 'available', 'unchecked'];

function CheckIndicator({ status }) {
  const { colors } = useTheme();
  if (status === 'checking') return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
  return status === 'idle' ? null : <Icon {...STATUS_ICONS[status]} />;
}

/** `onComplete` is called when an edit produces a new valid number. */
export default function LeadPhoneField({ control, checkStatus, onComplete }) {
  const { t } = useTranslation('lead');
  const [isFocused, setIsFocused] = useState(true);
  const { field, fieldState } = useController({ control, name: 'phone' });
  const { ref, value, onChange } = field;
  const isLeftIncomplete = !isFocused && value !== '' && normalizePhone(value) === null;

  function handleChangeText(text) {
    const nextValue = formatPhoneInput(text, value);
    const phone = normalizePhone(nextValue);
    onChange(nextValue);
    if (phone !== null && phone !== normalizePhone(value)) onComplete?.();
  }

  return (
    <TextField
      ref={ref}
      autoFocus
      // Autofill would offer the user's own number.
      autoComplete="off"
      inputMode="tel"
      label={t('form.phone')}
      placeholder={t('form.phonePlaceholder')}
      value={value}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      trailing={<CheckIndicator status={checkStatus} />}
      hint={HINTED_STATUSES.includes(checkStatus) ? t(`duplicate.${checkStatus}`) : null}
      error={fieldState.invalid || isLeftIncomplete ? t('validation.phoneInvalid') : null}
    />
  );
}
