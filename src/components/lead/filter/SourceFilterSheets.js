// Picks the source task of the lead list. `value` is null for any source, or `{ id, title }`.

import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';

import { isMajorAccount } from '../../../../domain/task/task.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useOwnLeads } from '../../../hooks/lead/useOwnLeads.js';
import { useCurrentTasks } from '../../../hooks/task/useCurrentTasks.js';
import { useTaskList } from '../../../hooks/task/useTaskList.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import TextLink from '../../ui/TextLink.js';
import FilterSheet from './FilterSheet.js';

// The option value null already means any source.
const NO_TASK_VALUE = 'noTask';

/** `sources` are `{ id, title, caption }`. The first copy of a task wins. */
function SourceSheet({ sources, value, onChange, ...sheetProps }) {
  const { t } = useTranslation('lead');
  const allSources = uniqBy([{ id: null, title: t('form.noTask') }, ...sources], ({ id }) => id);
  const options = allSources.map(({ id, title, caption }) => ({
    value: id ?? NO_TASK_VALUE,
    label: title,
    caption,
  }));

  function selectSource(id) {
    const source = allSources.find((candidate) => (candidate.id ?? NO_TASK_VALUE) === id);
    onChange(source ? { id: source.id, title: source.title } : null);
  }

  return (
    <FilterSheet
      {...sheetProps}
      options={[{ value: null, label: t('list.allSources') }, ...options]}
      value={value && (value.id ?? NO_TASK_VALUE)}
      onChange={selectSource}
    />
  );
}

/** Offers the sources of the user's own leads, so it works offline. */
export function OwnSourceSheet(sheetProps) {
  const { t } = useTranslation('task');
  const { formatDay } = useFormatters();
  const { majorAccountTasks } = useCurrentTasks();
  const latestLeads = uniqBy(useOwnLeads().leads, (lead) => lead.sourceTaskId);
  const sources = latestLeads.map(({ sourceTaskId: id, sourceTaskTitle, createdAt }) => {
    const majorAccount = majorAccountTasks.find((task) => task.id === id);
    return majorAccount
      ? { id, title: majorAccount.title, caption: t('kinds.majorAccount') }
      : { id, title: sourceTaskTitle, caption: formatDay(createdAt) };
  });

  return <SourceSheet sources={sources} {...sheetProps} />;
}

/** Offers the tasks and major accounts of `scope`, a page at a time. */
export function TeamSourceSheet({ scope, ...sheetProps }) {
  const { t } = useTranslation('task');
  const { formatDay } = useFormatters();
  const lists = [
    useTaskList({ group: 'today', scope }),
    useTaskList({ group: 'majorAccounts', scope }),
    useTaskList({ group: 'past', scope }),
  ];
  const sources = lists
    .flatMap((list) => list.tasks)
    .map((task) => ({
      id: task.id,
      title: task.title,
      caption: isMajorAccount(task) ? t('kinds.majorAccount') : formatDay(task.startAt),
    }));
  const isLoading = lists.some((list) => list.isLoading);

  function loadMore() {
    for (const list of lists) list.loadMore();
  }

  return (
    <SourceSheet sources={sources} error={lists.find((list) => list.error)?.error} {...sheetProps}>
      {isLoading ? <SkeletonRows count={2} /> : null}
      {!isLoading && lists.some((list) => list.hasMore) ? (
        <TextLink label={t('lead:list.olderSources')} onPress={loadMore} />
      ) : null}
    </SourceSheet>
  );
}
