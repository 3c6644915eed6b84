// A task as a manager or director sees it: its assignees and the whole team's leads.

import { useTranslation } from 'react-i18next';

import { isMajorAccount } from '../../../domain/task/task.js';
import {
  calculateQualifiedPercent,
  calculateTeamTarget,
} from '../../../domain/task/taskResults.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useTaskLeadCount, useTeamTaskResults } from '../../hooks/task/useTaskResults.js';
import { joinCaption } from '../../utils/joinCaption.js';
import AppText from '../ui/AppText.js';
import Skeleton from '../ui/Skeleton.js';
import TaskRow from './TaskRow.js';
import { formatTaskWindow } from './taskPresentation.js';

function TeamTaskRow({ task, teamName, leadCount = null, children }) {
  const { t } = useTranslation('task');
  const formatters = useFormatters();
  const count = task.assigneeNames.length;
  const caption = joinCaption([
    teamName,
    isMajorAccount(task) ? t('kinds.majorAccount') : formatTaskWindow(task, formatters),
    count === 1 ? task.assigneeNames[0] : t('assigneeCount', { count }),
    task.status === 'done' && t('phases.done'),
  ]);

  return (
    <TaskRow task={task} caption={caption} leadCount={leadCount} target={calculateTeamTarget(task)}>
      {children}
    </TaskRow>
  );
}

export function TaskProgressRow({ task, teamName }) {
  return <TeamTaskRow task={task} teamName={teamName} leadCount={useTaskLeadCount(task)} />;
}

function ResultsSummary({ results, error }) {
  const { t } = useTranslation('task');

  if (results === null && error)
    return <AppText variant="caption">{t('results.unavailable')}</AppText>;
  if (results === null) return <Skeleton width="60%" height={18} />;
  return (
    <AppText variant="caption" weight="medium" color="textPrimary">
      {joinCaption([
        t('results.qualifiedPercent', { percent: calculateQualifiedPercent(results) }),
        t('results.visitCount', { count: results.visitCount }),
        t('results.signingCount', results),
      ])}
    </AppText>
  );
}

export function TaskResultsRow({ task, teamName }) {
  const { results, error } = useTeamTaskResults(task);

  return (
    <TeamTaskRow task={task} teamName={teamName} leadCount={results?.leadCount}>
      {results?.leadCount === 0 ? null : <ResultsSummary results={results} error={error} />}
    </TeamTaskRow>
  );
}
