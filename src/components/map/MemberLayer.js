// One member's route and last position. It subscribes to that route alone.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { applyOpacity } from '../../theme/colorMath.js';
import MapMarker from './MapMarker.js';
import MemberCircle from './MemberCircle.js';
import RouteLayer from './RouteLayer.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

const HALO_OPACITY = 0.3;
const DIMMED_OPACITY = 0.4;

function MemberLayer({ member, isSelected, isDimmed, onSelect }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { route, lastPoint, state, color } = useMemberPresence(member);
  if (lastPoint === null) return null;

  const name = member.displayName;
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(color, HALO_OPACITY) }];
  const unselectedColor = isDimmed ? applyOpacity(color, DIMMED_OPACITY) : color;

  return (
    <>
      <RouteLayer
        route={route}
        color={isSelected ? member.color : unselectedColor}
        isSelected={isSelected}
        isDimmed={isDimmed && !isSelected}
        testID={`route-leg-${member.id}`}
      />
      <MapMarker
        point={lastPoint}
        redrawKey={`${name}/${color}/${isSelected}`}
        zIndex={isSelected ? MARKER_Z_INDEXES.selectedMember : MARKER_Z_INDEXES.member}
        accessibilityLabel={t('member.marker', { name, state: t(`states.${state}`) })}
        onPress={() => onSelect(member.id)}
        testID={`member-marker-${member.id}`}
      >
        <View style={isSelected ? haloStyle : styles.target}>
          <MemberCircle name={name} color={color} isSmall={!isSelected} style={styles.circle} />
        </View>
      </MapMarker>
    </>
  );
}

export default memo(MemberLayer);

const createStyles = ({ colors, radii, spacing }) => ({
  target: { padding: spacing.xs },
  halo: { padding: 9, borderRadius: radii.full },
  circle: { borderWidth: 3, borderColor: colors.background },
});
