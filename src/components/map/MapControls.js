// The controls over the Live map: the team and notices on the left, the rail on the right.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/ui/useStyles.js';
import SpotNotice from '../spot/SpotNotice.js';
import Banner from '../ui/Banner.js';
import RailButton from './RailButton.js';
import TeamChip from './TeamChip.js';

export default function MapControls({
  activity,
  teamId,
  heat,
  suggestions,
  onSelectTeam,
  onToggleHeat,
  onToggleSpots,
  onFit,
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
          onFitToTeam={onFit}
        />
        {suggestions.isShown ? (
          <SpotNotice suggestions={suggestions} style={styles.banner} />
        ) : null}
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
          caption={t('heat.caption')}
          isActive={heat.isShown}
          onPress={onToggleHeat}
        />
        <RailButton
          icon={suggestions.isShown ? 'sparkles' : 'sparkles-outline'}
          label={t('spots.toggle')}
          caption={t('spots.caption')}
          isActive={suggestions.isShown}
          onPress={onToggleSpots}
        />
        <RailButton
          icon="scan-outline"
          label={heat.isShown ? t('heat.fit') : t('fitToTeam')}
          onPress={onFit}
        />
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
  rail: { gap: spacing.sm, pointerEvents: 'box-none' },
});
