// Tells a user whom someone else took out of a team why the app has changed.

import { useTranslation } from 'react-i18next';

import { usePreference } from '../../hooks/app/usePreference.js';
import Banner from '../ui/Banner.js';

export default function RemovalNotice() {
  const { t } = useTranslation('team');
  const [teamName, setTeamName] = usePreference('removedFromTeamName');

  if (teamName === null) return null;
  return (
    <Banner
      title={t('removalNotice.title', { teamName })}
      message={t('removalNotice.message')}
      actionLabel={t('ui:dismiss')}
      onAction={() => setTeamName(null)}
    />
  );
}
