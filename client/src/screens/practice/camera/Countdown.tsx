import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { getSegmentAt } from '@glowstep/core/practice/clip';
import { COUNTDOWN_MS, COUNTDOWN_SECONDS, getCountdownTicks } from '@glowstep/core/timing/countdown';
import { practiceActions } from '../../../store/practiceSlice';
import { DistanceText } from '../DistanceText';
import { useEngine, usePracticeField } from '../PracticeContext';

/** Counts the learner in on the beat. Remount it to start again. */
export function Countdown({ onTick, isNumberShown }: { onTick: () => void; isNumberShown: boolean }) {
  const { sendAction } = useEngine();
  const clip = usePracticeField('clip');
  const tempo = usePracticeField('tempo');
  const startMs = usePracticeField('positionMs');
  const [secondsLeft, setSecondsLeft] = useState(COUNTDOWN_SECONDS);

  const handleTick = useEffectEvent((tickSecondsLeft: number) => {
    setSecondsLeft(tickSecondsLeft);
    void impactAsync(ImpactFeedbackStyle.Medium);
    onTick();
  });

  useEffect(() => {
    const ticks = getCountdownTicks(getSegmentAt(clip, startMs), startMs, tempo);
    const timers = [
      ...ticks.map((tick) => setTimeout(() => handleTick(tick.secondsLeft), tick.delayMs)),
      setTimeout(() => sendAction(practiceActions.finishCountdown()), COUNTDOWN_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [clip, startMs, tempo, sendAction]);

  if (!isNumberShown) return null;
  return (
    <View className="rounded-[40px] bg-badge px-10">
      <DistanceText role="timer" aria-live="assertive" size={140}>
        {secondsLeft}
      </DistanceText>
    </View>
  );
}
