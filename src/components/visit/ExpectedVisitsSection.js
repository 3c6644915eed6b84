// A supervisor's section of the visits that the team or the project expects, and its no-shows.

import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import { useTranslation } from 'react-i18next';

import { selectPreviewItems } from '../../../domain/agenda/agenda.js';
import { isBookingRefused } from '../../../domain/visit/booking.js';
import { useExpectedVisits } from '../../hooks/visit/useExpectedVisits.js';
import AgendaPreview from '../agenda/AgendaPreview.js';

const MAX_ROW_COUNT = 3;

export default function ExpectedVisitsSection() {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const agenda = useExpectedVisits();
  const { visitsToday, noShows, laterVisits } = agenda.groups;
  // A refused booking needs action today, whatever its day.
  const [refusedVisits, otherVisits] = partition(laterVisits, ({ lead }) => isBookingRefused(lead));

  return (
    <AgendaPreview
      title={t('expected.title')}
      agenda={agenda}
      items={selectPreviewItems([visitsToday, noShows, refusedVisits], otherVisits, MAX_ROW_COUNT)}
      onSeeAll={() => navigation.navigate('ExpectedVisits')}
    />
  );
}
