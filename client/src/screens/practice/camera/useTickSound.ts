import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import tickSound from '../../../../assets/sounds/tick.wav';

/** Loads the countdown's tick, and returns the function that plays it. */
export function useTickSound(): () => void {
  // By default iOS deactivates the audio session after a sound, which would stop the video that follows.
  const player = useAudioPlayer(tickSound, { keepAudioSessionActive: true });

  useEffect(() => {
    // The tick is heard whenever the music is, and does not take Android's audio focus from the video.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }, []);

  return () => {
    void player.seekTo(0);
    player.play();
  };
}
