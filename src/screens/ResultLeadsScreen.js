// The leads behind a row of Performance, one figure at a time. A place can be assigned again.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNT_FIELDS } from '../../domain/ranking/ranking.js';
import LoadError from '../components/app/LoadError.js';
import LeadRow from '../components/lead/LeadRow.js';
import { formatRowName } from '../components/ranking/metrics.js';
import AppList from '../components/ui/AppList.js';
import Button from '../components/ui/Button.js';
import Chip from '../components/ui/Chip.js';
import ChipRow from '../components/ui/ChipRow.js';
import EmptyState from '../components/ui/EmptyState.js';
import IconCircle from '../components/ui/IconCircle.js';
import Row from '../components/ui/Row.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { usePeriodLabel } from '../hooks/ranking/usePeriodLabel.js';
import { useOwnResultLeads, useSupervisedResultLeads } from '../hooks/ranking/useResultLeads.js';
import { useStyles } from '../hooks/ui/useStyles.js';

function ListFooter({ list }) {
  const { t } = useTranslation('ranking');

  if (list.error) return <LoadError isCompact error={list.error} onRetry={list.retry} />;
  if (list.isLoading || list.hasMore) return <SkeletonRows count={3} />;
  if (list.otherTeamCount > 0) {
    const title = t('leads.otherTeam', { count: list.otherTeamCount });
    return (
      <Row
        leading={<IconCircle icon="people-outline" tone="neutral" />}
        title={title}
        hasDivider={false}
      />
    );
  }
  if (list.leads.length > 0) return null;
  return (
    <EmptyState
      isCompact
      illustration="leads"
      title={t('leads.emptyTitle')}
      message={t('leads.emptyMessage')}
    />
  );
}

function ResultLeadList({ list, header, onOpenLead }) {
  const styles = useStyles(createStyles);

  return (
    <AppList
      data={list.leads}
      keyExtractor={(lead) => lead.id}
      renderItem={({ item: lead }) => <LeadRow lead={lead} onPress={() => onOpenLead(lead.id)} />}
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter list={list} />}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

function OwnLeadList({ figure, ...listProps }) {
  return <ResultLeadList list={useOwnResultLeads(figure)} {...listProps} />;
}

function SupervisedLeadList({ figure, ...listProps }) {
  return <ResultLeadList list={useSupervisedResultLeads(figure)} {...listProps} />;
}

export default function ResultLeadsScreen({ navigation, route }) {
  const { row, period } = route.params;
  const { t } = useTranslation('ranking');
  const { role } = useSession().profile;
  const styles = useStyles(createStyles);
  const periodLabel = usePeriodLabel(period);
  const [countField, setCountField] = useState(
    COUNT_FIELDS.find((field) => row[field] > 0) ?? 'leadCount',
  );
  const FigureLeadList = role === 'prospector' ? OwnLeadList : SupervisedLeadList;
  const canAssignAgain = role === 'manager' && row.subjectType === 'place' && row.latestTaskId;
  const rateCaption = t('personDays', {
    count: row.personDayCount,
    leads: t('counts.leadCount', { count: row.taskLeadCount }),
  });

  const header = (
    <>
      <ScreenHeader
        overline={periodLabel}
        title={formatRowName(t, row)}
        subtitle={row.personDayCount ? rateCaption : null}
      />
      {canAssignAgain ? (
        <Button
          icon="repeat"
          label={t('assignAgain')}
          onPress={() => navigation.navigate('TaskAssign', { templateTaskId: row.latestTaskId })}
          style={styles.assignButton}
        />
      ) : null}
      <ChipRow>
        {COUNT_FIELDS.map((field) => (
          <Chip
            key={field}
            label={t(`counts.${field}`, { count: row[field] })}
            isSelected={field === countField}
            onPress={() => setCountField(field)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen hasBanner hasGutter={false} header={<TopBar onBack={navigation.goBack} />}>
      <FigureLeadList
        figure={{ row, period, countField }}
        header={header}
        onOpenLead={(leadId) => navigation.navigate('LeadDetail', { leadId })}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  assignButton: { marginBottom: spacing.md },
});
