// `playback` is a store from `createPlaybackStore`, and `day` has a route of at least one point.

import { useFocusEffect } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { getReplayFrame } from '../../../domain/replay/routeReplay.js';

const FRAME_INTERVAL_MS = 50;

/** Returns the current frame (see `getReplayFrame`), its `positionAt`, and the route's range. */
export function useReplayFrame(playback, day) {
  const startAt = day.route.spans[0].startAt;
  const endAt = day.route.spans.at(-1).endAt;
  const positionAt = useStore(playback, (state) =>
    clamp(state.positionAt ?? endAt, startAt, endAt),
  );
  return { ...getReplayFrame(day, positionAt), positionAt, startAt, endAt };
}

/** Advances `playback` toward `endAt` while it is playing and its screen is focused. */
export function usePlaybackTimer(playback, endAt) {
  const isPlaying = useStore(playback, (state) => state.isPlaying);

  useFocusEffect(
    useCallback(() => {
      if (!isPlaying) return undefined;
      const timer = setInterval(() => {
        const state = playback.getState();
        // The timer can fire once more before React clears it.
        if (state.isPlaying)
          state.seekTo(state.positionAt + state.speed * FRAME_INTERVAL_MS, endAt);
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [playback, isPlaying, endAt]),
  );
}
