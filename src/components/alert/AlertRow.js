// One alert. The row opens the member, task or lead; a member can also be called from it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canDismissAlert } from '../../../domain/alert/alerts.js';
import { DAY_MS } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useCallMember } from '../../hooks/team/useCallMember.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import AppText from '../ui/AppText.js';
import ErrorText from '../ui/ErrorText.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

const APPEARANCES = {
  mockedLocation: { icon: 'warning-outline', tone: 'danger' },
  leadBurst: { icon: 'albums-outline', tone: 'danger' },
  noSignal: { icon: 'cellular-outline', tone: 'danger' },
  notOnShift: { icon: 'time-outline', tone: 'warning' },
  missedCheckIn: { icon: 'camera-outline', tone: 'warning' },
  outsideArea: { icon: 'navigate-outline', tone: 'warning' },
  lowBattery: { icon: 'battery-dead-outline', tone: 'warning' },
  staleLead: { icon: 'hourglass-outline', tone: 'accent' },
};

function getDestination({ kind, member, task, lead, leads }) {
  if (kind === 'leadBurst') return ['Leads', { ownerId: member.id, selectedLeads: leads }];
  if (kind === 'staleLead') return ['LeadDetail', { leadId: lead.id }];
  if (kind === 'missedCheckIn' || kind === 'notOnShift') return ['TaskDetail', { taskId: task.id }];
  return ['Map', { userId: member.id }];
}

export default function AlertRow({ alert, now, onDismiss }) {
  const { t } = useTranslation('alert');
  const navigation = useNavigation();
  const { callMember, errorMessage } = useCallMember();
  const { tones } = useTheme();
  const { formatDuration, formatTime } = useFormatters();
  const getName = useMemberNames();
  const isDirector = useSession().profile.role === 'director';
  const { kind, member, task, lead, sinceAt = now, batteryLevel = 0 } = alert;
  const { icon, tone } = APPEARANCES[kind];

  const problem = t(`kinds.${kind}`, {
    context: task && now <= task.endAt ? 'active' : undefined,
    duration: formatDuration(now - sinceAt),
    time: formatTime(sinceAt),
    leadCount: alert.leads?.length,
    days: Math.floor((now - sinceAt) / DAY_MS),
    percent: Math.round(batteryLevel * 100),
  });
  const ownerName = lead && getName(lead.ownerId, lead.ownerName);
  const details = [isDirector && member?.teamName, task?.title, ownerName].filter(Boolean);

  return (
    <Row
      leading={<IconCircle icon={icon} tone={tone} />}
      title={member ? member.displayName : lead.name}
      caption={[
        <AppText key="problem" variant="caption" weight="medium" color={tones[tone].color}>
          {problem}
        </AppText>,
        ...details.map((detail) => ` · ${detail}`),
      ]}
      trailing={member ? null : <Icon name="chevron-forward" size={16} color="textSecondary" />}
      action={
        member ? (
          <View style={styles.actions}>
            {canDismissAlert(alert) ? (
              <IconButton
                variant="plain"
                icon="close"
                label={t('dismiss', { name: member.displayName })}
                onPress={() => onDismiss(alert)}
              />
            ) : null}
            <IconButton
              icon="call-outline"
              label={t('call', { name: member.displayName })}
              onPress={() => callMember(member)}
            />
          </View>
        ) : null
      }
      onPress={() => navigation.navigate(...getDestination(alert))}
    >
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
