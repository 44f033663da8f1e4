import type { ComparedFrame } from './compareRun';
import { findBestLag, getCorrelation, getMovementRatio, measureMotion } from './limbMotion';
import { ARMS, LIMB_JOINTS, LIMBS, type Limb } from './limbs';
import { MATCH_TOLERANCE } from './matchScore';
import { getMissRate } from './missRates';
import type { Passage } from './passages';
import type { Run } from './run';
import { findMaxBy, listIntegers, sumBy } from './statistics';
import { MAX_SIZE_RATIO } from './styleFit';
import { FRAME_MS, getFrameIndex } from './timeline';
import type { Fault, FaultKind } from './types';

/** A wrist or ankle that missed less often than this is not worth a tip. */
const MIN_MISS_RATE = 0.05;
/** In real time: the range in which a limb is visibly out of time with the rest of her body. */
const MIN_LIMB_DELAY_MS = 150;
const MAX_LIMB_DELAY_MS = 400;
/** A limb can be late or early only if it dances the right move. */
const MIN_TIMING_CORRELATION = 0.6;
/** A low camera alone shifts a wrist's height by less than this many torso lengths. */
const MIN_HEIGHT_GAP = 0.2;

interface FaultInput {
  /** With the guide before its style fit, which hides faults of height and size. */
  run: Run;
  frames: ComparedFrame[];
  passages: Passage[];
  allowedLags: number[];
  tempo: number;
}

/** Miss rates pick the limbs and the passages; each limb's motion says what to change. */
export function findFaults({ run, frames, passages, allowedLags, tempo }: FaultInput): Fault[] {
  // Each limb has one vote, so that one big late arm does not make the other three look early.
  const bodyLag = findMaxBy(allowedLags, (lag) =>
    sumBy(LIMBS, (limb) => getCorrelation(measureMotion(run, [limb], lag))),
  );
  return LIMBS.map((limb) => ({ limb, missRate: getMissRate(frames, [LIMB_JOINTS[limb].end]) }))
    .filter(({ missRate }) => missRate >= MIN_MISS_RATE)
    .sort((first, second) => second.missRate - first.missRate)
    .flatMap(({ limb }) => {
      const kind = diagnoseLimb(run, limb, bodyLag, tempo);
      if (!kind) return [];
      const { middle, end } = LIMB_JOINTS[limb];
      return {
        limb,
        kind,
        range: findMaxBy(passages, (passage) => getMissRate(passage.frames, [middle, end])).range,
      };
    });
}

/** The fault that explains the largest distance from the guide, if that exceeds the tolerance. */
function diagnoseLimb(run: Run, limb: Limb, bodyLag: number, tempo: number): FaultKind | null {
  const maxDelay = getFrameIndex(MAX_LIMB_DELAY_MS * tempo);
  const { lag, correlation } = findBestLag(run, listIntegers(bodyLag - maxDelay, bodyLag + maxDelay), [limb]);
  const motion = measureMotion(run, [limb], lag);
  const delayMs = ((lag - bodyLag) * FRAME_MS) / tempo;

  const candidates: { kind: FaultKind; distance: number }[] = [];
  if (Math.abs(delayMs) >= MIN_LIMB_DELAY_MS && correlation >= MIN_TIMING_CORRELATION) {
    const timingError = measureMotion(run, [limb], bodyLag).squaredError - motion.squaredError;
    candidates.push({ kind: delayMs > 0 ? 'late' : 'early', distance: Math.sqrt(Math.max(0, timingError)) });
  }
  if (getMovementRatio(motion) < 1 / MAX_SIZE_RATIO) {
    candidates.push({
      kind: 'small',
      distance: Math.sqrt(motion.guideVariance) - Math.sqrt(motion.learnerVariance),
    });
  }
  // An ankle's height mostly shows the camera's tilt, so only arms are judged by height.
  if (ARMS.includes(limb) && Math.abs(motion.heightGap) >= MIN_HEIGHT_GAP) {
    candidates.push({ kind: motion.heightGap > 0 ? 'high' : 'low', distance: Math.abs(motion.heightGap) });
  }

  const visibleFaults = candidates.filter(({ distance }) => distance > MATCH_TOLERANCE);
  return visibleFaults.length > 0 ? findMaxBy(visibleFaults, ({ distance }) => distance).kind : null;
}
