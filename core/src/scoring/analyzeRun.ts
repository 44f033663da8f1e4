import type { BeatGrid, TimeRange } from '../timing/types';
import { getPairingConfidence, listAllowedLags, listDriftLags } from './alignment';
import { createBuildFit } from './buildFit';
import { compareRun } from './compareRun';
import { findFaults } from './faults';
import { fitGuide } from './guideFit';
import { findBestLag, measureMotion } from './limbMotion';
import { LIMBS } from './limbs';
import { findMismatch, isStandingStill } from './mismatch';
import { findWorstJoint } from './missRates';
import { findWeakestPassage, listPassages, scorePassage, splitIntoBeats } from './passages';
import { getTarget, type Run } from './run';
import { findStrengths } from './strengths';
import { createStyleFit } from './styleFit';
import { getFrameIndex } from './timeline';
import type { NoScoreReason, RunResult } from './types';

interface RunConditions {
  range: TimeRange;
  tempo: number;
  beatGrid: BeatGrid;
}

type RunAnalysis = Omit<RunResult, 'score' | 'isPassed' | 'reason'> & { score: number };

/** Fits the guide to the learner, applies the formula and explains the number, or says why there is none. */
export function analyzeRun(
  recordedRun: Run,
  { range, tempo, beatGrid }: RunConditions,
): RunAnalysis | NoScoreReason {
  if (!recordedRun.learner.some((_, index) => getTarget(recordedRun, index, 0))) return 'noGuide';

  const allowedLags = listAllowedLags(tempo);
  const { lag } = findBestLag(recordedRun, allowedLags);
  const run = fitGuide(recordedRun, createBuildFit(), lag);
  const motion = measureMotion(run, LIMBS, lag);
  const confidence = getPairingConfidence(motion);
  const styledRun = fitGuide(run, createStyleFit(), lag, confidence);
  const frames = compareRun(styledRun, listDriftLags(allowedLags, lag, confidence));
  const score = scorePassage({ range, frames });
  if (score === null) return 'stepBack';
  if (isStandingStill(motion)) return 'standingStill';

  const beats = splitIntoBeats({ range, frames }, beatGrid);
  const passages = listPassages(beats, beatGrid);
  const weakestPassage = findWeakestPassage(passages);
  const framesPerBeat = getFrameIndex(beatGrid.beatMs);
  const mismatch = findMismatch({ run, recordedRun, lag, allowedLags, framesPerBeat });
  // Details of a run that is not this dance would be chance.
  const faults = mismatch ? [] : findFaults({ run, frames, passages, allowedLags, tempo });
  return {
    score,
    mismatch,
    beatScores: beats.map((beat) => ({ ...beat.range, score: scorePassage(beat) })),
    weakestPassage,
    faults,
    strengths: mismatch ? [] : findStrengths({ run, lag, tempo, frames, passages, faults, weakestPassage }),
    worstJoint: findWorstJoint(frames),
  };
}
