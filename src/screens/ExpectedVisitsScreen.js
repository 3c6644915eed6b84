// Every expected visit and recent no-show of a supervisor's team or project.

import { useTranslation } from 'react-i18next';

import AgendaList from '../components/agenda/AgendaList.js';
import { useExpectedVisits } from '../hooks/visit/useExpectedVisits.js';

export default function ExpectedVisitsScreen() {
  const { t } = useTranslation('visit');

  return (
    <AgendaList
      agenda={useExpectedVisits()}
      headline={t('expected.headline')}
      emptyTitle={t('expected.emptyTitle')}
      emptyMessage={t('expected.emptyMessage')}
    />
  );
}
