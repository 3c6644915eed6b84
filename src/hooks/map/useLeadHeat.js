import { useMemo, useState } from 'react';

import { DEFAULT_HEAT_DAY_COUNT, getHeatRange } from '../../../domain/map/heatScope.js';
import { listSourcePoints } from '../../../domain/map/leadHeat.js';
import { MAX_HEAT_LEAD_COUNT, buildHeatLeadsQuery } from '../../services/queries/leadHeat.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns the source `points` of the leads in `scope`, and the filters that select them. */
export function useLeadHeat({ scope, isPaused }) {
  const [dayCount, setDayCount] = useState(DEFAULT_HEAT_DAY_COUNT);
  const [isQualifiedOnly, setIsQualifiedOnly] = useState(false);
  const range = getHeatRange(useToday(), dayCount);
  const { data, isLoading, error, retry } = useLiveQuery(buildHeatLeadsQuery({ scope, ...range }), {
    isPaused,
  });
  const points = useMemo(
    () => listSourcePoints(data ?? [], { isQualifiedOnly }),
    [data, isQualifiedOnly],
  );

  return {
    points,
    isTruncated: data?.length === MAX_HEAT_LEAD_COUNT,
    dayCount,
    setDayCount,
    isQualifiedOnly,
    setIsQualifiedOnly,
    isLoading,
    error,
    retry,
  };
}
