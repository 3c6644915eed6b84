// The fields that Add lead and Edit lead share. `children` go above the notes.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INTENTIONS } from '../../../domain/lead/leadFields.js';
import FormTextField from '../ui/FormTextField.js';
import OptionCards from '../ui/OptionCards.js';

export default function LeadFields({ control, children }) {
  const { t } = useTranslation('lead');
  const { value, onChange } = useController({ control, name: 'intention' }).field;
  const intentionOptions = INTENTIONS.map((intention) => ({
    value: intention,
    label: intention,
    caption: t(`intentions.${intention}`),
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <OptionCards
        label={t('form.intention')}
        options={intentionOptions}
        value={value}
        onChange={onChange}
      />
      {children}
      <FormTextField
        isOptional
        multiline
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
      />
    </>
  );
}
