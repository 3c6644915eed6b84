// The user's, the team's or the project's results for a period, and the rankings.

import LoadError from '../components/app/LoadError.js';
import PerformanceHeader from '../components/ranking/PerformanceHeader.js';
import PeriodStepper from '../components/ranking/PeriodStepper.js';
import RankingList from '../components/ranking/RankingList.js';
import TrendSection from '../components/ranking/TrendSection.js';
import Screen from '../components/ui/Screen.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useOwnTrend } from '../hooks/ranking/useOwnTrend.js';
import { usePeriodSelection } from '../hooks/ranking/usePeriodSelection.js';
import { useRankingSelection } from '../hooks/ranking/useRankingSelection.js';

export default function PerformanceScreen() {
  const periodSelection = usePeriodSelection('day');
  const { period } = periodSelection;
  const isPaused = !useIsScreenVisible();
  const trend = useOwnTrend(periodSelection, { isPaused });
  const ranking = useRankingSelection(periodSelection, { isPaused });

  function retryQueries() {
    trend.retry();
    ranking.retry();
  }

  const header = (
    <>
      <PerformanceHeader period={period} ranking={ranking} />
      <PeriodStepper periodSelection={periodSelection} />
      {trend.error ? (
        <LoadError error={trend.error} onRetry={retryQueries} />
      ) : (
        <TrendSection trend={trend} />
      )}
    </>
  );

  if (trend.error && ranking.rows.length === 0) {
    return (
      <Screen hasBanner isScrollable>
        {header}
      </Screen>
    );
  }
  return (
    <Screen hasBanner hasGutter={false}>
      <RankingList ranking={ranking} period={period} header={header} />
    </Screen>
  );
}
