// The shifts, tasks and check-ins behind one cell. None of them is purged with the day's route.

import { useTranslation } from 'react-i18next';

import { isUploadedLate } from '../../../domain/clock/lateUpload.js';
import { getOldestReplayDayAt } from '../../../domain/replay/routeReplay.js';
import { ROUTE_RETENTION_DAYS } from '../../../domain/shift/retention.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import IconCaption from '../ui/IconCaption.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import Sheet from '../ui/Sheet.js';
import { MARK_STYLES } from './marks.js';

function MarkNote({ field, text }) {
  const { icon, tone } = MARK_STYLES[field];
  return <IconCaption icon={icon} color={tone} text={text} />;
}

function UploadNote({ record }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();

  if (!isUploadedLate(record)) return null;
  const time = formatDayTime(record.uploadedAt);
  return <MarkNote field="lateUploadCount" text={t('lateUpload.record', { time })} />;
}

function ShiftRow({ span: { shift, startAt, endAt, endCause, isLeftRunning } }) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatTime } = useFormatters();

  return (
    <Row
      leading={<IconCircle icon="walk-outline" tone="success" />}
      title={t(endCause === 'running' ? 'day.runningShift' : 'day.shift')}
      caption={`${formatTime(startAt)}–${formatTime(endAt)} · ${formatDuration(endAt - startAt)}`}
      footnote={
        <>
          {isLeftRunning ? (
            <MarkNote field="leftRunningCount" text={t(`day.endCauses.${endCause}`)} />
          ) : null}
          <UploadNote record={shift} />
        </>
      }
    />
  );
}

function AssignmentRow({ assignment, onPress }) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatTime } = useFormatters();
  const { task, startAt, endAt, outcome, arrivedAt, isCheckInMissed } = assignment;
  const hours = `${formatTime(startAt)}–${formatTime(endAt)}`;

  return (
    <Row
      leading={<IconCircle icon="flag-outline" tone="accent" />}
      title={task.title}
      caption={outcome === 'onTime' ? `${hours} · ${t('day.onTime')}` : hours}
      footnote={
        <>
          {outcome === 'absent' ? <MarkNote field="absenceCount" text={t('day.absent')} /> : null}
          {outcome === 'late' ? (
            <MarkNote
              field="lateStartCount"
              text={t('day.late', { duration: formatDuration(arrivedAt - startAt) })}
            />
          ) : null}
          {isCheckInMissed ? (
            <MarkNote field="missedCheckInCount" text={t('day.missedCheckIn')} />
          ) : null}
        </>
      }
      trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

function CheckInRow({ checkIn }) {
  const { t } = useTranslation('attendance');
  const { formatTime } = useFormatters();

  return (
    <Row
      leading={<IconCircle icon="camera-outline" tone="info" />}
      title={t('day.checkIn', { time: formatTime(checkIn.createdAt) })}
      caption={checkIn.taskTitle}
      footnote={<UploadNote record={checkIn} />}
    />
  );
}

export default function DaySheet({ row, day, onNavigate, onClose }) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatWeekdayDate } = useFormatters();
  const isRouteKept = day.startAt >= getOldestReplayDayAt(useToday().startAt);
  const hasShift = day.spans.length > 0;
  const duration = formatDuration(day.figures.workedMinutes * MINUTE_MS);
  const replayParams = { userId: row.userId, userName: row.name, dayStartAt: day.startAt };

  const routeAction = isRouteKept ? (
    <Button
      icon="play-outline"
      label={t('day.replay')}
      onPress={() => onNavigate('RouteReplay', replayParams)}
    />
  ) : (
    <AppText variant="caption" align="center">
      {t('day.routePurged', { days: ROUTE_RETENTION_DAYS })}
    </AppText>
  );

  return (
    <Sheet
      isOpen
      title={row.name}
      message={`${formatWeekdayDate(day.startAt)} · ${hasShift ? duration : t('day.noShift')}`}
      footer={hasShift ? routeAction : null}
      onClose={onClose}
    >
      {day.spans.map((span) => (
        <ShiftRow key={span.shift.id} span={span} />
      ))}
      {day.assignments.map((assignment) => (
        <AssignmentRow
          key={`${assignment.task.id}/${assignment.startAt}`}
          assignment={assignment}
          onPress={() => onNavigate('TaskDetail', { taskId: assignment.task.id })}
        />
      ))}
      {day.checkIns.map((checkIn) => (
        <CheckInRow key={checkIn.id} checkIn={checkIn} />
      ))}
    </Sheet>
  );
}
