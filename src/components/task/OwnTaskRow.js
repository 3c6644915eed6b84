// A prospector's task: their own progress, and the check-in that is due, made or missed.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { calculateDistanceM } from '../../../domain/geo.js';
import { getTaskPoint, isMajorAccount } from '../../../domain/task/task.js';
import { useCheckInState } from '../../hooks/checkIn/useCheckInState.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useTrackingState } from '../../hooks/shift/useTracking.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import { CHECK_IN_TONES } from '../checkIn/CheckInStatus.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import Button from '../ui/Button.js';
import TaskRow from './TaskRow.js';
import { formatTaskWindow, getTaskKind } from './taskPresentation.js';

export default function OwnTaskRow({ task, leadCount, ...rowProps }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { isDue, isMissed, todayCheckIn } = useCheckInState(task);
  // The tracker has a fix only on shift.
  const distance = useTrackingState(({ lastFix }) =>
    isDue && lastFix
      ? formatters.formatDistance(calculateDistanceM(lastFix, getTaskPoint(task)))
      : null,
  );

  const caption = joinCaption([
    !isDue && t(task.status === 'done' ? 'phases.done' : `kinds.${getTaskKind(task)}`),
    isMajorAccount(task)
      ? formatters.formatDay(task.createdAt)
      : formatTaskWindow(task, formatters),
    distance && preventLineBreaks(t('distanceAway', { distance })),
  ]);
  const checkInButton = (
    <Button
      variant="outline"
      size="small"
      label={t('checkIn:action')}
      accessibilityHint={task.title}
      onPress={() => navigation.navigate('CheckIn', { taskId: task.id })}
    />
  );

  return (
    <TaskRow
      task={task}
      caption={caption}
      leadCount={leadCount}
      target={task.leadTarget}
      action={isDue ? checkInButton : null}
      {...rowProps}
    >
      {isMissed ? <Badge label={t('checkIn:missed')} tone="danger" /> : null}
      {todayCheckIn ? (
        <AppText variant="caption" color={CHECK_IN_TONES[todayCheckIn.status]}>
          {t(`checkIn:summaries.${todayCheckIn.status}`, {
            time: formatters.formatTime(todayCheckIn.createdAt),
          })}
        </AppText>
      ) : null}
    </TaskRow>
  );
}
