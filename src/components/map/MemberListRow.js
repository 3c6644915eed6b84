// A member in the Live map's list, with the time and distance of their day.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLatestShiftEndAt } from '../../../domain/shift/shift.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberGaps } from '../../hooks/map/useMemberGaps.js';
import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import { joinCaption } from '../../utils/joinCaption.js';
import LateUploadNote from '../app/LateUploadNote.js';
import Row from '../ui/Row.js';
import MemberCircle from './MemberCircle.js';
import MemberStateBadge from './MemberStateBadge.js';
import RouteWarnings from './RouteWarnings.js';

function MemberListRow({ member, hasTeamName, onSelect }) {
  const { t } = useTranslation('map');
  const { formatTime, formatDistance } = useFormatters();
  const { route, lastPoint, state, color } = useMemberPresence(member);
  const gaps = useMemberGaps(member);
  const { shift } = member;

  function describeShift() {
    if (state === 'notStarted') return t('member.noShift');
    if (state === 'shiftEnded') {
      return t('member.ended', { time: formatTime(getLatestShiftEndAt(shift)) });
    }
    if (state === 'noSignal' && lastPoint !== null) {
      return t('member.lastSeen', { time: formatTime(lastPoint.recordedAt) });
    }
    return t('member.since', { time: formatTime(shift.startedAt) });
  }

  const captionParts = [
    hasTeamName && member.teamName,
    describeShift(),
    route && formatDistance(route.distanceM),
  ];

  return (
    <Row
      leading={<MemberCircle name={member.displayName} color={color} />}
      title={member.label}
      titleTrailing={<MemberStateBadge state={state} />}
      caption={joinCaption(captionParts)}
      footnote={<LateUploadNote record={shift} />}
      onPress={() => onSelect(member.id)}
      testID={`member-row-${member.id}`}
    >
      {route?.hasMockedPoints || gaps.length > 0 ? (
        <RouteWarnings gaps={gaps} hasMockedPoints={route?.hasMockedPoints} />
      ) : null}
    </Row>
  );
}

export default memo(MemberListRow);
