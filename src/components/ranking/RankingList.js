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
import SourceRow from './SourceRow.js';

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

export default function RankingList({ ranking, period, header }) {
  const navigation = useNavigation();
  const { profile } = useSession();
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const { rows, ownRow, isBySource } = ranking;

  function scrollToOwnRow() {
    listRef.current.scrollToIndex({ index: ownRow.rank - 1, viewPosition: 0.5, animated: true });
  }

  function canOpenLeads(row) {
    if (row.rank === null) return false;
    if (profile.role === 'prospector') return row.subjectId === profile.id;
    return profile.role === 'director' || row.teamIds.includes(profile.teamId);
  }

  function renderRow({ item: row }) {
    const openLeads = () => navigation.navigate('ResultLeads', { row, period });
    return (
      <View style={styles.gutter}>
        {isBySource ? (
          <SourceRow row={row} topLeadCount={rows[0].leadCount} onPress={openLeads} />
        ) : (
          <RankingRow
            row={row}
            topScore={rows[0].score}
            rowCount={rows.length}
            isOwn={row === ownRow}
            onPress={canOpenLeads(row) ? openLeads : undefined}
          />
        )}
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
          <RankingHeader
            ranking={ranking}
            periodType={period.periodType}
            onShowOwnRow={scrollToOwnRow}
          />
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
