// One event of the replayed day. The row moves the replay to it, and its button opens the record.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { INTENTION_TONES } from '../../theme/tones.js';
import LateUploadNote from '../app/LateUploadNote.js';
import IconButton from '../ui/IconButton.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

const CIRCLE_PROPS = {
  start: { icon: 'footsteps-outline', tone: 'success' },
  end: { icon: 'flag-outline', tone: 'neutral' },
  latest: { icon: 'location-outline', tone: 'neutral' },
  stop: { icon: 'pause', tone: 'info' },
  gap: { icon: 'unlink-outline', tone: 'warning' },
  checkIn: { icon: 'camera-outline', tone: 'success' },
};

export default function ReplayEventRow({ event, onSeek, onOpen }) {
  const { t } = useTranslation('replay');
  const { formatDuration, formatTime } = useFormatters();
  const { type, startAt, durationMs = 0, lead, checkIn, shift } = event;
  const recordName = lead?.name ?? checkIn?.taskTitle;
  const description = t(`events.${type}`, { duration: formatDuration(durationMs) });
  const startTime = formatTime(startAt);
  const time = durationMs === 0 ? startTime : `${startTime}–${formatTime(startAt + durationMs)}`;
  const circleProps = lead
    ? { text: lead.intention, tone: INTENTION_TONES[lead.intention] }
    : CIRCLE_PROPS[type];

  return (
    <Row
      leading={<IconCircle {...circleProps} />}
      title={recordName ?? description}
      caption={recordName ? `${time} · ${description}` : time}
      footnote={<LateUploadNote record={lead ?? checkIn ?? shift} />}
      onPress={() => onSeek(event)}
      testID="replay-event"
      action={
        recordName ? (
          <IconButton
            icon={lead ? 'chevron-forward' : 'image-outline'}
            label={t(`open.${type}`, { name: recordName })}
            onPress={() => onOpen(event)}
          />
        ) : null
      }
    />
  );
}
