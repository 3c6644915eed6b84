// The controls over the Live map: the team and notices on the left, the rail on the right.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../context/DeviceContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';
import IconButton from '../ui/IconButton.js';
import TeamChip from './TeamChip.js';

function RailButton({ onPress, ...buttonProps }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return <IconButton variant="rail" onPress={handlePress} {...buttonProps} />;
}

export default function MapControls({
  activity,
  teamId,
  heat,
  areSpotsShown,
  onSelectTeam,
  onToggleHeat,
  onToggleSpots,
  onFitToTeam,
}) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.controls, { top: insets.top }]}>
      <View style={styles.column}>
        <TeamChip
          activity={activity}
          teamId={teamId}
          onSelectTeam={onSelectTeam}
          onFitToTeam={onFitToTeam}
        />
        {heat.isShown && heat.error !== null ? (
          <Banner
            tone="danger"
            title={t('heat.failed')}
            actionLabel={t('common:actions.retry')}
            onAction={heat.retry}
            style={styles.banner}
          />
        ) : null}
        {activity.isReconnecting ? (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('reconnecting.title')}
            message={t('reconnecting.message')}
            style={styles.banner}
          />
        ) : null}
      </View>
      <View style={styles.rail}>
        <RailButton
          icon={heat.isShown ? 'flame' : 'flame-outline'}
          label={t('heat.toggle')}
          isActive={heat.isShown}
          onPress={onToggleHeat}
        />
        <RailButton
          icon={areSpotsShown ? 'sparkles' : 'sparkles-outline'}
          label={t('spots.toggle')}
          isActive={areSpotsShown}
          onPress={onToggleSpots}
        />
        <RailButton icon="scan-outline" label={t('fitToTeam')} onPress={onFitToTeam} />
      </View>
    </View>
  );
}

const createStyles = ({ shadows, spacing }) => ({
  controls: {
    position: 'absolute',
    right: spacing.mapGutter,
    left: spacing.mapGutter,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginTop: 10,
    pointerEvents: 'box-none',
  },
  column: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  banner: { boxShadow: shadows.floating },
  rail: { gap: 10, pointerEvents: 'box-none' },
});
