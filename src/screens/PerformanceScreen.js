// The user's, the team's or the project's results for a period, and the rankings.

import { useState } from 'react';

import LoadError from '../components/app/LoadError.js';
import PerformanceHeader from '../components/ranking/PerformanceHeader.js';
import PeriodControl from '../components/ranking/PeriodControl.js';
import RankingList from '../components/ranking/RankingList.js';
import TrendSection from '../components/ranking/TrendSection.js';
import Screen from '../components/ui/Screen.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useOwnTrend } from '../hooks/ranking/useOwnTrend.js';
import { useRankingSelection } from '../hooks/ranking/useRankingSelection.js';

export default function PerformanceScreen() {
  const [periodType, setPeriodType] = useState('day');
  const isPaused = !useIsScreenVisible();
  const trend = useOwnTrend(periodType, { isPaused });
  const ranking = useRankingSelection(periodType, { isPaused });

  function retryQueries() {
    trend.retry();
    ranking.retry();
  }

  const header = (
    <>
      <PerformanceHeader periodType={periodType} rankingRows={ranking.rows} />
      <PeriodControl value={periodType} onChange={setPeriodType} />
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
      <RankingList ranking={ranking} header={header} />
    </Screen>
  );
}
