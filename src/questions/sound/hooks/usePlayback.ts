import { useFocusEffect } from 'expo-router';
import { use, useCallback, useEffect, useId } from 'react';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import { IsInteractiveContext } from '@/ui/Touchable';

/** One player runs at a time. */
const playback = proxy<{ activePlayerId?: string }>({ activePlayerId: undefined });

function stopPlayer(playerId: string): void {
  if (playback.activePlayerId === playerId) playback.activePlayerId = undefined;
}

function togglePlayer(playerId: string): void {
  playback.activePlayerId = playback.activePlayerId === playerId ? undefined : playerId;
}

type Playback = { isPlaying: boolean; togglePlayback: () => void; stopPlayback: () => void };

/** The state of a play button. It stops when another one starts, and when the learner leaves the page, the screen or the app. */
export function usePlayback(): Playback {
  const playerId = useId();
  const isPlaying = useSnapshot(playback, { sync: true }).activePlayerId === playerId;

  // useFocusEffect and the callers' effects restart when their callback changes, so these identities must be stable.
  const stopPlayback = useCallback(() => stopPlayer(playerId), [playerId]);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') stopPlayback();
      });
      return () => {
        subscription.remove();
        stopPlayback();
      };
    }, [stopPlayback]),
  );

  const isInteractive = use(IsInteractiveContext);
  useEffect(() => {
    if (!isInteractive) stopPlayback();
  }, [isInteractive, stopPlayback]);

  return { isPlaying, togglePlayback: () => togglePlayer(playerId), stopPlayback };
}
