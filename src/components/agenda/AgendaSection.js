// Home's one list of the visits, updates and follow-ups of the user's own leads.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectPreviewItems } from '../../../domain/agenda/agenda.js';
import { useSession } from '../../context/SessionContext.js';
import { useAgenda } from '../../hooks/agenda/useAgenda.js';
import AgendaPreview from './AgendaPreview.js';

// Fits under the shift card and the featured task on a screen of 844 points.
const MAX_ROW_COUNT = 4;

export default function AgendaSection() {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { role } = useSession().profile;
  const agenda = useAgenda();
  const { visitsToday, noShows, updates, overdue, today, laterVisits } = agenda.groups;
  const dueLists = [visitsToday, noShows, updates, [...overdue, ...today]];
  const isEmpty = Object.values(agenda.groups).every((items) => items.length === 0);
  // Most managers own no leads, so a failure to load them is not worth a section.
  if (role !== 'prospector' && isEmpty) return null;

  return (
    <AgendaPreview
      title={t('agenda.title')}
      agenda={agenda}
      items={selectPreviewItems(dueLists, laterVisits, MAX_ROW_COUNT)}
      onSeeAll={() => navigation.navigate('Agenda')}
    />
  );
}
