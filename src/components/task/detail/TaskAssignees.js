// A task's assignees. A manager or director also sees each one's progress, and can press a row when
// `onOpenAssignee(userId)` is set.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext.js';
import { useTaskLeadCount } from '../../../hooks/task/useTaskResults.js';
import Avatar from '../../ui/Avatar.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import SectionHeader from '../../ui/SectionHeader.js';
import { LeadCount, LeadProgressBar } from '../TaskRow.js';

function AssigneeRow({ name, ...rowProps }) {
  return <Row leading={<Avatar name={name} />} title={name} {...rowProps} />;
}

function AssigneeProgressRow({ task, assigneeId, name, onPress }) {
  const progress = { leadCount: useTaskLeadCount(task, assigneeId), target: task.leadTarget };

  return (
    <AssigneeRow
      name={name}
      titleTrailing={<LeadCount {...progress} />}
      trailing={onPress ? <Icon name="chevron-forward" size={16} color="textSecondary" /> : null}
      onPress={onPress}
    >
      {task.leadTarget > 0 ? <LeadProgressBar {...progress} /> : null}
    </AssigneeRow>
  );
}

export default function TaskAssignees({ task, onOpenAssignee }) {
  const { t } = useTranslation('task');
  const { role } = useSession().profile;

  return (
    <>
      <SectionHeader title={t('detail.assignees')} />
      {task.assigneeIds.map((id, index) =>
        role === 'prospector' ? (
          <AssigneeRow key={id} name={task.assigneeNames[index]} />
        ) : (
          <AssigneeProgressRow
            key={id}
            task={task}
            assigneeId={id}
            name={task.assigneeNames[index]}
            onPress={onOpenAssignee ? () => onOpenAssignee(id) : undefined}
          />
        ),
      )}
    </>
  );
}
