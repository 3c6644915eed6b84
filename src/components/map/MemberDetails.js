// The selected member's task, signal and figures for today.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { useCallMember } from '../../hooks/team/useCallMember.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberDay } from '../../hooks/map/useMemberDay.js';
import { useMemberGaps } from '../../hooks/map/useMemberGaps.js';
import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import { useRouteWarnings } from '../../hooks/map/useRouteWarnings.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import LateUploadNote from '../app/LateUploadNote.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import StatRow from '../ui/StatRow.js';
import DetailPanel from './DetailPanel.js';
import MemberCircle from './MemberCircle.js';
import MemberStateBadge from './MemberStateBadge.js';

function SignalBadge({ state, lastPoint }) {
  const { t } = useTranslation('map');
  const { formatAge } = useFormatters();
  const hasAge = lastPoint !== null && (state === 'onShift' || state === 'noSignal');
  const ageLabel = useClockValue((now) => {
    if (!hasAge) return null;
    const ageMs = Math.max(0, now - lastPoint.recordedAt);
    return ageMs < MINUTE_MS
      ? t('member.secondsAgo', { seconds: Math.floor(ageMs / SECOND_MS) })
      : formatAge(lastPoint.recordedAt, now);
  });

  return <MemberStateBadge state={state} label={ageLabel} />;
}

function MemberActions({ member }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { callMember, errorMessage } = useCallMember();

  function openReplay() {
    navigation.navigate('RouteReplay', { userId: member.id, userName: member.displayName });
  }

  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <ButtonRow>
        <Button
          variant="outline"
          size="small"
          icon="play-outline"
          label={t('member.replay')}
          onPress={openReplay}
        />
        <Button
          variant="outline"
          size="small"
          icon="call-outline"
          label={t('common:actions.call')}
          onPress={() => callMember(member)}
        />
      </ButtonRow>
    </>
  );
}

export default function MemberDetails({ member, activity, onClose }) {
  const { t } = useTranslation('map');
  const { formatKilometers } = useFormatters();
  const { route, lastPoint, state, color } = useMemberPresence(member);
  const { taskTitle, leadCount, checkInCount } = useMemberDay(member, activity, lastPoint);
  const batteryLevel = lastPoint?.batteryLevel ?? null;
  const gaps = useMemberGaps(member);
  const warnings = useRouteWarnings({ gaps, hasMockedPoints: route?.hasMockedPoints });
  // A row of badges would make the panel cover the route on a small phone.
  const captionParts = warnings.flatMap(({ tone, label }) => [
    <AppText key={tone} variant="caption" weight="semibold" color={tone}>
      {label}
    </AppText>,
    ' · ',
  ]);

  return (
    <DetailPanel
      leading={<MemberCircle name={member.displayName} color={color} />}
      title={member.label}
      caption={[...captionParts, taskTitle ?? t('member.noTask')]}
      badge={<SignalBadge state={state} lastPoint={lastPoint} />}
      onClose={onClose}
    >
      <LateUploadNote record={member.shift} />
      <StatRow
        items={[
          { label: t('common:metrics.leadCount'), value: leadCount ?? UNKNOWN_VALUE },
          { label: t('member.kilometers'), value: formatKilometers(route?.distanceM ?? 0) },
          { label: t('member.checkIns'), value: checkInCount },
          {
            label: t('member.battery'),
            value: batteryLevel === null ? UNKNOWN_VALUE : `${Math.round(batteryLevel * 100)}%`,
          },
        ]}
      />
      <MemberActions key={member.id} member={member} />
    </DetailPanel>
  );
}
