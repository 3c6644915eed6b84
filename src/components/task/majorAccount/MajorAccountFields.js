// The fields of the major account form, required ones first.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PinMarker from '../../map/PinMarker.js';
import FormTextField from '../../ui/FormTextField.js';
import LocationField from '../LocationField.js';
import { TASK_KIND_STYLES } from '../taskPresentation.js';
import DuplicateCompanyNotice from './DuplicateCompanyNotice.js';

const MAP_HEIGHT = 150;

export default function MajorAccountFields({ taskId, control, setFocus, onOpenPinPicker }) {
  const { t } = useTranslation('task');
  const { field, fieldState } = useController({ control, name: 'point' });
  const point = field.value;

  return (
    <>
      <FormTextField
        control={control}
        name="companyName"
        label={t('majorAccount.company')}
        placeholder={t('majorAccount.companyPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('headcount')}
      />
      <DuplicateCompanyNotice taskId={taskId} control={control} />
      <FormTextField
        control={control}
        name="headcount"
        label={t('majorAccount.headcount')}
        placeholder={t('majorAccount.headcountPlaceholder')}
        inputMode="numeric"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={t('common:actions.done')}
      />
      <LocationField
        label={t('majorAccount.location')}
        points={point ? [point] : []}
        height={MAP_HEIGHT}
        actionLabel={t(point ? 'majorAccount.movePin' : 'majorAccount.placePin')}
        error={fieldState.error && t(fieldState.error.message)}
        onPress={onOpenPinPicker}
      >
        {point ? <PinMarker point={point} icon={TASK_KIND_STYLES.majorAccount.icon} /> : null}
      </LocationField>
      <FormTextField
        isOptional
        control={control}
        name="address"
        label={t('majorAccount.address')}
        placeholder={t('majorAccount.addressPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('contact')}
      />
      <FormTextField
        isOptional
        control={control}
        name="contact"
        label={t('majorAccount.contact')}
        placeholder={t('majorAccount.contactPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        isOptional
        multiline
        control={control}
        name="notes"
        label={t('majorAccount.notes')}
        placeholder={t('majorAccount.notesPlaceholder')}
      />
    </>
  );
}
