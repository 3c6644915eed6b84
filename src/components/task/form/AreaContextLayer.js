// The sales office and the other tasks of the chosen days, as children of AppMap.

import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaskCenter, listTaskExtentPoints } from '../../../../domain/task/task.js';
import { useSession } from '../../../context/SessionContext.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { LABEL_HEIGHT, MAX_LABEL_WIDTH, arrangeAreaLabels } from '../../../utils/areaLabels.js';
import MapMarker from '../../map/MapMarker.js';
import { MapZoomContext } from '../../map/MapZoomContext.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import TaskAreaLayer from '../TaskAreaLayer.js';

// Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`.
const TOP_ANCHOR = { x: 0.5, y: 0 };

function LabelMarker({ point, text, icon, topOffset, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <MapMarker
      point={point}
      anchor={TOP_ANCHOR}
      centerOffset={{ x: 0, y: (topOffset + LABEL_HEIGHT) / 2 }}
      redrawKey={`${text}/${topOffset}`}
      accessibilityLabel={text}
      onPress={onPress && (() => onPress(point))}
    >
      <View style={[styles.label, { marginTop: topOffset }]}>
        {icon ? <Icon name={icon} size={12} color="accentText" /> : null}
        <AppText
          variant="footnote"
          weight="medium"
          color="textPrimary"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </MapMarker>
  );
}

function useSalesOfficePoint() {
  const { centerLat, centerLng } = useSession().project;
  return { lat: centerLat, lng: centerLng };
}

/** Returns the points that a map must contain to show the layer. Without tasks its default does. */
export function useContextPoints(tasks) {
  const salesOfficePoint = useSalesOfficePoint();
  return tasks.length > 0 ? [salesOfficePoint, ...tasks.flatMap(listTaskExtentPoints)] : [];
}

/** A marker takes the taps on it from the map, so it passes its point to `onPress`. */
export default function AreaContextLayer({ tasks, onPress }) {
  const { t } = useTranslation('weekPlan');
  const zoomLevel = useContext(MapZoomContext);
  const labels = [
    {
      id: 'salesOffice',
      point: useSalesOfficePoint(),
      text: t('places.salesOffice'),
      icon: 'home',
    },
    ...tasks.map((task) => ({ id: task.id, point: getTaskCenter(task), text: task.title })),
  ];

  return (
    <>
      {tasks.map((task) => (
        <TaskAreaLayer key={task.id} task={task} color="info" />
      ))}
      {arrangeAreaLabels(labels, zoomLevel).map(({ id, ...label }) => (
        <LabelMarker key={id} {...label} onPress={onPress} />
      ))}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
});
