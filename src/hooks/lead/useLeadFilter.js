import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getLeadPeriod } from '../../../domain/lead/leadFilter.js';
import { toSearchToken } from '../../../domain/lead/leadSearch.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';

const EMPTY_PARAMS = {
  teamId: null,
  ownerId: null,
  status: null,
  intention: null,
  source: null,
  periodName: null,
};

/**
 * Returns the lead list's memoized `filter`. The keys of `EMPTY_PARAMS` are the route's params, so
 * that other screens can preset them; `source` is `{ id, title }`. `clearCount` counts the calls
 * of `clearFilter`.
 */
export function useLeadFilter() {
  const navigation = useNavigation();
  const { profile, project } = useSession();
  const { teamId, ownerId, status, intention, source, periodName } = {
    ...EMPTY_PARAMS,
    ...useRoute().params,
  };
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [clearCount, setClearCount] = useState(0);

  const scope = useMemo(
    () => ({ teamId, userId: ownerId, ...getScope(profile) }),
    [profile, teamId, ownerId],
  );
  const searchToken = toSearchToken(searchText);
  const period = useMemo(
    () => periodName && getLeadPeriod(periodName, today.startAt, project.utcOffsetMinutes),
    [periodName, today.startAt, project.utcOffsetMinutes],
  );
  const filter = useMemo(
    () => ({ scope, status, intention, source, period, searchToken }),
    [scope, status, intention, source, period, searchToken],
  );

  function clearFilter() {
    setSearchText('');
    setClearCount(clearCount + 1);
    navigation.setParams(EMPTY_PARAMS);
  }

  return {
    filter,
    periodName,
    isFiltered: [teamId, ownerId, status, intention, source, periodName, searchToken].some(Boolean),
    clearCount,
    setSearchText,
    changeFilter: navigation.setParams,
    clearFilter,
  };
}
