// A place is a task's title. Its latest task supplies its area.

import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Returns the latest of `tasks` for each title, newest first. Titles containing `text` lead. */
export function listEarlierPlaces(tasks, text) {
  const searchText = text.trim().toLowerCase();
  const isMatch = ({ title }) => title.toLowerCase().includes(searchText);
  const latestTasks = uniqBy(orderBy(tasks, ['startAt'], ['desc']), ({ title }) => title);
  return orderBy(latestTasks, [isMatch], ['desc']);
}
