import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  getTaskLocationProblem,
  getTaskValues,
  listLocationExtentPoints,
  toLocationFields,
} from '../../../../domain/task/taskForm.js';
import PinMarker from '../../map/PinMarker.js';
import TextLink from '../../ui/TextLink.js';
import LocationField from '../LocationField.js';
import TaskAreaLayer from '../TaskAreaLayer.js';
import AreaContextLayer, { useContextPoints } from './AreaContextLayer.js';
import EarlierPlaces from './EarlierPlaces.js';

// The bars, the headline, the places and the message take the rest of the window.
const RESERVED_HEIGHT = 500;
const MIN_MAP_HEIGHT = 200;

export default function AreaStep({ control, dayTasks, onOpenEditor }) {
  const { t } = useTranslation('task');
  const { height } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { field: title } = useController({ control, name: 'title' });
  const mode = useWatch({ control, name: 'mode' });
  const [placeTitle, setPlaceTitle] = useState(null);
  const contextPoints = useContextPoints(dayTasks);
  const location = field.value;
  const extentPoints = listLocationExtentPoints(location);
  const isValid = getTaskLocationProblem(location) === null;
  const summary = t(`area.${location.shape}Summary`, {
    vertexCount: location.vertices.length,
    radius: t('common:units.meters', { meters: location.radiusM }),
  });

  function selectPlace(task) {
    setPlaceTitle(task.title);
    field.onChange(getTaskValues(task).location);
  }

  return (
    <>
      <EarlierPlaces
        title={title.value}
        needsPoint={mode === 'checkin'}
        selectedTitle={placeTitle}
        onSelect={selectPlace}
      />
      {placeTitle !== null && placeTitle !== title.value.trim() ? (
        <TextLink
          label={t('weekPlan:places.useName')}
          onPress={() => title.onChange(placeTitle)}
          style={styles.link}
        />
      ) : null}
      <LocationField
        // The preview fits its points only when it mounts.
        key={placeTitle}
        points={extentPoints.length > 0 ? extentPoints : contextPoints}
        height={Math.max(MIN_MAP_HEIGHT, height - RESERVED_HEIGHT)}
        actionLabel={t(isValid ? 'area.change' : 'area.choose')}
        hint={isValid ? summary : null}
        error={fieldState.error && t(fieldState.error.message)}
        onPress={onOpenEditor}
      >
        <AreaContextLayer tasks={dayTasks} />
        {isValid ? <TaskAreaLayer task={toLocationFields(location)} /> : null}
        {isValid && location.shape === 'circle' ? <PinMarker point={location.point} /> : null}
      </LocationField>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -18 },
});
