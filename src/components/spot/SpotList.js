// The suggested spots, best first, each with its reason.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEARCH_RADIUS_M } from '../../../domain/spot/spotRadii.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useSpotDescription } from '../../hooks/spot/useSpotDescription.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LoadError from '../app/LoadError.js';
import AppText from '../ui/AppText.js';
import EmptyState from '../ui/EmptyState.js';
import Row from '../ui/Row.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TextLink from '../ui/TextLink.js';
import ListPanel from '../map/ListPanel.js';
import SpotRank from './SpotRank.js';

function SpotRow({ spot, onSelect }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { location, reason, assignTask } = useSpotDescription(spot);

  return (
    <View style={styles.row}>
      <Row
        leading={<SpotRank rank={spot.rank} style={styles.rank} />}
        title={spot.name}
        caption={location}
        hasDivider={false}
        onPress={() => onSelect(spot)}
        testID="spot-row"
      >
        <AppText variant="caption" weight="medium" color="textPrimary">
          {reason}
        </AppText>
      </Row>
      {assignTask ? (
        <TextLink label={t('spots.assign')} onPress={assignTask} style={styles.link} />
      ) : null}
    </View>
  );
}

function ListPlaceholder({ suggestions: { isLoading, error, retry } }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();

  if (isLoading) return <SkeletonRows count={3} />;
  if (error !== null) return <LoadError isCompact error={error} onRetry={retry} />;
  return (
    <EmptyState
      isCompact
      illustration="map"
      title={t('spots.emptyTitle')}
      message={t('spots.emptyMessage', { distance: formatDistance(SEARCH_RADIUS_M) })}
    />
  );
}

export default function SpotList({ suggestions, onClose }) {
  const { t } = useTranslation('map');

  return (
    <ListPanel
      title={t('spots.title')}
      onClose={onClose}
      data={suggestions.spots}
      keyExtractor={(spot) => String(spot.rank)}
      renderItem={({ item }) => <SpotRow spot={item} onSelect={suggestions.selectSpot} />}
      ListEmptyComponent={<ListPlaceholder suggestions={suggestions} />}
    />
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  rank: { alignSelf: 'flex-start', marginTop: spacing.xs },
  link: { alignSelf: 'flex-start', marginTop: -spacing.md, marginLeft: sizes.touchTarget },
});
