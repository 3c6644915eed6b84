// People by day. Rows show one week at a time, and a row expands to its whole month.

import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import { listMonthWeeks } from '../../../domain/attendance/monthWeeks.js';
import { DAY_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppList from '../ui/AppList.js';
import DaySheet from './DaySheet.js';
import PersonRow from './PersonRow.js';
import WeekHeader from './WeekHeader.js';

const WEEK_HEADER_ITEM = { userId: 'weekHeader' };
const STICKY_INDEXES = [0];

export default function AttendanceList({ attendance: { month, rows, now }, header }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();
  const isOwnMonth = profile.role === 'prospector';
  const weeks = listMonthWeeks(month, project.utcOffsetMinutes);
  const todayIndex = Math.floor((now - month.startAt) / DAY_MS);
  const currentWeekIndex = weeks.findIndex((week) => week.includes(todayIndex));
  const [weekIndex, setWeekIndex] = useState(Math.max(0, currentWeekIndex));
  const [expandedIds, setExpandedIds] = useState([]);
  const [openCell, setOpenCell] = useState(null);
  const openRow = rows.find(({ userId }) => userId === openCell?.userId);

  function openScreen(screenName, params) {
    setOpenCell(null);
    navigation.navigate(screenName, params);
  }

  function renderItem({ item: row }) {
    if (row === WEEK_HEADER_ITEM) {
      const onChange = isOwnMonth ? null : setWeekIndex;
      return <WeekHeader month={month} weeks={weeks} weekIndex={weekIndex} onChange={onChange} />;
    }
    const { userId } = row;
    const isExpanded = isOwnMonth || expandedIds.includes(userId);
    return (
      <PersonRow
        row={row}
        weeks={isExpanded ? weeks : [weeks[weekIndex]]}
        isExpanded={isExpanded}
        onToggle={isOwnMonth ? null : () => setExpandedIds(xor(expandedIds, [userId]))}
        onOpenDay={(dayIndex) => setOpenCell({ userId, dayIndex })}
      />
    );
  }

  return (
    <>
      <AppList
        data={[WEEK_HEADER_ITEM, ...rows]}
        keyExtractor={({ userId }) => userId}
        getItemType={(item) => (item === WEEK_HEADER_ITEM ? 'header' : 'person')}
        renderItem={renderItem}
        stickyHeaderIndices={STICKY_INDEXES}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      {openRow ? (
        <DaySheet
          row={openRow}
          day={openRow.days[openCell.dayIndex]}
          onNavigate={openScreen}
          onClose={() => setOpenCell(null)}
        />
      ) : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  list: { paddingBottom: spacing.xl },
});
