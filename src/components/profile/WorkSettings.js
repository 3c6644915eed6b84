// The user's team and project, and the tools of their role.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useQueueSummary } from '../../hooks/queue/useQueuedItems.js';
import Badge from '../ui/Badge.js';
import SettingGroup from '../ui/SettingGroup.js';
import SettingRow from '../ui/SettingRow.js';

function QueueCountBadge() {
  const { recordCount, rejectedCount } = useQueueSummary();
  const count = recordCount + rejectedCount;

  if (count === 0) return null;
  return <Badge tone={rejectedCount > 0 ? 'danger' : 'warning'} label={String(count)} />;
}

export default function WorkSettings() {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const { profile, project } = useSession();
  const teamRole = profile.teamId === null ? null : profile.role;
  const isDirector = profile.role === 'director';

  return (
    <SettingGroup title={t('groups.work')}>
      {isDirector ? null : (
        <SettingRow
          icon="people-outline"
          title={t('team')}
          value={profile.teamName ?? t('noTeam')}
          onPress={teamRole === 'manager' ? () => navigate('Team') : undefined}
        />
      )}
      {project === null ? null : (
        <SettingRow icon="business-outline" title={t('team:project')} value={project.name} />
      )}
      {project === null ? null : (
        <SettingRow
          icon="calendar-outline"
          title={t('attendance:title')}
          onPress={() => navigate('Attendance')}
        />
      )}
      {teamRole === 'prospector' ? (
        <SettingRow
          icon="footsteps-outline"
          title={t('routeHistory')}
          onPress={() =>
            navigate('RouteReplay', { userId: profile.id, userName: profile.displayName })
          }
        />
      ) : null}
      {teamRole === 'prospector' ? (
        <SettingRow
          icon="pulse-outline"
          title={t('trackingHealth')}
          onPress={() => navigate('TrackingHealth')}
        />
      ) : null}
      {isDirector ? null : (
        <SettingRow
          icon="cloud-upload-outline"
          title={t('uploadQueue')}
          trailing={<QueueCountBadge />}
          onPress={() => navigate('UploadQueue')}
        />
      )}
    </SettingGroup>
  );
}
