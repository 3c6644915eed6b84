// The virtualized rows of a `useRankingSelection` result, below a scrolling `header`.

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import AppList from '../ui/AppList.js';
import EmptyState from '../ui/EmptyState.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import RankingHeader from './RankingHeader.js';
import RankingRow from './RankingRow.js';

function RankingPlaceholder({ ranking: { isLoading, error, retry } }) {
  const { t } = useTranslation('ranking');

  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (isLoading) return <SkeletonRows count={3} />;
  return (
    <EmptyState
      isCompact
      illustration="ranking"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

export default function RankingList({ ranking, header }) {
  const navigation = useNavigation();
  const { profile } = useSession();
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const { rows, ownRow, getTeamName } = ranking;

  function scrollToOwnRow() {
    listRef.current.scrollToIndex({ index: ownRow.rank - 1, viewPosition: 0.5, animated: true });
  }

  function openSubject({ subjectType, subjectId, periodType }) {
    if (subjectType === 'member') navigation.navigate('Leads', { ownerId: subjectId });
    else if (profile.role === 'manager') navigation.navigate('Team');
    else navigation.navigate('TeamOverview', { teamId: subjectId, periodType });
  }

  function renderRow({ item: row }) {
    const isOwn = row === ownRow;
    const isSupervised =
      profile.role === 'director' || (profile.role === 'manager' && row.teamId === profile.teamId);
    return (
      <View style={styles.gutter}>
        <RankingRow
          row={row}
          topScore={rows[0].score}
          rowCount={rows.length}
          teamName={getTeamName(row)}
          isOwn={isOwn}
          onPress={isSupervised ? () => openSubject(row) : undefined}
        />
      </View>
    );
  }

  return (
    <AppList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.subjectId}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.gutter}>
          {header}
          <RankingHeader ranking={ranking} onShowOwnRow={scrollToOwnRow} />
          {rows.length === 0 ? <RankingPlaceholder ranking={ranking} /> : null}
        </View>
      }
    />
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingBottom: spacing.xl },
  gutter: { paddingHorizontal: spacing.gutter },
});
