// The screen that stands in for a task that is loading, failed to load or does not exist.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TopBar from '../ui/TopBar.js';

export default function TaskPlaceholder({ isLoading, error, retry }) {
  const { t } = useTranslation('task');
  const { radii, spacing } = useTheme();
  const navigation = useNavigation();

  return (
    <Screen isScrollable header={<TopBar onBack={navigation.goBack} />}>
      {isLoading ? (
        <View style={{ gap: spacing.lg }}>
          <Skeleton width="70%" height={30} />
          <Skeleton height={240} radius={radii.card} />
          <SkeletonRows count={3} />
        </View>
      ) : null}
      {error ? <LoadError error={error} onRetry={retry} /> : null}
      {isLoading || error ? null : (
        <EmptyState
          illustration="tasks"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          actionLabel={t('detail.backToHome')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
    </Screen>
  );
}
