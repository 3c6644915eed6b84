// A task's leads, A/B share, visits and signings, and its progress toward the target.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaskDayGroup } from '../../../../domain/task/task.js';
import {
  calculateQualifiedPercent,
  calculateTeamTarget,
} from '../../../../domain/task/taskResults.js';
import { useTheme } from '../../../context/ThemeContext.js';
import { useToday } from '../../../hooks/app/useClock.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { useOwnTaskResults, useTeamTaskResults } from '../../../hooks/task/useTaskResults.js';
import { preventLineBreaks } from '../../../utils/preventLineBreaks.js';
import LoadError from '../../app/LoadError.js';
import { UNKNOWN_VALUE } from '../../ranking/metrics.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import SectionHeader from '../../ui/SectionHeader.js';
import Skeleton from '../../ui/Skeleton.js';
import StatRow from '../../ui/StatRow.js';
import { LeadProgressBar } from '../TaskRow.js';

function useOpenLeads({ id, title }) {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Leads', params: { source: { id, title } } });
}

function ResultsHeader({ task, title }) {
  const { t } = useTranslation('lead');
  const openLeads = useOpenLeads(task);
  return <SectionHeader title={title} actionLabel={t('list.openLeads')} onAction={openLeads} />;
}

function ResultsCard({ task, results, target }) {
  const openLeads = useOpenLeads(task);
  const { t } = useTranslation('task');
  const styles = useStyles(createStyles);
  const today = useToday();
  const { leadCount, visitCount, signingCount } = results;
  // An assignee can add leads to an open task until the end of its last day.
  const canReceiveLeads = task.status === 'open' && getTaskDayGroup(task, today) !== 'past';
  const remainingCount = target - leadCount;
  const qualifiedShare = leadCount === 0 ? UNKNOWN_VALUE : `${calculateQualifiedPercent(results)}%`;

  return (
    <Card onPress={openLeads} style={styles.card}>
      <StatRow
        items={[
          { label: t('common:metrics.leadCount'), value: leadCount },
          { label: t('common:metrics.visitCount'), value: visitCount },
          { label: t('common:metrics.signingCount'), value: signingCount },
          { label: preventLineBreaks(t('results.qualifiedShare')), value: qualifiedShare },
        ]}
      />
      {target > 0 ? (
        <View style={styles.progress}>
          <LeadProgressBar leadCount={leadCount} target={target} />
          <View style={styles.progressLabels}>
            <AppText variant="label">{t('leadProgress', { leadCount, target })}</AppText>
            {remainingCount <= 0 ? (
              <AppText variant="label" color="success">
                {t('results.targetReached')}
              </AppText>
            ) : null}
            {remainingCount > 0 && canReceiveLeads ? (
              <AppText variant="label" color="textSecondary">
                {t('results.remaining', { remainingCount })}
              </AppText>
            ) : null}
          </View>
        </View>
      ) : null}
    </Card>
  );
}

export function OwnTaskResults({ task }) {
  const { t } = useTranslation('task');
  const getResults = useOwnTaskResults([task]);

  return (
    <>
      <ResultsHeader task={task} title={t('results.ownTitle')} />
      <ResultsCard task={task} results={getResults(task)} target={task.leadTarget} />
    </>
  );
}

export function TeamTaskResults({ task }) {
  const { t } = useTranslation('task');
  const { radii } = useTheme();
  const { results, error, retry } = useTeamTaskResults(task);

  function renderResults() {
    if (results)
      return <ResultsCard task={task} results={results} target={calculateTeamTarget(task)} />;
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    return <Skeleton height={120} radius={radii.card} />;
  }

  return (
    <>
      <ResultsHeader task={task} title={t('results.title')} />
      {renderResults()}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.lg },
  progress: { gap: spacing.sm },
  progressLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
