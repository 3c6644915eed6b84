// Every planned follow-up of the user: overdue, due today and upcoming.

import { useTranslation } from 'react-i18next';

import GroupedList from '../components/app/GroupedList.js';
import LoadError from '../components/app/LoadError.js';
import PartialListBanner from '../components/lead/PartialListBanner.js';
import DueLeadRow from '../components/reminder/DueLeadRow.js';
import ReminderPermissionBanner from '../components/reminder/ReminderPermissionBanner.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useToday } from '../hooks/app/useClock.js';
import { useFormatters } from '../hooks/app/useFormatters.js';
import { usePlannedFollowUps } from '../hooks/reminder/usePlannedFollowUps.js';

export default function FollowUpsDueScreen({ navigation }) {
  const { t } = useTranslation('reminder');
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const { leadsByGroup, isPartial, isLoading, error, retry } = usePlannedFollowUps();
  const groups = Object.entries(leadsByGroup).map(([group, items]) => ({
    title: t(`list.groups.${group}`),
    items,
  }));
  const topBar = <TopBar onBack={navigation.goBack} />;
  const heading = (
    <ScreenHeader overline={formatWeekdayDate(today.startAt)} headline={t('list.headline')} />
  );

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <LoadError error={error} onRetry={retry} />;
    if (isPartial) return <PartialListBanner />;
    return (
      <EmptyState
        illustration="leads"
        title={t('list.emptyTitle')}
        message={t('due.emptyMessage')}
      />
    );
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
            <ReminderPermissionBanner />
            {isPartial ? <PartialListBanner /> : null}
          </>
        }
        getKey={(lead) => lead.id}
        renderItem={(lead) => <DueLeadRow lead={lead} />}
      />
    </Screen>
  );
}
