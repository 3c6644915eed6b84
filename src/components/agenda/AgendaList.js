// A screen with every item of an `agenda`, by group.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import GroupedList from '../app/GroupedList.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TopBar from '../ui/TopBar.js';
import AgendaRow from './AgendaRow.js';

/** `action` goes in the top bar and `banner` above the rows. */
export default function AgendaList({ agenda, headline, emptyTitle, emptyMessage, action, banner }) {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const { isLoading, error, retry } = agenda;
  const groups = Object.entries(agenda.groups).map(([group, items]) => ({
    title: t(`agenda.groups.${group}`),
    items,
  }));
  const topBar = <TopBar onBack={navigation.goBack} trailing={action} />;
  const heading = <ScreenHeader overline={formatWeekdayDate(today.startAt)} headline={headline} />;

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <LoadError error={error} onRetry={retry} />;
    return <EmptyState illustration="leads" title={emptyTitle} message={emptyMessage} />;
  }

  if (groups.every((group) => group.items.length === 0)) {
    return (
      <Screen isScrollable header={topBar}>
        {heading}
        {renderEmptyState()}
      </Screen>
    );
  }

  return (
    <Screen header={topBar} hasGutter={false}>
      <GroupedList
        groups={groups}
        header={
          <>
            {heading}
            {banner}
            {error ? <LoadError isCompact error={error} onRetry={retry} /> : null}
          </>
        }
        getKey={(item) => item.key}
        renderItem={(item) => <AgendaRow item={item} />}
      />
    </Screen>
  );
}
