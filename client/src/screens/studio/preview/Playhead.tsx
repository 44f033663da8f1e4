import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Playback } from './playback';
import { usePlaybackValue } from './usePlayback';

interface PlayheadProps {
  playback: Playback;
  pixelsPerMs: number;
  width: number;
  children: ReactNode;
}

/** Centres its children on the playback position, in a parent whose left edge is time 0. */
export function Playhead({ playback, pixelsPerMs, width, children }: PlayheadProps) {
  const translateX = usePlaybackValue(playback, ({ positionMs }) => Math.round(positionMs * pixelsPerMs));
  return (
    <View
      pointerEvents="none"
      className="absolute inset-y-0 justify-center"
      style={{ left: -width / 2, width, transform: [{ translateX }] }}
    >
      {children}
    </View>
  );
}
