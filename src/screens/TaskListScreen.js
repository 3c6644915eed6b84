// Today's, upcoming and past tasks, and major accounts.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getScope } from '../../domain/scope.js';
import TaskList from '../components/task/TaskList.js';
import TeamFilter from '../components/task/TeamFilter.js';
import Chip from '../components/ui/Chip.js';
import ChipRow from '../components/ui/ChipRow.js';
import IconButton from '../components/ui/IconButton.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';

const GROUPS = ['today', 'upcoming', 'past', 'majorAccounts'];
// What each role can add, and the groups whose empty state offers it.
const ADD_ACTIONS = {
  prospector: { labelKey: 'addMajorAccount', routeName: 'MajorAccount', groups: ['majorAccounts'] },
  manager: { labelKey: 'assign', routeName: 'TaskAssign', groups: ['today', 'upcoming'] },
};

export default function TaskListScreen({ navigation, route }) {
  const { t } = useTranslation('task');
  const { profile, project } = useSession();
  const [selectedGroup, setSelectedGroup] = useState(route.params?.group ?? 'today');
  const [teamId, setTeamId] = useState(route.params?.teamId ?? null);
  const scope = teamId ? { projectId: project.id, teamId } : getScope(profile);
  const addAction = ADD_ACTIONS[profile.role];
  const openForm = () => navigation.navigate(addAction.routeName);

  const addButton = addAction && (
    <IconButton variant="accent" icon="add" label={t(addAction.labelKey)} onPress={openForm} />
  );
  const emptyAction = addAction?.groups.includes(selectedGroup)
    ? { actionLabel: t(addAction.labelKey), actionIcon: 'add', onAction: openForm }
    : null;
  const header = (
    <>
      <TopBar
        onBack={navigation.goBack}
        trailing={
          <>
            {profile.role === 'director' ? (
              <TeamFilter teamId={teamId} onChange={setTeamId} />
            ) : null}
            {profile.role === 'prospector' ? null : (
              <IconButton
                icon="calendar-outline"
                label={t('weekPlan:title')}
                onPress={() => navigation.navigate('WeekPlan', { teamId })}
              />
            )}
          </>
        }
      />
      <ScreenHeader
        overline={profile.teamName ?? project.name}
        headline={t(`list.headlines.${profile.role}`)}
        trailing={addButton}
      />
      <ChipRow>
        {GROUPS.map((group) => (
          <Chip
            key={group}
            label={t(`list.groups.${group}`)}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen header={header} hasGutter={false}>
      <TaskList key={selectedGroup} group={selectedGroup} scope={scope} emptyAction={emptyAction} />
    </Screen>
  );
}
