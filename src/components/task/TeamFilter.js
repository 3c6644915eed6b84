// A director's choice of one team's tasks. A null `teamId` is every team.

import { useTranslation } from 'react-i18next';

import { useTeams } from '../../hooks/team/useTeams.js';
import FilterChip from '../lead/FilterChip.js';

export default function TeamFilter({ teamId, onChange }) {
  const { t } = useTranslation('task');
  const { teams, error } = useTeams();
  const options = [
    { value: null, label: t('list.allTeams') },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FilterChip
      title={t('list.team')}
      options={options}
      value={teamId}
      error={error}
      onChange={onChange}
    />
  );
}
