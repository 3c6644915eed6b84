import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { toSearchToken } from '../../../domain/lead/leadSearch.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';

/**
 * Returns the lead list's memoized `filter`. `teamId`, `ownerId` and `status` are the route's
 * params, so that other screens can preset them. `clearCount` counts the calls of `clearFilter`.
 */
export function useLeadFilter() {
  const navigation = useNavigation();
  const { profile } = useSession();
  const { teamId = null, ownerId = null, status = null } = useRoute().params ?? {};
  const [searchText, setSearchText] = useState('');
  const [clearCount, setClearCount] = useState(0);

  const scope = useMemo(
    () => ({ teamId, userId: ownerId, ...getScope(profile) }),
    [profile, teamId, ownerId],
  );
  const searchToken = toSearchToken(searchText);
  const filter = useMemo(() => ({ scope, status, searchToken }), [scope, status, searchToken]);

  function clearFilter() {
    setSearchText('');
    setClearCount(clearCount + 1);
    navigation.setParams({ teamId: null, ownerId: null, status: null });
  }

  return {
    filter,
    isFiltered: [teamId, ownerId, status, searchToken].some(Boolean),
    clearCount,
    setSearchText,
    changeFilter: navigation.setParams,
    clearFilter,
  };
}
