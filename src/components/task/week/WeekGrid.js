// People by day. A cell opens its task, lists its tasks, or assigns one to that person and day.

import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { joinCaption } from '../../../utils/joinCaption.js';
import AppList from '../../ui/AppList.js';
import AppText from '../../ui/AppText.js';
import MenuSheet from '../../ui/MenuSheet.js';
import { SCENARIO_STYLES, formatTaskWindow } from '../taskPresentation.js';
import DayColumns from './DayColumns.js';
import WeekCell from './WeekCell.js';

function WeekRow({ row: { member, isFormer, cells }, getPressHandler }) {
  const { t } = useTranslation('weekPlan');
  const styles = useStyles(createStyles);
  const name = member.label ?? member.displayName;
  const titles = uniq(cells.flatMap(({ tasks }) => tasks.map(({ title }) => title)));

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.titles}>
          {joinCaption([isFormer && t('formerMember'), ...titles])}
        </AppText>
      </View>
      <DayColumns>
        {cells.map((cell) => (
          <WeekCell key={cell.startAt} name={name} cell={cell} onPress={getPressHandler(cell)} />
        ))}
      </DayColumns>
    </View>
  );
}

/** `rows` come from `buildWeekRows`. `onAssign` receives the Assign task screen's parameters. */
export default function WeekGrid({ rows, onAssign, ...listProps }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const [selection, setSelection] = useState(null);
  const openTask = ({ id }) => navigation.navigate('TaskDetail', { taskId: id });

  function getPressHandler({ member, isFormer }, cell) {
    if (cell.tasks.length > 1) return () => setSelection({ member, ...cell });
    if (cell.tasks.length === 1) return () => openTask(cell.tasks[0]);
    if (!onAssign || isFormer || formatters.getDayOffset(cell.startAt) < 0) return undefined;
    return () => onAssign({ dayStartTimes: [cell.startAt], assigneeIds: [member.id] });
  }

  return (
    <>
      <AppList
        data={rows}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item: row }) => (
          <WeekRow row={row} getPressHandler={(cell) => getPressHandler(row, cell)} />
        )}
        contentContainerStyle={styles.list}
        {...listProps}
      />
      {selection ? (
        <MenuSheet
          isOpen
          title={selection.member.displayName}
          message={formatters.formatWeekdayDate(selection.startAt)}
          items={selection.tasks.map((task) => ({
            key: task.id,
            label: task.title,
            icon: SCENARIO_STYLES[task.scenario].icon,
            caption: formatTaskWindow(task, formatters),
            onPress: () => openTask(task),
          }))}
          onClose={() => setSelection(null)}
        />
      ) : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { maxWidth: '70%' },
  titles: { flex: 1 },
});
