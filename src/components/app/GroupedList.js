// A virtualized list of `groups`, each `{ title, items }`. An empty group is omitted.

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppList from '../ui/AppList.js';
import Badge from '../ui/Badge.js';
import SectionHeader from '../ui/SectionHeader.js';

export default function GroupedList({ groups, header, getKey, renderItem }) {
  const styles = useStyles(createStyles);
  const rows = groups
    .filter((group) => group.items.length > 0)
    .flatMap((group) => [
      { type: 'header', key: group.title, group },
      ...group.items.map((item) => ({ type: 'item', key: getKey(item), item })),
    ]);

  function renderRow({ item: row }) {
    if (row.type === 'item') return renderItem(row.item);
    const { title, items } = row.group;
    return <SectionHeader title={title} trailing={<Badge label={String(items.length)} />} />;
  }

  return (
    <AppList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
