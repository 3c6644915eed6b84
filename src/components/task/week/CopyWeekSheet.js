// Previews the tasks that the previous week adds to the week of `weekStartAt`, and creates them.

import { groupBy } from 'es-toolkit/array/groupBy';
import { useTranslation } from 'react-i18next';

import { WEEK_MS } from '../../../../domain/task/weekPlan.js';
import { useDevice } from '../../../context/DeviceContext.js';
import { useIsOnline } from '../../../hooks/app/useConnection.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useWeekCopy } from '../../../hooks/task/useWeekPlan.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import { joinCaption } from '../../../utils/joinCaption.js';
import LoadError from '../../app/LoadError.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/Banner.js';
import ConfirmSheet from '../../ui/ConfirmSheet.js';
import EmptyState from '../../ui/EmptyState.js';
import IconCircle from '../../ui/IconCircle.js';
import Row from '../../ui/Row.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import { SCENARIO_STYLES } from '../taskPresentation.js';

/** Copies that differ only in their day share a row. */
function CopyRows({ copies }) {
  const { t } = useTranslation('weekPlan');
  const { formatPattern, formatTime } = useFormatters();
  const separator = t('listSeparator');
  const formatHours = ({ startAt, endAt }) => `${formatTime(startAt)}–${formatTime(endAt)}`;
  const groups = groupBy(copies, (copy) =>
    JSON.stringify([copy.title, formatHours(copy), copy.assigneeIds]),
  );

  return Object.entries(groups).map(([key, tasks]) => (
    <Row
      key={key}
      leading={<IconCircle {...SCENARIO_STYLES[tasks[0].scenario]} />}
      title={tasks[0].title}
      caption={joinCaption([
        tasks.map(({ startAt }) => formatPattern(startAt, 'EEE')).join(separator),
        formatHours(tasks[0]),
      ])}
      footnote={
        <AppText variant="caption" weight="medium" color="textPrimary">
          {tasks[0].assigneeNames.join(separator)}
        </AppText>
      }
    />
  ));
}

function CopyPreview({ copies, formerAssignees, isLoading, error, retry }) {
  const { t } = useTranslation('weekPlan');
  const names = formerAssignees.map(({ displayName }) => displayName).join(t('listSeparator'));

  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (isLoading) return <SkeletonRows count={3} />;
  return (
    <>
      {names ? (
        <Banner
          tone="warning"
          icon="person-remove-outline"
          message={t('copy.skipped', { names })}
        />
      ) : null}
      <CopyRows copies={copies} />
      {copies.length === 0 ? (
        <EmptyState
          isCompact
          illustration="tasks"
          title={t('copy.emptyTitle')}
          message={t('copy.emptyMessage')}
        />
      ) : null}
    </>
  );
}

export default function CopyWeekSheet({ weekStartAt, onCopied, onClose }) {
  const { t } = useTranslation('weekPlan');
  const { haptics } = useDevice();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const { submission, isSynced, ...preview } = useWeekCopy({
    weekStartAt,
    onCopied() {
      haptics.playSuccess();
      onCopied();
    },
  });
  const count = preview.isLoading || preview.error ? 0 : preview.copies.length;
  // After a lost response the copies arrive by the listener, and the failure no longer applies.
  const failure = isOnline ? getErrorMessage(t, submission.error) : t('common:needsConnection');

  return (
    <ConfirmSheet
      isOpen
      title={t('copy.title', {
        firstDay: formatDate(weekStartAt),
        lastDay: formatDate(weekStartAt + WEEK_MS - 1),
      })}
      confirmLabel={count > 0 ? t('assignTasks', { count }) : t('task:assign')}
      isBusy={submission.isBusy}
      isDisabled={count === 0 || !isSynced}
      error={count > 0 ? failure : null}
      onConfirm={submission.run}
      onClose={onClose}
    >
      <CopyPreview {...preview} />
    </ConfirmSheet>
  );
}
