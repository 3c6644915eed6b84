// One member's route. It subscribes to that route alone.

import { memo } from 'react';

import { useMemberPresence } from '../../hooks/map/useMemberPresence.js';
import { applyOpacity } from '../../theme/colorMath.js';
import RouteLayer from './RouteLayer.js';

const DIMMED_OPACITY = 0.4;

function MemberRoute({ member, isSelected, isDimmed }) {
  const { route, color } = useMemberPresence(member);
  if (route === null) return null;
  const unselectedColor = isDimmed ? applyOpacity(color, DIMMED_OPACITY) : color;

  return (
    <RouteLayer
      route={route}
      color={isSelected ? member.color : unselectedColor}
      isSelected={isSelected}
      isDimmed={isDimmed && !isSelected}
      testID={`route-leg-${member.id}`}
    />
  );
}

export default memo(MemberRoute);
