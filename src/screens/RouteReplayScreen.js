// One member's day on the map, with playback and the events along the way.

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CheckInSheets from '../components/map/CheckInSheets.js';
import DayPicker from '../components/replay/DayPicker.js';
import ReplayControls from '../components/replay/ReplayControls.js';
import ReplayEventList from '../components/replay/ReplayEventList.js';
import ReplayMap from '../components/replay/ReplayMap.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/app/useClock.js';
import { useReplayDay } from '../hooks/replay/useReplayDay.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { createPlaybackStore } from '../store/playbackStore.js';

export default function RouteReplayScreen({ navigation, route: { params } }) {
  const { userId, userName } = params;
  const { t } = useTranslation('replay');
  const styles = useStyles(createStyles);
  const isOwnRoute = useSession().userId === userId;
  const today = useToday();
  const mapRef = useRef(null);
  const [dayStartAt, setDayStartAt] = useState(params.dayStartAt ?? today.startAt);
  const [openCheckIns, setOpenCheckIns] = useState([]);
  const [playback] = useState(createPlaybackStore);
  const replay = useReplayDay({ userId, dayStartAt });
  const { lastPoint, spans } = replay.day.route;
  const title = isOwnRoute ? t('ownTitle') : t('memberTitle', { name: userName });

  function changeDay(nextDayStartAt) {
    playback.getState().reset();
    setDayStartAt(nextDayStartAt);
  }

  function seekToEvent({ startAt, point }) {
    const { pause, seekTo } = playback.getState();
    pause();
    if (lastPoint) seekTo(startAt, spans.at(-1).endAt);
    if (point) mapRef.current.centerOn(point);
  }

  function openEvent({ lead, checkIn }) {
    if (lead) navigation.navigate('LeadDetail', { leadId: lead.id });
    else setOpenCheckIns([checkIn]);
  }

  return (
    <Screen hasGutter={false} header={<TopBar title={title} onBack={navigation.goBack} />}>
      <ReplayMap
        mapRef={mapRef}
        day={replay.day}
        playback={playback}
        userName={userName}
        onPressEvent={(event) => (event.lead ? openEvent(event) : seekToEvent(event))}
        onPressCheckIns={setOpenCheckIns}
      >
        <DayPicker dayStartAt={dayStartAt} onChange={changeDay} />
      </ReplayMap>
      <View key={dayStartAt} style={styles.panel}>
        {lastPoint ? <ReplayControls playback={playback} day={replay.day} /> : null}
        <ReplayEventList replay={replay} onSeek={seekToEvent} onOpen={openEvent} />
      </View>
      <CheckInSheets checkIns={openCheckIns} onChange={setOpenCheckIns} />
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
});
