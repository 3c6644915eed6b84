// The Live map's list of members.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import ListPanel from './ListPanel.js';
import MemberListRow from './MemberListRow.js';

function ListPlaceholder({ activity: { isReady, error, retry } }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isManager = useSession().profile.role === 'manager';

  if (error !== null) return <LoadError isCompact error={error} onRetry={retry} />;
  if (!isReady) return <SkeletonRows count={3} />;
  return (
    <EmptyState
      isCompact
      illustration="team"
      title={t('members.emptyTitle')}
      message={t('members.emptyMessage')}
      actionLabel={isManager ? t('members.invite') : null}
      actionIcon="qr-code-outline"
      onAction={() => navigation.navigate('Invite')}
    />
  );
}

export default function MemberList({ activity, hasTeamNames, onSelect }) {
  const { t } = useTranslation('map');
  const members = activity.isReady ? activity.members : [];

  return (
    <ListPanel
      title={t('members.title')}
      caption={members.length > 0 ? t('members.count', { count: members.length }) : null}
      data={members}
      renderItem={({ item }) => (
        <MemberListRow member={item} hasTeamName={hasTeamNames} onSelect={onSelect} />
      )}
      ListEmptyComponent={<ListPlaceholder activity={activity} />}
    />
  );
}
