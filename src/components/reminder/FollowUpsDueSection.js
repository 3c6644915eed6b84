// Home's section of the follow-ups that are overdue or due today.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { usePlannedFollowUps } from '../../hooks/reminder/usePlannedFollowUps.js';
import LoadError from '../app/LoadError.js';
import PartialListBanner from '../lead/PartialListBanner.js';
import EmptyState from '../ui/EmptyState.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import DueLeadRow from './DueLeadRow.js';

const MAX_ROW_COUNT = 3;

function NothingDue({ nextLead }) {
  const { t } = useTranslation('reminder');
  const { formatDayTime } = useFormatters();
  const message = nextLead
    ? t('due.next', { name: nextLead.name, time: formatDayTime(nextLead.nextFollowUpAt) })
    : t('due.emptyMessage');
  return (
    <EmptyState isCompact illustration="leads" title={t('due.emptyTitle')} message={message} />
  );
}

export default function FollowUpsDueSection() {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { role } = useSession().profile;
  const { leadsByGroup, isPartial, isLoading, error, retry } = usePlannedFollowUps();
  const dueLeads = [...leadsByGroup.overdue, ...leadsByGroup.today];
  const plannedCount = dueLeads.length + leadsByGroup.upcoming.length;
  // Most managers own no leads.
  if (role !== 'prospector' && plannedCount === 0) return null;

  function renderStatus() {
    const isEmpty = dueLeads.length === 0;
    if (isEmpty && isLoading) return <SkeletonRows count={2} />;
    if (isEmpty && error) return <LoadError isCompact error={error} onRetry={retry} />;
    if (isPartial) return <PartialListBanner />;
    return isEmpty ? <NothingDue nextLead={leadsByGroup.upcoming[0]} /> : null;
  }

  return (
    <View>
      <SectionHeader
        title={t('due.title')}
        actionLabel={plannedCount > 0 ? t('seeAll', { count: plannedCount }) : null}
        onAction={() => navigation.navigate('FollowUpsDue')}
      />
      {dueLeads.slice(0, MAX_ROW_COUNT).map((lead) => (
        <DueLeadRow key={lead.id} lead={lead} />
      ))}
      {renderStatus()}
    </View>
  );
}
