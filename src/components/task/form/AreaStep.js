import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  getTaskLocationProblem,
  listLocationExtentPoints,
  toLocationFields,
} from '../../../../domain/task/taskForm.js';
import PinMarker from '../../map/PinMarker.js';
import LocationField from '../LocationField.js';
import TaskAreaLayer from '../TaskAreaLayer.js';

// The bars, the headline and the message take the rest of the window.
const RESERVED_HEIGHT = 400;
const MIN_MAP_HEIGHT = 200;

export default function AreaStep({ control, onOpenEditor }) {
  const { t } = useTranslation('task');
  const { height } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'location' });
  const location = field.value;
  const isValid = getTaskLocationProblem(location) === null;
  const summary = t(`area.${location.shape}Summary`, {
    vertexCount: location.vertices.length,
    radius: t('common:units.meters', { meters: location.radiusM }),
  });

  return (
    <LocationField
      points={listLocationExtentPoints(location)}
      height={Math.max(MIN_MAP_HEIGHT, height - RESERVED_HEIGHT)}
      actionLabel={t(isValid ? 'area.change' : 'area.choose')}
      hint={isValid ? summary : null}
      error={fieldState.error && t(fieldState.error.message)}
      onPress={onOpenEditor}
    >
      {isValid ? <TaskAreaLayer task={toLocationFields(location)} /> : null}
      {isValid && location.shape === 'circle' ? <PinMarker point={location.point} /> : null}
    </LocationField>
  );
}
