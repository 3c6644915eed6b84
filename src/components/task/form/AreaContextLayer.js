// The sales office and the other tasks of the chosen days, as children of AppMap.

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaskCenter, listTaskExtentPoints } from '../../../../domain/task/task.js';
import { useSession } from '../../../context/SessionContext.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import MapMarker from '../../map/MapMarker.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import TaskAreaLayer from '../TaskAreaLayer.js';

function LabelMarker({ point, label, icon, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <MapMarker
      point={point}
      redrawKey={label}
      accessibilityLabel={label}
      onPress={onPress && (() => onPress(point))}
    >
      <View style={styles.label}>
        {icon ? <Icon name={icon} size={12} color="accentText" /> : null}
        <AppText
          variant="footnote"
          weight="medium"
          color="textPrimary"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {label}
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
  const salesOfficePoint = useSalesOfficePoint();

  return (
    <>
      {tasks.map((task) => (
        <Fragment key={task.id}>
          <TaskAreaLayer task={task} color="info" />
          <LabelMarker point={getTaskCenter(task)} label={task.title} onPress={onPress} />
        </Fragment>
      ))}
      <LabelMarker
        point={salesOfficePoint}
        label={t('places.salesOffice')}
        icon="home"
        onPress={onPress}
      />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  label: {
    maxWidth: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
});
