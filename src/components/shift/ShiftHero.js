// The prospector's hero card: the shift, today's figures, and the two main actions.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../../hooks/app/useClock.js';
import { useDayRoute } from '../../hooks/replay/useDayRoute.js';
import { useDayShifts } from '../../hooks/replay/useDayShifts.js';
import { useIsScreenVisible } from '../../hooks/app/useIsScreenVisible.js';
import { useOwnRanking } from '../../hooks/ranking/useRanking.js';
import { useRecordedLeads } from '../../hooks/lead/useRecordedLeads.js';
import { useExpiredShiftSummary } from '../../hooks/shift/useExpiredShiftSummary.js';
import { useStartShift } from '../../hooks/shift/useStartShift.js';
import { useActiveShift } from '../../hooks/shift/useTracking.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import HeroCard from '../ui/HeroCard.js';
import StatRow from '../ui/StatRow.js';
import ShiftStatus from './ShiftStatus.js';
import StartShiftSheets from './StartShiftSheets.js';
import StopShiftSheet from './StopShiftSheet.js';

function hasLoaded({ isLoading, error }) {
  return !isLoading && error === null;
}

function TodayFigures({ shift, onOpenRoute }) {
  const { t } = useTranslation('shift');
  const { userId } = useSession();
  const today = useToday();
  // A listener would download the current hour's segment again after each uploaded point.
  const isPaused = !useIsScreenVisible();
  const { shifts } = useDayShifts({ userId, dayStartAt: today.startAt, isPaused });
  const { route, isComplete } = useDayRoute({
    userId,
    dayStartAt: today.startAt,
    shifts,
    isPaused,
  });
  const { leads, serverCount, ...leadsStatus } = useRecordedLeads(today);
  const { counts, rank, ...rankingStatus } = useOwnRanking('day');
  // The ranking also counts the leads that have since passed to another team.
  const leadCount = leads.length + Math.max(counts.leadCount - serverCount, 0);
  const isLeadCountKnown = hasLoaded(leadsStatus) || leadCount > 0;

  return (
    <>
      <ShiftStatus
        shift={shift}
        route={route}
        isRouteComplete={isComplete}
        onOpenRoute={onOpenRoute}
      />
      <StatRow
        items={[
          { label: t('stats.leadsToday'), value: isLeadCountKnown ? leadCount : UNKNOWN_VALUE },
          {
            label: t('common:metrics.visitCount'),
            value: hasLoaded(rankingStatus) ? counts.visitCount : UNKNOWN_VALUE,
          },
          { label: t('stats.rank'), value: rank === null ? UNKNOWN_VALUE : `#${rank}` },
        ]}
      />
    </>
  );
}

export default function ShiftHero({ onOpenRoute }) {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const shift = useActiveShift();
  const startFlow = useStartShift();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  useExpiredShiftSummary();

  return (
    <>
      <HeroCard>
        <TodayFigures shift={shift} onOpenRoute={onOpenRoute} />
        <ButtonRow>
          <Button
            variant={shift ? 'accent' : 'outline'}
            icon="add"
            label={t('hero.addLead')}
            onPress={() => navigation.navigate('AddLead')}
          />
          {shift ? (
            <Button
              variant="outline"
              label={t('hero.stop')}
              onPress={() => setIsStopSheetOpen(true)}
            />
          ) : (
            <Button label={t('hero.start')} isBusy={startFlow.isBusy} onPress={startFlow.start} />
          )}
        </ButtonRow>
      </HeroCard>
      {/* Outside the card, whose children take the dark theme. */}
      <StartShiftSheets flow={startFlow} />
      {isStopSheetOpen ? <StopShiftSheet onClose={() => setIsStopSheetOpen(false)} /> : null}
    </>
  );
}
