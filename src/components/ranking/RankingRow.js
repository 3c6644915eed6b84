// A member's or a team's rank, counts and score. The bar compares the score with `topScore`.

import { useTranslation } from 'react-i18next';

import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import { UNKNOWN_VALUE, formatCounts } from './metrics.js';

const RANK_DIGIT_WIDTH = 17;

/** `rowCount` sizes the rank column. `teamName` is optional. */
export default function RankingRow({
  row,
  topScore,
  rowCount,
  teamName,
  isOwn = false,
  ...rowProps
}) {
  const { t } = useTranslation('ranking');
  const styles = useStyles(createStyles);
  const { rank, score, subjectName } = row;
  const ownTag = isOwn ? t(`ownTag.${row.subjectType}`) : null;
  const countsText = rank === null ? t('noResults') : formatCounts(t, row);
  const summary = rank === null ? subjectName : t('rowLabel', { rank, name: subjectName, score });

  return (
    <Row
      accessible
      aria-label={[summary, ownTag, teamName, countsText].filter(Boolean).join(', ')}
      leading={
        <AppText
          variant="stat"
          color={rank === 1 ? 'accentText' : 'textSecondary'}
          style={{ minWidth: String(rowCount).length * RANK_DIGIT_WIDTH + 4 }}
        >
          {rank ?? UNKNOWN_VALUE}
        </AppText>
      }
      title={subjectName}
      titleTrailing={
        <>
          {ownTag ? (
            <AppText variant="badge" color="accentText" numberOfLines={1} style={styles.tag}>
              {ownTag}
            </AppText>
          ) : null}
          <AppText variant="section">{formatNumber(score)}</AppText>
        </>
      }
      caption={teamName || countsText}
      hasDivider={!isOwn}
      style={isOwn && styles.own}
      {...rowProps}
    >
      {teamName ? (
        <AppText variant="caption" style={styles.counts}>
          {countsText}
        </AppText>
      ) : null}
      <ProgressBar progress={score / topScore} isMuted={rank !== 1 && !isOwn} />
    </Row>
  );
}

const createStyles = ({ radii, spacing, tones }) => ({
  tag: { maxWidth: '30%' },
  counts: { marginTop: -spacing.xs, marginBottom: 5 },
  own: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.accent.tint,
  },
});
