// A team's members and today's tasks, for a director.

import { useTranslation } from 'react-i18next';

import { useIsScreenVisible } from '../../hooks/app/useIsScreenVisible.js';
import { useRanking } from '../../hooks/ranking/useRanking.js';
import { useTeamActivity } from '../../hooks/overview/useTeamActivity.js';
import LoadError from '../app/LoadError.js';
import { TaskProgressRow } from '../task/TeamTaskRow.js';
import EmptyState from '../ui/EmptyState.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TeamMembersSection from './TeamMembersSection.js';

export default function TeamActivity({ teamId, periodType, onOpenMember, onOpenTasks }) {
  const { t } = useTranslation('home');
  const isPaused = !useIsScreenVisible();
  const { members, tasks, isReady, error, retry } = useTeamActivity({ teamId, isPaused });
  const ranking = useRanking({ periodType, subjectType: 'member', teamId, isPaused });

  if (!isReady) {
    return (
      <>
        <SectionHeader title={t('team.members')} />
        {error ? <LoadError isCompact error={error} onRetry={retry} /> : <SkeletonRows />}
      </>
    );
  }
  return (
    <>
      <TeamMembersSection members={members} ranking={ranking} onOpenMember={onOpenMember} />
      <SectionHeader
        title={t('task:today.title')}
        actionLabel={t('task:today.allTasks')}
        onAction={onOpenTasks}
      />
      {tasks.length === 0 ? (
        <EmptyState
          isCompact
          illustration="tasks"
          title={t('team.noTasksTitle')}
          message={t('team.noTasksMessage')}
        />
      ) : null}
      {tasks.map((task) => (
        <TaskProgressRow key={task.id} task={task} />
      ))}
    </>
  );
}
