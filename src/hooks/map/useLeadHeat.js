import { useMemo, useState } from 'react';

import { listSourcePoints } from '../../../domain/map/leadHeat.js';
import { getPeriodRange } from '../../../domain/period.js';
import { useSession } from '../../context/SessionContext.js';
import { MAX_HEAT_LEAD_COUNT, buildHeatLeadsQuery } from '../../services/queries/leadHeat.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns the source `points` of the leads in `scope`, and the filters that select them. */
export function useLeadHeat({ scope, isPaused }) {
  const { utcOffsetMinutes } = useSession().project;
  const [periodType, setPeriodType] = useState('week');
  const [isQualifiedOnly, setIsQualifiedOnly] = useState(false);
  const range = getPeriodRange(periodType, useToday().startAt, utcOffsetMinutes);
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
    periodType,
    setPeriodType,
    isQualifiedOnly,
    setIsQualifiedOnly,
    isLoading,
    error,
    retry,
  };
}
