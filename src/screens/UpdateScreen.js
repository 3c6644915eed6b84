// Shown while the app is below the operator's minimum version.

import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import BrandBar from '../components/auth/BrandBar.js';
import Illustration from '../components/ui/Illustration.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import DownloadAction from '../components/update/DownloadAction.js';
import RunningShiftCard from '../components/update/RunningShiftCard.js';
import SavedRecordsCard from '../components/update/SavedRecordsCard.js';
import { useDevice } from '../context/DeviceContext.js';
import { useSession } from '../context/SessionContext.js';
import { useStyles } from '../hooks/ui/useStyles.js';

// On a shorter screen the illustration would push Stop shift out of view.
const MIN_ILLUSTRATED_HEIGHT = 760;

export default function UpdateScreen({ minimum }) {
  const { t } = useTranslation('update');
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const { appVersion } = useDevice().system;
  const { userId } = useSession();

  return (
    <Screen
      isScrollable
      header={<BrandBar />}
      footer={<DownloadAction minimum={minimum} />}
      contentStyle={styles.content}
    >
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT ? <Illustration name="update" /> : null}
      <ScreenHeader
        headline={t('headline')}
        subtitle={t('subtitle', { appVersion, minimumVersion: minimum.version })}
        style={styles.header}
      />
      <RunningShiftCard />
      {userId === null ? null : <SavedRecordsCard />}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.md },
  header: { marginBottom: spacing.xs },
});
