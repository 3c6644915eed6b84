// A member's or a team's rank, counts and score. The bar compares the score with `topScore`.

import { useTranslation } from 'react-i18next';

import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import Change from './Change.js';
import { UNKNOWN_VALUE, describeChange, formatCounts } from './metrics.js';

const RANK_DIGIT_WIDTH = 17;

/** `rowCount` sizes the rank column. The `teamName` and `change` of `row` are optional. */
export default function RankingRow({ row, topScore, rowCount, isOwn = false, ...rowProps }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles(createStyles);
  const { rank, score, subjectName, teamName, change = null } = row;
  const ownTag = isOwn ? t(`ownTag.${row.subjectType}`) : null;
  const countsText = rank === null ? t('noResults') : formatCounts(t, row);
  const summary = rank === null ? subjectName : t('rowLabel', { rank, name: subjectName, score });

  return (
    <Row
      accessible
      isCompact
      aria-label={[summary, ownTag, teamName, countsText, describeChange(t, change)]
        .filter(Boolean)
        .join(', ')}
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
          {teamName ? (
            <AppText variant="footnote" numberOfLines={1} style={styles.tag}>
              {teamName}
            </AppText>
          ) : null}
          {change === null ? null : <Change change={change} />}
          <AppText variant="section">{formatNumber(score)}</AppText>
        </>
      }
      caption={countsText}
      hasDivider={!isOwn}
      style={isOwn && styles.own}
      {...rowProps}
    >
      <ProgressBar progress={score / topScore} isMuted={rank !== 1 && !isOwn} />
    </Row>
  );
}

const createStyles = ({ radii, spacing, tones }) => ({
  tag: { flexShrink: 1, maxWidth: '28%' },
  own: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.accent.tint,
  },
});
