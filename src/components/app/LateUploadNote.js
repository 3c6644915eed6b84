// Tells a supervisor when a lead, follow-up, check-in or shift arrived, if that was late.

import { useTranslation } from 'react-i18next';

import { isUploadedLate } from '../../../domain/clock/lateUpload.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import IconCaption from '../ui/IconCaption.js';

function UploadTime({ record }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const key = record.startedAt ? 'lateUpload.shift' : 'lateUpload.record';

  return (
    <IconCaption
      icon="time-outline"
      color="warning"
      text={t(key, { time: preventLineBreaks(formatDayTime(record.uploadedAt)) })}
    />
  );
}

export default function LateUploadNote({ record }) {
  const isSupervisor = useSession().profile.role !== 'prospector';
  return isSupervisor && record && isUploadedLate(record) ? <UploadTime record={record} /> : null;
}
