// The team's earlier places as chips. `onSelect` receives the latest task at the place.

import { useTranslation } from 'react-i18next';

import { getScope } from '../../../../domain/scope.js';
import { listEarlierPlaces } from '../../../../domain/task/earlierPlaces.js';
import { useSession } from '../../../context/SessionContext.js';
import { useCurrentTasks } from '../../../hooks/task/useCurrentTasks.js';
import { useTaskList } from '../../../hooks/task/useTaskList.js';
import Chip from '../../ui/Chip.js';
import ChipRow from '../../ui/ChipRow.js';
import Field from '../../ui/Field.js';
import { SCENARIO_STYLES } from '../taskPresentation.js';

export default function EarlierPlaces({ title, needsPoint, selectedTitle, onSelect }) {
  const { t } = useTranslation('weekPlan');
  const { assignedTasks } = useCurrentTasks();
  const past = useTaskList({ group: 'past', scope: getScope(useSession().profile) });
  const usableTasks = [...assignedTasks, ...past.tasks].filter(
    ({ area }) => !needsPoint || area === null,
  );
  const places = listEarlierPlaces(usableTasks, title);

  if (places.length === 0 && !past.hasMore) return null;
  return (
    <Field label={t('places.label')}>
      <ChipRow>
        {places.map((task) => (
          <Chip
            key={task.title}
            label={task.title}
            icon={SCENARIO_STYLES[task.scenario].icon}
            isSelected={task.title === selectedTitle}
            onPress={() => onSelect(task)}
          />
        ))}
        {past.hasMore ? (
          <Chip
            label={t('places.loadOlder')}
            icon="time-outline"
            isDisabled={past.isLoading}
            onPress={past.loadMore}
          />
        ) : null}
      </ChipRow>
    </Field>
  );
}
