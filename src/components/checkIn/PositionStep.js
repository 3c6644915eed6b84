// Shows the distance to the task's point as the user walks. The camera opens only in range.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCheckInPosition } from '../../hooks/checkIn/useCheckIn.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useTrackingSettings } from '../../hooks/shift/useTrackingSettings.js';
import MapMarker from '../map/MapMarker.js';
import TaskMap from '../task/TaskMap.js';
import { TASK_KIND_STYLES, getTaskKind } from '../task/taskPresentation.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import Button from '../ui/Button.js';
import Skeleton from '../ui/Skeleton.js';
import CheckInFrame from './CheckInFrame.js';
import CheckInProblem from './CheckInProblem.js';

const SETTINGS_PROBLEMS = ['servicesOff', 'denied', 'approximate'];

function RangeBadge({ isInRange }) {
  const { t } = useTranslation('checkIn');
  const label = t(isInRange ? 'position.inRange' : 'problemTitles.outsideRadius');
  const liveRegionProps = useLiveRegion(label);

  return (
    <View {...liveRegionProps}>
      <Badge hasDot label={label} tone={isInRange ? 'success' : 'danger'} />
    </View>
  );
}

function DistanceSummary({ task, position }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();

  if (position === null) {
    return (
      <View style={styles.summary}>
        <AppText variant="overline">{t('position.distanceLabel')}</AppText>
        <Skeleton width={130} height={46} />
        <AppText color="textSecondary">{t('position.locating')}</AppText>
      </View>
    );
  }

  const { problem, distanceM } = position;
  const isInRange = problem === null;
  return (
    <View style={styles.summary}>
      <AppText variant="overline">{t('position.distanceLabel')}</AppText>
      <View style={styles.distance}>
        <AppText variant="display" color={isInRange ? 'textPrimary' : 'danger'}>
          {formatDistance(distanceM)}
        </AppText>
        <RangeBadge isInRange={isInRange} />
      </View>
      <AppText color="textSecondary">
        {t(isInRange ? 'position.inRangeMessage' : 'errors.outsideRadius', {
          distanceM,
          radiusM: task.radiusM,
        })}
      </AppText>
    </View>
  );
}

export default function PositionStep({ task, onOpenCamera }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles(createStyles);
  const { openLocationSettings } = useTrackingSettings();
  const { position, measure } = useCheckInPosition(task);
  const problem = position?.problem;
  const measureAction = { icon: 'refresh', label: t('position.measureAgain'), onPress: measure };

  if (problem && problem !== 'outsideRadius') {
    const action = SETTINGS_PROBLEMS.includes(problem)
      ? { label: t('common:actions.openSettings'), onPress: () => openLocationSettings(problem) }
      : measureAction;
    return <CheckInProblem task={task} problem={problem} illustration="location" {...action} />;
  }

  const action = problem
    ? measureAction
    : { icon: 'camera-outline', label: t('camera.open'), onPress: onOpenCamera };
  return (
    <CheckInFrame
      task={task}
      step="position"
      footer={<Button {...action} isBusy={position === null} />}
    >
      <DistanceSummary task={task} position={position} />
      <TaskMap
        task={task}
        icon={TASK_KIND_STYLES[getTaskKind(task)].icon}
        extraPoints={problem ? [position.fix] : []}
        accessibilityLabel={t('position.mapLabel')}
        style={styles.map}
      >
        {position ? (
          <MapMarker point={position.fix} accessibilityLabel={t('position.ownMarker')}>
            <View style={styles.ownMarker} />
          </MapMarker>
        ) : null}
      </TaskMap>
    </CheckInFrame>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  summary: { minHeight: 116, gap: spacing.xs },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  map: { flexGrow: 1, minHeight: 160 },
  ownMarker: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.info,
  },
});
