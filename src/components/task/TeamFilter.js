// A director's choice of one team's tasks. A null `teamId` is every team.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeams } from '../../hooks/useTeams.js';
import Chip from '../ui/Chip.js';
import OptionSheet from '../ui/OptionSheet.js';

export default function TeamFilter({ teamId, onChange }) {
  const { t } = useTranslation('tasks');
  const { teams } = useTeams();
  const [isOpen, setIsOpen] = useState(false);
  const allTeamsOption = { value: null, label: t('list.allTeams') };
  const teamOptions = teams.map(({ id, name }) => ({ value: id, label: name }));
  const { label } = teamOptions.find(({ value }) => value === teamId) ?? allTeamsOption;

  return (
    <>
      <Chip
        label={label}
        trailingIcon="chevron-down"
        isSelected={teamId !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('list.team')}
        options={[allTeamsOption, ...teamOptions]}
        value={teamId}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
