import { useMemo, useState } from 'react';

import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { listSourcePoints } from '../../../domain/map/leadHeat.js';
import { MAX_HEAT_LEAD_COUNT, buildHeatLeadsQuery } from '../../services/queries/leadHeat.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { usePeriodSelection } from '../ranking/usePeriodSelection.js';

/**
 * Returns the source `points` of the leads in `scope`, and the period and the `filter` that select
 * them: null, 'qualified' or a stage.
 */
export function useLeadHeat({ scope, isPaused }) {
  const periodSelection = usePeriodSelection('month');
  const [filter, setFilter] = useState(null);
  const minStage = ERP_STATUSES.includes(filter) ? filter : null;
  const { data, isLoading, error, retry } = useLiveQuery(
    buildHeatLeadsQuery({ scope, ...periodSelection.period, minStage }),
    { isPaused },
  );
  const points = useMemo(
    () => listSourcePoints(data ?? [], { isQualifiedOnly: filter === 'qualified' }),
    [data, filter],
  );

  return {
    points,
    isTruncated: data?.length === MAX_HEAT_LEAD_COUNT,
    periodSelection,
    filter,
    setFilter,
    isLoading,
    error,
    retry,
  };
}
