// Every visit, update and planned follow-up of the user's own leads.

import { useTranslation } from 'react-i18next';

import AgendaList from '../components/agenda/AgendaList.js';
import ReminderPermissionBanner from '../components/reminder/ReminderPermissionBanner.js';
import TextLink from '../components/ui/TextLink.js';
import { useAgenda } from '../hooks/agenda/useAgenda.js';

export default function AgendaScreen() {
  const { t } = useTranslation('reminder');
  const agenda = useAgenda();
  const markAllLink = <TextLink label={t('updates.markAllSeen')} onPress={agenda.markAllSeen} />;

  return (
    <AgendaList
      agenda={agenda}
      headline={t('agenda.headline')}
      emptyTitle={t('agenda.emptyTitle')}
      emptyMessage={t('agenda.emptyMessage')}
      action={agenda.groups.updates.length > 0 ? markAllLink : null}
      banner={<ReminderPermissionBanner />}
    />
  );
}
