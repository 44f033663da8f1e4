import type { RunResult } from '../scoring/types';
import type { Clip } from './clip';
import { finishLap } from './drillTransitions';
import { INITIAL_PRACTICE_STATE, type Action, type PracticeState, type VisitMode } from './practiceState';
import { resetRun, restartRun, startPlayback } from './runSteps';
import { addRunToSessions } from './sessionTransitions';
import { FULL_TEMPO, getNextLadderTempo, LADDER_TEMPOS } from './tempos';

export interface Visit {
  clipKey: string;
  clip: Clip;
  mode: VisitMode;
  /** Visits with the same key add up to one workout. */
  workoutKey: string;
  /** The fastest ladder step passed in every chapter of the clip, or 0. */
  highestTempo: number;
}

function getInitialTempo({ mode, highestTempo }: Visit, studyTempo: number): number {
  switch (mode) {
    case 'watch':
    case 'match':
      return studyTempo;
    case 'move':
      return getNextLadderTempo(highestTempo) ?? FULL_TEMPO;
    case 'memory':
      return FULL_TEMPO;
    case 'whole':
      return Math.max(highestTempo, LADDER_TEMPOS[0]);
  }
}

/** Repeating the current visit changes nothing, so a reloaded player continues where it was. */
export function startVisit(state: PracticeState, { payload: visit }: Action<Visit>): PracticeState {
  const { clipKey, clip, mode, workoutKey } = visit;
  const isSameClip = clipKey === state.clipKey;
  if (isSameClip && mode === state.mode) return state;

  const visitState: PracticeState = {
    ...INITIAL_PRACTICE_STATE,
    clipKey,
    clip,
    mode,
    tempo: getInitialTempo(visit, state.studyTempo),
    studyTempo: state.studyTempo,
    seekCount: state.seekCount,
    runIndex: state.runIndex,
    framing: isSameClip && mode !== 'watch' ? state.framing : 'unknown',
    workout: workoutKey === state.workout.key ? state.workout : { key: workoutKey, playedMs: 0, runCount: 0 },
  };
  return mode === 'whole' ? { ...resetRun(visitState), phase: 'setup' } : restartRun(visitState);
}

/** The video reached B or its end. `results` has one item per scored range, and none for a practice run. */
export function reachEnd(state: PracticeState, { payload: results }: Action<RunResult[]>): PracticeState {
  if (state.drill) return finishLap(state, state.drill, results[0]?.score ?? null);
  if (state.loop || state.isRepeating) return startPlayback(resetRun(state));
  if (state.mode === 'watch') return { ...resetRun(state), phase: 'paused' };
  return {
    ...state,
    phase: 'results',
    results,
    sessions: addRunToSessions(state, results),
    workout: { ...state.workout, runCount: state.workout.runCount + 1 },
  };
}
