import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LEAD_TARGET } from '../../../../domain/task/taskForm.js';
import FormTextField from '../../ui/FormTextField.js';
import OptionCards from '../../ui/OptionCards.js';
import Stepper from '../../ui/Stepper.js';
import { TASK_KIND_STYLES } from '../taskPresentation.js';

const MODES = ['route', 'checkin'];

export default function DetailsStep({ control }) {
  const { t } = useTranslation('task');
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: location } = useController({ control, name: 'location' });
  const { field: leadTarget } = useController({ control, name: 'leadTarget' });

  function changeMode(value) {
    mode.onChange(value);
    // A check-in needs a point. A drawn polygon is kept for a change back to route mode.
    if (value === 'checkin') location.onChange({ ...location.value, shape: 'circle' });
    else if (location.value.point === null)
      location.onChange({ ...location.value, shape: 'polygon' });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <OptionCards
        label={t('form.mode')}
        options={MODES.map((value) => ({
          value,
          icon: TASK_KIND_STYLES[value].icon,
          label: t(`kinds.${value}`),
          caption: t(`form.modeCaptions.${value}`),
        }))}
        value={mode.value}
        onChange={changeMode}
      />
      <Stepper
        label={t('form.leadTarget')}
        hint={t('form.leadTargetHint')}
        max={MAX_LEAD_TARGET}
        value={leadTarget.value}
        onChange={leadTarget.onChange}
      />
    </>
  );
}
