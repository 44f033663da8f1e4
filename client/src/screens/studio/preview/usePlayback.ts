import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { createPlayback, type Playback } from './playback';
import { useStableMediaUri } from './useStableMediaUri';

export interface PreviewMedia {
  videoUrl: string;
  poseTrackUrl: string | null;
  durationMs: number;
}

export function usePlayback(media: PreviewMedia | null): Playback {
  const player = useVideoPlayer(useStableMediaUri(media?.videoUrl ?? null));
  const durationMs = media?.durationMs ?? 0;
  const playback = useMemo(() => createPlayback(player, durationMs), [player, durationMs]);
  // A layout effect's cleanup runs before `useVideoPlayer` releases the player.
  useLayoutEffect(() => playback.connect(), [playback]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return playback;
}

/** The component renders only when the selected value changes. */
export function usePlaybackValue<Value extends string | number | boolean | null>(
  playback: Playback,
  selectValue: (state: ReturnType<Playback['getState']>) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()));
}
