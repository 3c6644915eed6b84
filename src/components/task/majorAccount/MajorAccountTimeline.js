import { useTranslation } from 'react-i18next';

import { useMajorAccountFollowUps } from '../../../hooks/task/useMajorAccountFollowUps.js';
import Timeline from '../../lead/Timeline.js';

export default function MajorAccountTimeline({ task }) {
  const { t } = useTranslation('task');
  const followUps = useMajorAccountFollowUps(task);

  return (
    <Timeline
      {...followUps}
      title={t('majorAccount.followUps')}
      emptyMessage={t('majorAccount.noFollowUps')}
      nextAt={task.status === 'open' ? task.nextFollowUpAt : null}
    />
  );
}
