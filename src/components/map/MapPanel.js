// The Live map's bottom panel: the selection, else the latest overlay, else the members.

import { useScreenBack } from '../../hooks/app/useScreenBack.js';
import HeatPanel from './HeatPanel.js';
import MemberDetails from './MemberDetails.js';
import MemberList from './MemberList.js';
import SpotDetails from '../spot/SpotDetails.js';
import SpotList from '../spot/SpotList.js';

export default function MapPanel({
  activity,
  heat,
  suggestions,
  hasTeamNames,
  selectedMember,
  onSelectMember,
}) {
  const isMemberOpen = selectedMember !== null && activity.isReady;
  const isSpotOpen = suggestions.selectedSpot !== null;

  function closePanel() {
    if (isMemberOpen) onSelectMember(null);
    else if (isSpotOpen) suggestions.selectSpot(null);
    else if (heat.hasPanel) heat.toggle();
    else if (suggestions.isShown) suggestions.toggle();
  }

  useScreenBack(isMemberOpen || suggestions.isShown || heat.isShown ? closePanel : null);

  if (isMemberOpen) {
    return <MemberDetails member={selectedMember} activity={activity} onClose={closePanel} />;
  }
  if (isSpotOpen) return <SpotDetails spot={suggestions.selectedSpot} onClose={closePanel} />;
  if (heat.hasPanel) return <HeatPanel heat={heat} onClose={closePanel} />;
  if (suggestions.isShown) return <SpotList suggestions={suggestions} onClose={closePanel} />;
  return <MemberList activity={activity} hasTeamNames={hasTeamNames} onSelect={onSelectMember} />;
}
