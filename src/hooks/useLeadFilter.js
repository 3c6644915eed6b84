import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { toSearchToken } from '../../domain/leadSearch.js';
import { getScope } from '../../domain/scope.js';
import { useSession } from '../context/SessionContext.js';

const SEARCH_DEBOUNCE_MS = 300;

/**
 * Returns the lead list's memoized `filter`. `teamId`, `ownerId` and `status` are the route's
 * params, so that other screens can preset them. A search is debounced when it reads the server.
 */
export function useLeadFilter() {
  const navigation = useNavigation();
  const { profile } = useSession();
  const { teamId = null, ownerId = null, status = null } = useRoute().params ?? {};
  const [searchText, setSearchText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const scope = useMemo(
    () => ({ teamId, userId: ownerId, ...getScope(profile) }),
    [profile, teamId, ownerId],
  );
  const searchToken = toSearchToken(scope.userId === profile.id ? searchText : debouncedText);
  const filter = useMemo(() => ({ scope, status, searchToken }), [scope, status, searchToken]);

  function clearFilter() {
    setSearchText('');
    setDebouncedText('');
    navigation.setParams({ teamId: null, ownerId: null, status: null });
  }

  return {
    filter,
    isFiltered: [teamId, ownerId, status, searchToken].some(Boolean),
    searchText,
    setSearchText,
    changeFilter: navigation.setParams,
    clearFilter,
  };
}
