// A task's badges, title and map, and its time window, radius, target and instructions.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { isMajorAccount } from '../../../../domain/task/task.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import Badge from '../../ui/Badge.js';
import Banner from '../../ui/Banner.js';
import ScreenHeader from '../../ui/ScreenHeader.js';
import TaskMap from '../TaskMap.js';
import TaskStatusBadge from '../TaskStatusBadge.js';
import { TASK_KIND_STYLES, formatTaskWindow, getTaskKind } from '../taskPresentation.js';
import DetailGrid from './DetailGrid.js';
import DirectionsButton from './DirectionsButton.js';

const MAX_MAP_HEIGHT = 280;
const MAP_HEIGHT_RATIO = 1 / 3;

export default function TaskOverview({ task }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { height } = useWindowDimensions();
  const { area, radiusM, leadTarget } = task;
  const kind = getTaskKind(task);
  const { icon, tone } = TASK_KIND_STYLES[kind];

  return (
    <>
      {task.rejection ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(t, task.rejection)}
          onPress={() => navigation.navigate('UploadQueue')}
          style={styles.banner}
        />
      ) : null}
      <View style={styles.badges}>
        <Badge label={t(`kinds.${kind}`)} tone={tone} />
        {isMajorAccount(task) ? null : (
          <Badge label={t(`scenarios.${task.scenario}`)} tone="neutral" />
        )}
        <TaskStatusBadge task={task} />
      </View>
      <ScreenHeader title={task.title} />
      <View>
        <TaskMap
          task={task}
          icon={icon}
          accessibilityLabel={t('detail.mapLabel', { title: task.title })}
          style={{ height: Math.min(MAX_MAP_HEIGHT, height * MAP_HEIGHT_RATIO) }}
        />
        {task.status === 'open' ? <DirectionsButton task={task} /> : null}
      </View>
      {isMajorAccount(task) ? null : (
        <DetailGrid
          items={[
            { label: t('detail.window'), value: formatTaskWindow(task, formatters) },
            {
              label: t('detail.radius'),
              value: area === null && formatters.formatDistance(radiusM),
            },
            {
              label: t('detail.target'),
              value: t(leadTarget > 0 ? 'detail.targetEach' : 'detail.noTarget', { leadTarget }),
            },
            { label: t('form.instructions'), value: task.instructions, isFullWidth: true },
          ]}
        />
      )}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginBottom: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
});
