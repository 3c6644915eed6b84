// One person's day: empty, one task, or a count of tasks that is marked when they overlap.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';
import Touchable from '../../ui/Touchable.js';
import { SCENARIO_STYLES } from '../taskPresentation.js';

function getCellState({ tasks, hasOverlap }) {
  if (tasks.length === 0) return 'empty';
  return hasOverlap ? 'overlap' : 'planned';
}

function getAppearance({ tasks, hasOverlap }) {
  if (hasOverlap) return { icon: 'warning-outline', tone: 'danger' };
  if (tasks.length > 1) return { icon: 'layers-outline', tone: 'neutral' };
  return SCENARIO_STYLES[tasks[0].scenario];
}

function TaskTile({ cell }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const { tasks, hasOverlap } = cell;
  const { icon, tone } = getAppearance(cell);
  const color = tone === 'neutral' ? 'textPrimary' : tones[tone].color;

  return (
    <View
      style={[styles.tile, { backgroundColor: tones[tone].tint }, hasOverlap && styles.overlap]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="footnote"
        weight="medium"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {tasks.length > 1 ? `×${tasks.length}` : tasks[0].title}
      </AppText>
    </View>
  );
}

/** An empty `cell` without `onPress` is a day that cannot be planned. */
export default function WeekCell({ name, cell, onPress }) {
  const { t } = useTranslation('weekPlan');
  const styles = useStyles(createStyles);
  const { formatWeekdayDate } = useFormatters();
  const { startAt, tasks } = cell;
  const titles = tasks.map(({ title }) => title).join(t('listSeparator'));

  return (
    <Touchable
      aria-label={t(`cells.${getCellState(cell)}`, {
        name,
        day: formatWeekdayDate(startAt),
        titles,
      })}
      disabled={!onPress}
      onPress={onPress}
      style={styles.cell}
    >
      {tasks.length > 0 ? (
        <TaskTile cell={cell} />
      ) : (
        <View style={[styles.tile, styles.empty, onPress && styles.plannable]}>
          {onPress ? <Icon name="add" size={16} color="textSecondary" /> : null}
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  cell: { flex: 1, minWidth: 0, padding: 1.5 },
  tile: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 1,
    borderRadius: radii.banner,
  },
  overlap: { borderWidth: 1.5, borderColor: colors.danger },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.divider },
  plannable: { borderColor: colors.buttonBorder },
});
