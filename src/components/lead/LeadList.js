// The rows of a `list` from useLeadList, under `header`. `selection` is from useLeadSelection.
// Other props go to the empty state.

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import AppList from '../ui/AppList.js';
import CheckMark from '../ui/CheckMark.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import LeadListEmptyState from './LeadListEmptyState.js';
import LeadRow from './LeadRow.js';

// On a shorter screen, a full-size empty state would push its button out of view.
const MIN_FULL_SIZE_HEIGHT = 740;

const LeadListRow = memo(function LeadListRow({ lead, isSelecting, isSelected, onToggle }) {
  const navigation = useNavigation();

  function openLead() {
    Keyboard.dismiss();
    navigation.navigate('LeadDetail', { leadId: lead.id });
  }

  const toggleLead = () => onToggle(lead);
  const modeProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        trailing: <CheckMark isChecked={isSelected} />,
        onPress: toggleLead,
      }
    : { onPress: openLead };
  // Without `onLongPress` in both modes, releasing the press that starts the selection would undo it.
  return <LeadRow lead={lead} testID="lead-row" onLongPress={toggleLead} {...modeProps} />;
});

function getLeadId(lead) {
  return lead.id;
}

function ListPlaceholder({ list, ...emptyStateProps }) {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  if (list.isLoading) return <SkeletonRows count={7} />;
  if (list.error)
    return <LoadError isCompact={isCompact} error={list.error} onRetry={list.retry} />;
  return <LeadListEmptyState isCompact={isCompact} {...emptyStateProps} />;
}

export default function LeadList({ list, filter, header, selection, ...emptyStateProps }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  function renderItem({ item: lead }) {
    return (
      <LeadListRow
        lead={lead}
        isSelecting={selection.isActive}
        isSelected={selection.leadIds.has(lead.id)}
        onToggle={selection.toggle}
      />
    );
  }

  return (
    <AppList
      ref={listRef}
      testID="lead-list"
      data={list.leads}
      renderItem={renderItem}
      keyExtractor={getLeadId}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListPlaceholder list={list} {...emptyStateProps} />}
      ListFooterComponent={list.hasMore ? <SkeletonRows count={2} /> : null}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
