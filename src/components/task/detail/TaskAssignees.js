// A task's assignees. A manager or director also sees each one's progress.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext.js';
import { useTaskLeadCount } from '../../../hooks/useTaskResults.js';
import Avatar from '../../ui/Avatar.js';
import Row from '../../ui/Row.js';
import SectionHeader from '../../ui/SectionHeader.js';
import { LeadCount, LeadProgressBar } from '../TaskRow.js';

function AssigneeRow({ name, ...rowProps }) {
  return <Row leading={<Avatar name={name} />} title={name} {...rowProps} />;
}

function AssigneeProgressRow({ task, assigneeId, name }) {
  const progress = { leadCount: useTaskLeadCount(task, assigneeId), target: task.leadTarget };

  return (
    <AssigneeRow name={name} titleTrailing={<LeadCount {...progress} />}>
      {task.leadTarget > 0 ? <LeadProgressBar {...progress} /> : null}
    </AssigneeRow>
  );
}

export default function TaskAssignees({ task }) {
  const { t } = useTranslation('tasks');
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
          />
        ),
      )}
    </>
  );
}
