// Draws a task's polygon corner by corner, or places its point and sets the radius.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VERTEX_COUNT } from '../../../../domain/task/taskArea.js';
import {
  getTaskLocationProblem,
  listLocationExtentPoints,
} from '../../../../domain/task/taskForm.js';
import { useDevice } from '../../../context/DeviceContext.js';
import AppMap from '../../map/AppMap.js';
import IconButton from '../../ui/IconButton.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import MapPickerFrame from '../MapPickerFrame.js';
import AreaContextLayer, { useContextPoints } from './AreaContextLayer.js';
import AreaDraftLayer from './AreaDraftLayer.js';
import RadiusSlider from './RadiusSlider.js';

const SHAPES = ['polygon', 'circle'];
const OUTLINE_PROBLEMS = ['selfIntersecting', 'tooNarrow'];
// Keeps the corners of an existing area clear of the hint and the buttons.
const MAP_PADDING = { top: 56, right: 44, bottom: 0, left: 0 };

export default function AreaEditor({ location, dayTasks, canDrawPolygon, onChange, onClose }) {
  const { t } = useTranslation('task');
  const { haptics } = useDevice();
  const [undoStack, setUndoStack] = useState([]);
  const { shape, vertices, point, radiusM } = location;
  const problem = getTaskLocationProblem(location);
  const extentPoints = listLocationExtentPoints(location);
  const contextPoints = useContextPoints(dayTasks);
  const isAtVertexLimit = shape === 'polygon' && vertices.length >= MAX_VERTEX_COUNT;

  function getHintName() {
    if (isAtVertexLimit) return 'vertexLimit';
    if (problem !== null) return shape;
    // Native maps start a drag only after a long press, which users do not discover.
    return shape === 'polygon' ? 'moveVertex' : 'movePin';
  }

  function applyEdit(changes) {
    haptics.playSelection();
    setUndoStack([...undoStack, { shape, vertices, point }]);
    onChange({ ...location, ...changes });
  }

  function undoEdit() {
    onChange({ ...location, ...undoStack.at(-1) });
    setUndoStack(undoStack.slice(0, -1));
  }

  function handleMapPress(pressedPoint) {
    if (shape === 'circle') applyEdit({ point: pressedPoint });
    else if (!isAtVertexLimit) applyEdit({ vertices: [...vertices, pressedPoint] });
  }

  const rail = (
    <>
      <IconButton
        variant="rail"
        icon="trash-outline"
        label={t('area.clear')}
        isDisabled={extentPoints.length === 0}
        onPress={() => applyEdit(shape === 'circle' ? { point: null } : { vertices: [] })}
      />
      <IconButton
        variant="rail"
        icon="arrow-undo-outline"
        label={t('area.undo')}
        isDisabled={undoStack.length === 0}
        onPress={undoEdit}
      />
    </>
  );
  const controls = (
    <>
      {shape === 'circle' ? (
        <RadiusSlider
          radiusM={radiusM}
          onChange={(value) => onChange({ ...location, radiusM: value })}
        />
      ) : null}
      {canDrawPolygon ? (
        <SegmentedControl
          label={t('area.shape')}
          options={SHAPES.map((value) => ({ value, label: t(`area.shapes.${value}`) }))}
          value={shape}
          onChange={(value) => onChange({ ...location, shape: value })}
        />
      ) : null}
    </>
  );

  return (
    <MapPickerFrame
      title={t('area.title')}
      hint={t(`area.hints.${getHintName()}`)}
      error={OUTLINE_PROBLEMS.includes(problem) ? t(`validation.${problem}`) : null}
      rail={rail}
      controls={controls}
      isComplete={problem === null}
      onClose={onClose}
    >
      <AppMap
        initialPoints={extentPoints.length > 0 ? extentPoints : contextPoints}
        padding={MAP_PADDING}
        accessibilityLabel={t('area.mapLabel')}
        onPress={handleMapPress}
      >
        <AreaContextLayer tasks={dayTasks} onPress={handleMapPress} />
        <AreaDraftLayer location={location} onChange={applyEdit} />
      </AppMap>
    </MapPickerFrame>
  );
}
