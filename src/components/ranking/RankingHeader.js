// The controls above a `useRankingSelection` result, and a shortcut to the user's own row.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SOURCE_GROUPINGS } from '../../../domain/ranking/sourceResults.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { joinCaption } from '../../utils/joinCaption.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Chip from '../ui/Chip.js';
import ChipRow from '../ui/ChipRow.js';
import IconButton from '../ui/IconButton.js';
import TextLink from '../ui/TextLink.js';
import ScoreSheet from './ScoreSheet.js';

const SUBJECT_TYPES = ['member', 'team'];
const MAX_RANK_WITHOUT_SHORTCUT = 5;

/** "vs month before" or "to 9 Jan vs last month"; null without a `comparison`. */
function useComparisonLabel(comparison, periodType) {
  const { t } = useTranslation('ranking');
  const { formatDate, formatPattern, formatTime } = useFormatters();

  if (comparison === null) return null;
  const { untilAt } = comparison;
  if (untilAt === null) return t(`comparison.${periodType}`);
  return t(`partialComparison.${periodType}`, {
    time: formatTime(untilAt),
    weekday: formatPattern(untilAt - 1, t('patterns.weekday')),
    date: formatDate(untilAt - 1),
  });
}

/** Says what the rows' figures are, and switches a member ranking between team and project. */
function Legend({ ranking, periodType }) {
  const { t } = useTranslation('ranking');
  const { profile } = useSession();
  const styles = useStyles(createStyles);
  const [isScoreOpen, setIsScoreOpen] = useState(false);
  const { isBySource, comparison, selection, setMemberTeamId } = ranking;
  const comparisonLabel = useComparisonLabel(comparison, periodType);
  const figure = t(isBySource ? 'cohortLabel' : 'score.label');

  return (
    <View style={styles.legend}>
      <AppText variant="footnote" style={styles.legendText}>
        {joinCaption([figure, comparisonLabel])}
      </AppText>
      {isBySource ? null : (
        <IconButton
          variant="plain"
          icon="information-circle-outline"
          label={t('score.title')}
          onPress={() => setIsScoreOpen(true)}
          style={styles.info}
        />
      )}
      {selection.subjectType === 'member' && profile.teamId !== null ? (
        <TextLink
          isTrailing
          label={t(selection.teamId ? 'scope.showProject' : 'scope.showTeam')}
          onPress={() => setMemberTeamId(selection.teamId ? null : profile.teamId)}
        />
      ) : null}
      <ScoreSheet isOpen={isScoreOpen} onClose={() => setIsScoreOpen(false)} />
    </View>
  );
}

export default function RankingHeader({ ranking, periodType, onShowOwnRow }) {
  const { t } = useTranslation('ranking');
  const { role } = useSession().profile;
  const styles = useStyles(createStyles);
  const { rows, ownRow, selection, setSubjectType } = ranking;
  const rankedCount = rows.filter(({ rank }) => rank !== null).length;
  const subjectTypes =
    role === 'prospector' ? SUBJECT_TYPES : [...SUBJECT_TYPES, ...SOURCE_GROUPINGS];

  return (
    <View style={styles.header}>
      <ChipRow>
        {subjectTypes.map((subjectType) => (
          <Chip
            key={subjectType}
            label={t(`subjects.${subjectType}`)}
            isSelected={subjectType === selection.subjectType}
            onPress={() => setSubjectType(subjectType)}
          />
        ))}
      </ChipRow>
      <Legend ranking={ranking} periodType={periodType} />
      {ownRow?.rank > MAX_RANK_WITHOUT_SHORTCUT ? (
        <Banner
          tone="accent"
          icon="locate-outline"
          title={t(`ownRank.${selection.subjectType}`, { rank: ownRow.rank, total: rankedCount })}
          message={t('score.points', { count: ownRow.score })}
          onPress={onShowOwnRow}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  header: { marginTop: spacing.xs },
  legend: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.xs,
  },
  legendText: { flexShrink: 1 },
  info: { marginLeft: -spacing.xs, marginRight: 'auto' },
});
