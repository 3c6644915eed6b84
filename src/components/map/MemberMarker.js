// The last position of the first of `members`, with the count of all who are there.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { applyOpacity } from '../../theme/colorMath.js';
import MapMarker from './MapMarker.js';
import MarkerCount from './MarkerCount.js';
import MemberCircle from './MemberCircle.js';
import { MARKER_Z_INDEXES } from './zIndexes.js';

const HALO_OPACITY = 0.3;

function MemberMarker({ members, isSelected, onPress }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const [member] = members;
  const { lastPoint, state, color } = useMemberPresence(member);
  if (lastPoint === null) return null;

  const name = member.displayName;
  const count = members.length;
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(color, HALO_OPACITY) }];
  const targetStyle = count > 1 ? styles.groupTarget : styles.target;
  const label =
    count === 1
      ? t('member.marker', { name: member.label, state: t(`states.${state}`) })
      : t('members.here', { count });

  return (
    <MapMarker
      point={lastPoint}
      redrawKey={`${name}/${color}/${count}/${isSelected}`}
      zIndex={isSelected ? MARKER_Z_INDEXES.selectedMember : MARKER_Z_INDEXES.member}
      accessibilityLabel={label}
      onPress={() => onPress(members)}
      testID={`member-marker-${member.id}`}
    >
      <View style={isSelected ? haloStyle : targetStyle}>
        <MemberCircle name={name} color={color} isSmall={!isSelected} style={styles.circle} />
      </View>
      <MarkerCount count={count} />
    </MapMarker>
  );
}

// Each new point of any member groups the members again, into new arrays.
function arePropsEqual({ members, ...props }, { members: nextMembers, ...nextProps }) {
  return shallow(members, nextMembers) && shallow(props, nextProps);
}

export default memo(MemberMarker, arePropsEqual);

const createStyles = ({ colors, radii, spacing }) => ({
  target: { padding: spacing.xs },
  // Leaves the count clear of the initials.
  groupTarget: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  halo: { padding: 9, borderRadius: radii.full },
  circle: { borderWidth: 3, borderColor: colors.background },
});
