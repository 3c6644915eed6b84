// A numbered marker for each suggested spot. A better spot is drawn over a worse one.

import { useTranslation } from 'react-i18next';

import { useStyles } from '../../hooks/ui/useStyles.js';
import MapMarker from '../map/MapMarker.js';
import SpotRank from './SpotRank.js';
import { MARKER_Z_INDEXES } from '../map/zIndexes.js';

export default function SpotMarkers({ spots, selectedSpot, onSelect }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);

  return spots.map((spot) => {
    const isSelected = spot.rank === selectedSpot?.rank;
    return (
      <MapMarker
        key={spot.rank}
        point={spot}
        redrawKey={isSelected}
        zIndex={MARKER_Z_INDEXES.spot + spots.length - (isSelected ? 0 : spot.rank)}
        accessibilityLabel={t('spots.marker', { rank: spot.rank, name: spot.name })}
        onPress={() => onSelect(spot)}
        testID="spot-marker"
      >
        <SpotRank rank={spot.rank} isSelected={isSelected} style={styles.rank} />
      </MapMarker>
    );
  });
}

const createStyles = ({ colors }) => ({
  rank: { margin: 6, borderWidth: 2, borderColor: colors.background },
});
