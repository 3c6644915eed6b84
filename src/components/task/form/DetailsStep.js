import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCENARIOS } from '../../../../domain/task/task.js';
import { MAX_LEAD_TARGET } from '../../../../domain/task/taskForm.js';
import Chip from '../../ui/Chip.js';
import Field from '../../ui/Field.js';
import FormTextField from '../../ui/FormTextField.js';
import OptionCards from '../../ui/OptionCards.js';
import Stepper from '../../ui/Stepper.js';
import { TASK_KIND_STYLES } from '../taskPresentation.js';

const MODES = ['route', 'checkin'];
const VENUE_SCENARIOS = ['mall', 'community', 'company', 'competitor'];

export default function DetailsStep({ control }) {
  const { t } = useTranslation('task');
  const { field: scenario } = useController({ control, name: 'scenario' });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: location } = useController({ control, name: 'location' });
  const { field: leadTarget } = useController({ control, name: 'leadTarget' });

  // A check-in needs a point, and a route at a venue usually has one. A drawn polygon is kept for a
  // change back to route mode.
  function updateShape(modeValue, scenarioValue) {
    const { point, vertices } = location.value;
    if (modeValue === 'route' && point !== null) return;
    const isCircle =
      modeValue === 'checkin' || (vertices.length === 0 && VENUE_SCENARIOS.includes(scenarioValue));
    location.onChange({ ...location.value, shape: isCircle ? 'circle' : 'polygon' });
  }

  function changeMode(value) {
    mode.onChange(value);
    updateShape(value, scenario.value);
  }

  function changeScenario(value) {
    scenario.onChange(value);
    if (location.value.vertices.length === 0) updateShape(mode.value, value);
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
      <Field label={t('form.scenario')}>
        <View style={styles.chips}>
          {SCENARIOS.map((value) => (
            <Chip
              key={value}
              label={t(`scenarios.${value}`)}
              isSelected={value === scenario.value}
              onPress={() => changeScenario(value)}
            />
          ))}
        </View>
      </Field>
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
      <FormTextField
        isOptional
        multiline
        control={control}
        name="instructions"
        label={t('form.instructions')}
        placeholder={t('form.instructionsPlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
