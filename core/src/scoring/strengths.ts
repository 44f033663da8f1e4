import { JOINT } from '../pose/joints';
import type { TimeRange } from '../timing/types';
import type { ComparedFrame } from './compareRun';
import {
  getCorrelation,
  getMovementRatio,
  isGuideMoving,
  measureMotion,
  type LimbMotion,
} from './limbMotion';
import { ARMS, LEGS, LIMB_JOINTS, LIMBS, type Limb } from './limbs';
import { getMissRate } from './missRates';
import { scorePassage, type Passage } from './passages';
import type { Run } from './run';
import { FRAME_MS } from './timeline';
import { STRENGTHS, type Fault, type Strength } from './types';

const MAX_MISS_RATE = 0.2;
const MIN_CORRELATION = 0.7;
/** In real time; about a reaction time. */
const MAX_LAG_MS = 200;
const MIN_FULL_SIZE_RATIO = 0.9;
const MIN_PASSAGE_SCORE = 80;

interface StrengthInput {
  run: Run;
  lag: number;
  tempo: number;
  frames: ComparedFrame[];
  passages: Passage[];
  faults: Fault[];
  weakestPassage: TimeRange | null;
}

/** What can truthfully be praised: it was measured, and no advice on the same run contradicts it. */
export function findStrengths(input: StrengthInput): Strength[] {
  const { run, lag, tempo, frames, passages, faults, weakestPassage } = input;
  const motion = measureMotion(run, LIMBS, lag);
  const faultKinds = new Set(faults.map(({ kind }) => kind));
  const advisedRanges = [weakestPassage, ...faults.map(({ range }) => range)];

  const isLimbClean = (limb: Limb) =>
    getMissRate(frames, [LIMB_JOINTS[limb].end]) < MAX_MISS_RATE &&
    faults.every((fault) => fault.limb !== limb);
  const areLimbsStrong = (limbs: readonly Limb[]) =>
    limbs.every(isLimbClean) && isDancedClosely(measureMotion(run, limbs, lag));
  const isPassageStrong = (passage: Passage) =>
    (scorePassage(passage) ?? 0) >= MIN_PASSAGE_SCORE &&
    !advisedRanges.some(
      (range) => range && range.startMs < passage.range.endMs && passage.range.startMs < range.endMs,
    );

  const isEarned: Record<Strength, boolean> = {
    timing:
      isDancedClosely(motion) &&
      (lag * FRAME_MS) / tempo <= MAX_LAG_MS &&
      !faultKinds.has('late') &&
      !faultKinds.has('early'),
    footwork: areLimbsStrong(LEGS),
    arms: areLimbsStrong(ARMS),
    fullSize:
      isDancedClosely(motion) && getMovementRatio(motion) >= MIN_FULL_SIZE_RATIO && !faultKinds.has('small'),
    strongStart: isPassageStrong(passages[0]),
    strongFinish: isPassageStrong(passages[passages.length - 1]),
    posture: getMissRate(frames, [JOINT.leftShoulder, JOINT.rightShoulder]) < MAX_MISS_RATE,
  };
  return STRENGTHS.filter((strength) => isEarned[strength]);
}

/** Matching limbs that the dance leaves at rest earns no praise. */
function isDancedClosely(motion: LimbMotion): boolean {
  return isGuideMoving(motion) && getCorrelation(motion) >= MIN_CORRELATION;
}
