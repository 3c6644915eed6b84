// Home's section of the follow-ups that are overdue or due today.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { usePlannedFollowUps } from '../../hooks/usePlannedFollowUps.js';
import { useSession } from '../../context/SessionContext.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import DueLeadRow from './DueLeadRow.js';

const MAX_ROW_COUNT = 3;

function NothingDue({ nextLead }) {
  const { t } = useTranslation('reminders');
  const { formatDayTime } = useFormatters();
  const message = nextLead
    ? t('due.next', { name: nextLead.name, time: formatDayTime(nextLead.nextFollowUpAt) })
    : t('due.emptyMessage');
  return (
    <EmptyState isCompact illustration="leads" title={t('due.emptyTitle')} message={message} />
  );
}

export default function FollowUpsDueSection() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { role } = useSession().profile;
  const { leadsByGroup, isLoading, error, retry } = usePlannedFollowUps();
  const dueLeads = [...leadsByGroup.overdue, ...leadsByGroup.today];
  const plannedCount = dueLeads.length + leadsByGroup.upcoming.length;
  // Most managers own no leads.
  if (role !== 'prospector' && plannedCount === 0) return null;

  function renderContent() {
    if (dueLeads.length > 0) {
      return dueLeads
        .slice(0, MAX_ROW_COUNT)
        .map((lead) => <DueLeadRow key={lead.id} lead={lead} />);
    }
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    return isLoading ? (
      <SkeletonRows count={2} />
    ) : (
      <NothingDue nextLead={leadsByGroup.upcoming[0]} />
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('due.title')}
        actionLabel={plannedCount > 0 ? t('seeAll', { total: plannedCount }) : null}
        onAction={() => navigation.navigate('FollowUpsDue')}
      />
      {renderContent()}
    </View>
  );
}
