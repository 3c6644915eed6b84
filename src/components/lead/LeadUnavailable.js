// The screen for a lead that is loading, failed to load, is deleted or does not exist. The props
// come from useLead.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TopBar from '../ui/TopBar.js';

function LeadSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <Skeleton width={180} height={24} radius={12} />
      <Skeleton width="55%" height={36} />
      <Skeleton width="80%" />
      <Skeleton height={4} style={styles.section} />
      <Skeleton height={64} radius={16} style={styles.section} />
      <SkeletonRows count={3} />
    </View>
  );
}

function Content({ lead, isLoading, error, retry }) {
  const { t } = useTranslation('lead');
  const navigation = useNavigation();
  if (isLoading) return <LeadSkeleton />;
  if (error) return <LoadError error={error} onRetry={retry} />;

  return (
    <EmptyState
      illustration="search"
      title={lead ? t('detail.deletedTitle') : t('detail.missingTitle')}
      message={lead ? t('detail.deletedMessage') : t('detail.missingMessage')}
      actionLabel={t('detail.backToLeads')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Leads' })}
    />
  );
}

export default function LeadUnavailable(leadResult) {
  const navigation = useNavigation();
  return (
    <Screen isScrollable header={<TopBar onBack={navigation.goBack} />}>
      <Content {...leadResult} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  skeleton: { gap: spacing.md },
  section: { marginTop: spacing.md },
});
