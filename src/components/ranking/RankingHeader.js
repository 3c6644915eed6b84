// The controls above a `useRankingSelection` result, and a shortcut to the user's own row.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Chip from '../ui/Chip.js';
import IconButton from '../ui/IconButton.js';
import SectionHeader from '../ui/SectionHeader.js';
import TextLink from '../ui/TextLink.js';
import ScoreSheet from './ScoreSheet.js';

const SUBJECT_TYPES = ['member', 'team'];
const MAX_RANK_WITHOUT_SHORTCUT = 3;

function ScopeSwitch({ teamId, onChange }) {
  const { t } = useTranslation('ranking');
  const { profile, project } = useSession();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.scope}>
      <AppText variant="caption" numberOfLines={1} style={styles.scopeName}>
        {teamId ? profile.teamName : project.name}
      </AppText>
      <TextLink
        label={t(teamId ? 'scope.showProject' : 'scope.showTeam')}
        onPress={() => onChange({ teamId: teamId ? null : profile.teamId })}
      />
    </View>
  );
}

export default function RankingHeader({ ranking, onShowOwnRow }) {
  const { t } = useTranslation('ranking');
  const { profile } = useSession();
  const styles = useStyles(createStyles);
  const [isScoreOpen, setIsScoreOpen] = useState(false);
  const { rows, ownRow, selection, changeSelection } = ranking;

  return (
    <View>
      <SectionHeader
        title={t('ranking')}
        trailing={
          <View style={styles.controls}>
            <IconButton
              variant="plain"
              icon="information-circle-outline"
              label={t('score.title')}
              onPress={() => setIsScoreOpen(true)}
              style={styles.info}
            />
            {SUBJECT_TYPES.map((subjectType) => (
              <Chip
                key={subjectType}
                label={t(`subjects.${subjectType}`)}
                isSelected={subjectType === selection.subjectType}
                onPress={() => changeSelection({ subjectType })}
              />
            ))}
          </View>
        }
      />
      {selection.subjectType === 'member' && profile.teamId !== null ? (
        <ScopeSwitch teamId={selection.teamId} onChange={changeSelection} />
      ) : null}
      {ownRow?.rank > MAX_RANK_WITHOUT_SHORTCUT ? (
        <Banner
          tone="accent"
          icon="locate-outline"
          title={t(`ownRank.${selection.subjectType}`, { rank: ownRow.rank, total: rows.length })}
          message={t('score.points', { count: ownRow.score })}
          onPress={onShowOwnRow}
        />
      ) : null}
      <ScoreSheet isOpen={isScoreOpen} onClose={() => setIsScoreOpen(false)} />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  info: { marginLeft: -spacing.lg, marginRight: 'auto' },
  scope: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  scopeName: { flexGrow: 1, flexShrink: 1 },
});
