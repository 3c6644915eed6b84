// Where a lead came from: its task, and its point on a small map.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canOpenSourceTask } from '../../../domain/lead/lead.js';
import { useSession } from '../../context/SessionContext.js';
import { useSourceTaskTitle } from '../../hooks/lead/useSourceTaskTitle.js';
import { useCurrentTasks } from '../../hooks/task/useCurrentTasks.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppMap from '../map/AppMap.js';
import PinMarker from '../map/PinMarker.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';

export default function LeadSource({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { majorAccountTasks } = useCurrentTasks();
  const canOpenTask = canOpenSourceTask(lead, useSession().profile, majorAccountTasks);
  const sourceTaskTitle = useSourceTaskTitle(lead);
  const point = lead.sourceLat === null ? null : { lat: lead.sourceLat, lng: lead.sourceLng };

  function openTask() {
    navigation.navigate('TaskDetail', { taskId: lead.sourceTaskId });
  }

  return (
    <View>
      <SectionHeader title={t('detail.source')} />
      <Card style={styles.card}>
        {point ? (
          <AppMap
            isInteractive={false}
            initialPoints={[point]}
            accessibilityLabel={t('detail.sourceMap')}
            style={styles.map}
          >
            <PinMarker point={point} icon="person" />
          </AppMap>
        ) : null}
        <Row
          leading={
            <IconCircle icon="flag-outline" tone={lead.sourceTaskId ? 'accent' : 'neutral'} />
          }
          title={sourceTaskTitle ?? t('form.noTask')}
          caption={point ? t('form.sourceTask') : t('detail.noSourcePoint')}
          trailing={canOpenTask ? <Icon name="chevron-forward" size={16} /> : null}
          hasDivider={false}
          onPress={canOpenTask ? openTask : undefined}
          style={styles.task}
        />
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  card: { marginTop: spacing.xs, padding: 0, overflow: 'hidden' },
  map: { height: 148 },
  task: { paddingHorizontal: 14 },
});
