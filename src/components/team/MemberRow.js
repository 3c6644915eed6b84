// A team member and their state and results today.

import { useTranslation } from 'react-i18next';

import { getMemberState } from '../../../domain/map/memberState.js';
import { getLatestShiftEndAt } from '../../../domain/shift/shift.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberRoute } from '../../hooks/map/useLiveRoutes.js';
import LateUploadNote from '../app/LateUploadNote.js';
import MemberStateBadge from '../map/MemberStateBadge.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Row from '../ui/Row.js';

/** Without `isStateKnown`, the absence of a shift or of recent points says nothing. */
export default function MemberRow({ member, scope, shift, isStateKnown, resultsText, onPress }) {
  const { t } = useTranslation('team');
  const { formatDistance, formatTime } = useFormatters();
  const route = useMemberRoute({ scope, userId: member.id });
  const state = useClockValue((now) => getMemberState({ shift, lastPoint: route?.lastPoint }, now));

  function getCaption() {
    if (!isStateKnown || state === 'notStarted') return null;
    const startTime = formatTime(shift.startedAt);
    const period =
      state === 'shiftEnded'
        ? `${startTime}–${formatTime(getLatestShiftEndAt(shift))}`
        : t('members.since', { time: startTime });
    return `${period} · ${formatDistance(route?.distanceM ?? 0)}`;
  }

  return (
    <Row
      leading={<Avatar name={member.displayName} />}
      title={member.label}
      caption={getCaption()}
      footnote={
        <>
          {resultsText ? <AppText variant="caption">{resultsText}</AppText> : null}
          <LateUploadNote record={shift} />
        </>
      }
      titleTrailing={isStateKnown ? <MemberStateBadge state={state} /> : null}
      onPress={onPress}
    />
  );
}
