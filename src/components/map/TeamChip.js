// The team on the map and how many are on shift. For a director it opens the team filter.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useTeams } from '../../hooks/team/useTeams.js';
import Chip from '../ui/Chip.js';
import OptionSheet from '../ui/OptionSheet.js';

export default function TeamChip({ activity, teamId, onSelectTeam, onFitToTeam }) {
  const { t } = useTranslation('map');
  const { profile } = useSession();
  const { teams } = useTeams();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDirector = profile.role === 'director';
  const options = [
    { value: null, label: t('allTeams') },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const team =
    profile.teamName ?? options.find(({ value }) => value === teamId)?.label ?? t('chooseTeam');

  return (
    <>
      <Chip
        isSelected
        label={activity.isReady ? t('summary', { team, count: activity.onShiftCount }) : team}
        trailingIcon={isDirector ? 'chevron-down' : null}
        onPress={isDirector ? () => setIsSheetOpen(true) : onFitToTeam}
        style={styles.chip}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('chooseTeam')}
        options={options}
        value={teamId}
        onChange={onSelectTeam}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
