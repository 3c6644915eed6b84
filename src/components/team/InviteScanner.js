// The camera frame of Join team. Without a camera it shrinks to a notice above the code field.

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useCameraPermission } from '../../hooks/app/useCameraPermission.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import OrDivider from '../auth/OrDivider.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import HeroCard from '../ui/HeroCard.js';
import Icon from '../ui/Icon.js';

const CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

function Viewfinder({ onScan, onMountError }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { QrScanner } = useDevice().camera;
  const isFocused = useIsFocused();

  return (
    <View style={[styles.frame, styles.viewfinder]}>
      {isFocused ? (
        <QrScanner style={StyleSheet.absoluteFill} onScan={onScan} onMountError={onMountError} />
      ) : null}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onMedia}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText
        variant="label"
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.hint}
      >
        {t('join.scanHint')}
      </AppText>
    </View>
  );
}

export default function InviteScanner({ onScan }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { linking } = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission?.status === 'denied') {
    const { canAskAgain } = permission;
    return (
      <Banner
        tone="warning"
        icon="videocam-off-outline"
        message={t('join.cameraDenied')}
        actionLabel={t(canAskAgain ? 'common:actions.retry' : 'common:actions.settings')}
        onAction={canAskAgain ? requestPermission : () => linking.openAppSettings()}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="videocam-off-outline"
        message={t('join.cameraFailed')}
        actionLabel={t('common:actions.retry')}
        onAction={() => setHasFailed(false)}
      />
    );
  }
  return (
    <>
      {permission?.status === 'granted' ? (
        <Viewfinder onScan={onScan} onMountError={() => setHasFailed(true)} />
      ) : (
        <HeroCard style={[styles.frame, styles.prompt]}>
          <Icon name="qr-code-outline" size={56} color="accent" />
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('join.enableCamera')}
            onPress={requestPermission}
          />
        </HeroCard>
      )}
      <OrDivider />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  frame: { flexGrow: 1, minHeight: 150, maxHeight: 346 },
  prompt: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  viewfinder: {
    justifyContent: 'flex-end',
    borderRadius: radii.hero,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
  scrim: { backgroundColor: colors.mediaBackground, opacity: 0.35 },
  corners: { position: 'absolute', top: '10%', right: 0, bottom: '10%', left: 0, marginBottom: 36 },
  hint: { padding: spacing.sm, backgroundColor: colors.mediaBackground },
});
