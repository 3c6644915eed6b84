// Tells a user whom someone else took out of a team why the app has changed, and what did not upload.

import { useTranslation } from 'react-i18next';

import { usePreference } from '../../hooks/app/usePreference.js';
import { useDescribeQueueItem, useUploadQueue } from '../../hooks/queue/useUploadQueue.js';
import Banner from '../ui/Banner.js';

const MAX_TITLE_COUNT = 3;

function OpenRemovalNotice({ teamName, onDismiss }) {
  const { t } = useTranslation('team');
  const describeItem = useDescribeQueueItem();
  const entries = useUploadQueue().entries.filter((entry) => entry.type !== 'route');
  const titles = entries.slice(0, MAX_TITLE_COUNT).map((entry) => describeItem(entry).title);
  const remainingCount = entries.length - titles.length;
  if (remainingCount > 0) titles.push(t('removalNotice.moreTitles', { count: remainingCount }));
  const hasUnsentRecords = entries.length > 0;

  return (
    <Banner
      tone={hasUnsentRecords ? 'warning' : 'info'}
      title={t('removalNotice.title', { teamName })}
      message={t(hasUnsentRecords ? 'removalNotice.unsentMessage' : 'removalNotice.message', {
        titles: titles.join(t('removalNotice.titleSeparator')),
      })}
      actionLabel={t('ui:dismiss')}
      onAction={onDismiss}
    />
  );
}

export default function RemovalNotice() {
  const [teamName, setTeamName] = usePreference('removedFromTeamName');

  if (teamName === null) return null;
  return <OpenRemovalNotice teamName={teamName} onDismiss={() => setTeamName(null)} />;
}
