// The polygon or circle that is being drawn, with draggable handles.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPolygonProblem } from '../../../../domain/task/taskArea.js';
import { toLocationFields } from '../../../../domain/task/taskForm.js';
import { useTheme } from '../../../context/ThemeContext.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import MapMarker from '../../map/MapMarker.js';
import MapPolyline from '../../map/MapPolyline.js';
import PinMarker from '../../map/PinMarker.js';
import AppText from '../../ui/AppText.js';
import TaskAreaLayer from '../TaskAreaLayer.js';

function PolygonDraft({ location, onChange }) {
  const { t } = useTranslation('task');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { vertices } = location;
  const problem = getPolygonProblem(vertices);

  function moveVertex(movedIndex, point) {
    onChange({
      vertices: vertices.map((vertex, index) => (index === movedIndex ? point : vertex)),
    });
  }

  return (
    <>
      {vertices.length === 2 ? (
        <MapPolyline points={vertices} strokeColor={colors.accent} strokeWidth={2} />
      ) : null}
      {problem === 'tooFewVertices' ? null : (
        <TaskAreaLayer task={toLocationFields(location)} color={problem ? 'danger' : 'accent'} />
      )}
      {vertices.map((vertex, index) => (
        <MapMarker
          key={index}
          point={vertex}
          accessibilityLabel={t('area.vertex', { number: index + 1 })}
          onDragEnd={(point) => moveVertex(index, point)}
        >
          <View style={styles.vertex}>
            <AppText variant="footnote" weight="semibold" color="onAccent" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
        </MapMarker>
      ))}
    </>
  );
}

/** `onChange` receives the changed fields of `location`. */
export default function AreaDraftLayer({ location, onChange }) {
  const { t } = useTranslation('task');

  if (location.shape === 'polygon') return <PolygonDraft location={location} onChange={onChange} />;
  if (location.point === null) return null;

  return (
    <>
      <TaskAreaLayer task={toLocationFields(location)} />
      <PinMarker
        point={location.point}
        accessibilityLabel={t('area.pin')}
        onDragEnd={(point) => onChange({ point })}
      />
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  vertex: {
    width: 26,
    height: 26,
    margin: 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
