// Shown between sign-in and the arrival of the user's profile.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LoadError from '../components/app/LoadError.js';
import BrandBar from '../components/auth/BrandBar.js';
import SignOutLink from '../components/auth/SignOutLink.js';
import AppText from '../components/ui/AppText.js';
import Screen from '../components/ui/Screen.js';
import Skeleton from '../components/ui/Skeleton.js';
import SkeletonRows from '../components/ui/SkeletonRows.js';
import { useTheme } from '../context/ThemeContext.js';
import { useAccountLoading } from '../hooks/auth/useAccountLoading.js';
import { useStyles } from '../hooks/ui/useStyles.js';

export default function AccountLoadingScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { radii } = useTheme();
  const { error, retry } = useAccountLoading();

  return (
    <Screen isScrollable header={<BrandBar trailing={<SignOutLink />} />}>
      {error ? (
        <LoadError error={error} onRetry={retry} />
      ) : (
        <View style={styles.skeleton}>
          <AppText variant="overline">{t('loadingAccount')}</AppText>
          <Skeleton width="64%" height={28} />
          <Skeleton height={200} radius={radii.hero} />
          <SkeletonRows count={3} />
        </View>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  skeleton: { gap: spacing.md, paddingTop: spacing.sm },
});
