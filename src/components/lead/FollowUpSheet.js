// The "Add follow-up" form of a `subject`: a lead, or the result of `toMajorAccountSubject`.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FOLLOW_UP_METHODS } from '../../../domain/lead/followUp.js';
import { useFollowUpForm } from '../../hooks/lead/useFollowUpForm.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import FormSheet from '../app/FormSheet.js';
import FormTextField from '../ui/FormTextField.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import CallOutcomes from './CallOutcomes.js';
import NextFollowUpField from './NextFollowUpField.js';

function OpenFollowUpSheet({ subject, onClose }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { control, isDirty, save } = useFollowUpForm({ subject, onSaved: onClose });
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;
  const { value: nextAt, onChange: setNextAt } = useController({ control, name: 'nextAt' }).field;

  return (
    <FormSheet
      title={t('followUp.title', { name: subject.name })}
      hasUnsavedChanges={isDirty}
      save={save}
      saveLabel={t('followUp.save')}
      contentStyle={styles.fields}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('followUp.method')}
        options={FOLLOW_UP_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'call' ? (
        <CallOutcomes subject={subject} nextAt={nextAt} onSelect={save.run} />
      ) : null}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('followUp.note')}
        placeholder={t('followUp.notePlaceholder')}
      />
      <NextFollowUpField subject={subject} value={nextAt} onChange={setNextAt} />
    </FormSheet>
  );
}

/** Each opening starts with an empty form. */
export default function FollowUpSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenFollowUpSheet {...sheetProps} /> : null;
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.field },
});
