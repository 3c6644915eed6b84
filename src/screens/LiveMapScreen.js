// Today's routes, tasks and check-ins for a manager or director, with lead heat and suggested
// spots. The route params `teamId`, `userId` and `taskId` hold the selected team, member and task.

import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { areAtSameSite } from '../../domain/map/markerClusters.js';
import { getScope } from '../../domain/scope.js';
import AppMap from '../components/map/AppMap.js';
import CheckInSheets from '../components/map/CheckInSheets.js';
import HeatLayer from '../components/map/HeatLayer.js';
import MapControls from '../components/map/MapControls.js';
import MapPanel from '../components/map/MapPanel.js';
import MemberSheet from '../components/map/MemberSheet.js';
import SpotMarkers from '../components/spot/SpotMarkers.js';
import TeamLayers from '../components/map/TeamLayers.js';
import { useSession } from '../context/SessionContext.js';
import { useIsScreenVisible } from '../hooks/app/useIsScreenVisible.js';
import { useLiveMapCamera } from '../hooks/map/useLiveMapCamera.js';
import { useLiveMapPadding } from '../hooks/map/useLiveMapPadding.js';
import { useMapOverlays } from '../hooks/map/useMapOverlays.js';
import { useTeamActivity } from '../hooks/overview/useTeamActivity.js';

export default function LiveMapScreen({ navigation, route: { params } }) {
  const { profile } = useSession();
  const isPaused = !useIsScreenVisible();
  const padding = useLiveMapPadding();
  const [region, setRegion] = useState(null);
  const [openCheckIns, setOpenCheckIns] = useState([]);
  const [openMemberIds, setOpenMemberIds] = useState([]);
  const teamId = profile.teamId ?? params?.teamId ?? null;

  const activity = useTeamActivity({ teamId, isPaused });
  const { heat, suggestions, closeOverlays } = useMapOverlays({
    scope: { ...getScope(profile), teamId },
    isPaused,
  });
  const selectedTask = activity.tasks.find(({ id }) => id === params?.taskId) ?? null;
  const { mapRef, fitToLayer, cancelRefit } = useLiveMapCamera({
    activity,
    heat,
    suggestions,
    teamId,
    selectedTask,
    params,
  });
  const selectedMember = activity.members.find(({ id }) => id === params?.userId) ?? null;
  const selectMember = useCallback(
    (userId) => navigation.setParams({ userId, taskId: null }),
    [navigation],
  );
  const openMembers = useCallback(
    (members) => {
      if (members.length === 1) selectMember(members[0].id);
      else setOpenMemberIds(members.map(({ id }) => id));
    },
    [selectMember],
  );
  const openCheckInCluster = useCallback(
    (checkIns) => {
      if (areAtSameSite(checkIns)) setOpenCheckIns(checkIns);
      else mapRef.current.fitToPoints(checkIns);
    },
    [mapRef],
  );
  // Heat has the color of routes, so the map shows one or the other.
  const isHeatLayerShown = heat.isShown && selectedMember === null;

  // Both overlays hide task areas.
  const revealTaskAreas = useEffectEvent(closeOverlays);
  useEffect(() => {
    if (params?.taskId) revealTaskAreas();
  }, [params]);

  function toggleHeat() {
    selectMember(null);
    heat.toggle();
  }

  function toggleSpots() {
    selectMember(null);
    suggestions.toggle();
  }

  function selectSpot(spot) {
    selectMember(null);
    suggestions.selectSpot(spot);
  }

  return (
    <View style={styles.screen}>
      <AppMap
        ref={mapRef}
        padding={padding}
        onGestureStart={cancelRefit}
        onRegionChange={setRegion}
        testID="live-map"
      >
        {isHeatLayerShown && region !== null ? (
          <HeatLayer points={heat.points} region={region} />
        ) : null}
        {activity.isReady && !isHeatLayerShown ? (
          <TeamLayers
            activity={activity}
            selectedMember={selectedMember}
            selectedTask={selectedTask}
            isDimmed={suggestions.isShown && selectedMember === null}
            onPressMembers={openMembers}
            onPressCheckIns={openCheckInCluster}
          />
        ) : null}
        {suggestions.isShown ? (
          <SpotMarkers
            spots={suggestions.spots}
            selectedSpot={suggestions.selectedSpot}
            onSelect={selectSpot}
          />
        ) : null}
      </AppMap>
      <MapControls
        activity={activity}
        teamId={teamId}
        heat={heat}
        suggestions={suggestions}
        onSelectTeam={(id) => navigation.setParams({ teamId: id, userId: null, taskId: null })}
        onToggleHeat={toggleHeat}
        onToggleSpots={toggleSpots}
        onFit={fitToLayer}
      />
      <MapPanel
        activity={activity}
        heat={heat}
        suggestions={suggestions}
        hasTeamNames={teamId === null}
        selectedMember={selectedMember}
        onSelectMember={selectMember}
      />
      <MemberSheet
        members={activity.members.filter(({ id }) => openMemberIds.includes(id))}
        hasTeamNames={teamId === null}
        onSelect={selectMember}
        onClose={() => setOpenMemberIds([])}
      />
      <CheckInSheets checkIns={openCheckIns} onChange={setOpenCheckIns} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
