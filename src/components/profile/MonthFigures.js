// This month's results: a prospector's own, a manager's team's, or a director's project's.

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useOwnRanking } from '../../hooks/ranking/useRanking.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import HeroCard from '../ui/HeroCard.js';
import Skeleton from '../ui/Skeleton.js';
import StatRow from '../ui/StatRow.js';

const COUNT_NAMES = ['leadCount', 'visitCount', 'signingCount'];

export default function MonthFigures() {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  const { role } = useSession().profile;
  const isPaused = !useIsFocused();
  const { counts, score, rank, isLoading, error, retry } = useOwnRanking('month', { isPaused });

  function renderFigures() {
    if (isLoading) return <Skeleton height={50} />;
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    const items = [
      ...COUNT_NAMES.map((name) => ({ label: t(`common:metrics.${name}`), value: counts[name] })),
      { label: t('figures.score'), value: score, color: 'accentText' },
    ];
    return <StatRow items={items} />;
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline">{t(`figures.title.${role}`)}</AppText>
        {rank === null ? null : <Badge tone="accent" label={t(`figures.rank.${role}`, { rank })} />}
      </View>
      {renderFigures()}
    </HeroCard>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md, marginTop: spacing.lg },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
