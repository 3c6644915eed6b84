// A supervisor's filters: the owner, and for a director also the team.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useMembers } from '../../hooks/team/useMembers.js';
import { useTeams } from '../../hooks/team/useTeams.js';
import FilterChip from './FilterChip.js';

/** `onChange` receives the changed `teamId` and `ownerId`. */
export default function LeadScopeChips({ scope: { projectId, teamId, userId }, onChange }) {
  const { t } = useTranslation('lead');
  const isDirector = useSession().profile.role === 'director';
  const { teams, error: teamsError } = useTeams();
  const { members, error: membersError } = useMembers({ scope: { projectId, teamId } });

  const teamOptions = teams.map(({ id, name }) => ({ value: id, label: name }));
  const ownerOptions = members.map(({ id, label, teamName }) => ({
    value: id,
    label,
    caption: teamId === null ? teamName : null,
  }));

  return (
    <>
      {isDirector ? (
        <FilterChip
          icon="people-outline"
          title={t('list.team')}
          options={[{ value: null, label: t('list.allTeams') }, ...teamOptions]}
          value={teamId}
          error={teamsError}
          onChange={(value) => onChange({ teamId: value, ownerId: null })}
        />
      ) : null}
      <FilterChip
        icon="person-outline"
        title={t('list.owner')}
        options={[{ value: null, label: t('list.allOwners') }, ...ownerOptions]}
        value={userId}
        error={membersError}
        onChange={(value) => onChange({ ownerId: value })}
      />
    </>
  );
}
