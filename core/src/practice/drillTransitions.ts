import type { TimeRange } from '../timing/types';
import { getSegmentAt } from './clip';
import type { Action, Drill, PracticeState } from './practiceState';
import { resetRun, restartRun, startPlayback } from './runSteps';
import { getPassageScore } from './runSummary';

const LEAD_IN_BEATS = 2;

function getLeadInMs({ clip }: PracticeState, passage: TimeRange): number {
  return Math.round(LEAD_IN_BEATS * getSegmentAt(clip, passage.startMs).beatMs);
}

/** Loops `range` of the run on the Results sheet at `tempo`, with a lead-in, and scores each lap. */
export function startDrill(
  state: PracticeState,
  { payload: { range: passage, tempo } }: Action<{ range: TimeRange; tempo: number }>,
): PracticeState {
  const startMs = Math.max(0, Math.round(passage.startMs) - getLeadInMs(state, passage));
  const latestScore = getPassageScore(state.results, passage);
  return restartRun({
    ...state,
    tempo,
    loop: { startMs, endMs: Math.min(passage.endMs, state.clip.durationMs), isEndSet: true },
    drill: { passage, runTempo: state.tempo, latestScore, lastLap: null },
  });
}

export function finishLap(state: PracticeState, drill: Drill, score: number | null): PracticeState {
  const change = score === null || drill.latestScore === null ? null : score - drill.latestScore;
  const lastLap = { number: (drill.lastLap?.number ?? 0) + 1, score, change };
  const nextState = { ...state, drill: { ...drill, lastLap, latestScore: score ?? drill.latestScore } };
  // A passage at the clip's start has no video before it, so the countdown is its lead-in.
  const hasLeadIn = drill.passage.startMs >= getLeadInMs(state, drill.passage);
  return hasLeadIn ? startPlayback(resetRun(nextState)) : restartRun(nextState);
}

/** Starts a whole run at the tempo from before the drill. */
export function stopDrill(state: PracticeState): PracticeState {
  if (!state.drill) return state;
  return restartRun({ ...state, tempo: state.drill.runTempo, loop: null, drill: null });
}
