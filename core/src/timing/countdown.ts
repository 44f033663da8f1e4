import { getAdjacentBeatTime } from './beats';
import type { BeatGrid } from './types';

export const COUNTDOWN_SECONDS = 3;
export const COUNTDOWN_MS = COUNTDOWN_SECONDS * 1000;

export interface CountdownTick {
  /** Real time from the start of the countdown. */
  delayMs: number;
  secondsLeft: number;
}

/** The beats that would sound in the three seconds before `startMs`, if the music were playing at `tempo`. */
export function getCountdownTicks(grid: BeatGrid, startMs: number, tempo: number): CountdownTick[] {
  // Slow beats are halved until every second has a tick.
  let beatMs = grid.beatMs;
  while (beatMs / tempo > 1000) beatMs /= 2;
  const tickGrid = { ...grid, beatMs };

  const ticks: CountdownTick[] = [];
  let tMs = getAdjacentBeatTime(tickGrid, startMs, -1);
  while ((startMs - tMs) / tempo <= COUNTDOWN_MS) {
    const remainingMs = (startMs - tMs) / tempo;
    ticks.unshift({ delayMs: COUNTDOWN_MS - remainingMs, secondsLeft: Math.ceil(remainingMs / 1000) });
    tMs = getAdjacentBeatTime(tickGrid, tMs, -1);
  }
  return ticks;
}
