import type { Pose, Size } from '../pose/types';
import { ARMS, LIMB_JOINTS } from '../scoring/limbs';
import { getTorso, toSkeleton } from '../scoring/skeleton';

export type Gesture = 'oneHand' | 'bothHands';

export interface GestureState {
  gesture: Gesture;
  /** 0–1. It is 1 for exactly one sample, which confirms the gesture. */
  progress: number;
}

export interface GestureDetector {
  /** Returns the gesture being held, or null. `capturedAtMs` is real time. */
  addPose(capturedAtMs: number, pose: Pose | null, frameSize: Size): GestureState | null;
}

const HOLD_MS = 1500;
/** Longer than a learner's lag, so that arriving late in a dance's last pose does not arm the detector. */
const ARMING_MS = 700;
/** A hold survives a tracking dropout of this length. */
const DROPOUT_MS = 300;
/** The crown of the head, in torso lengths above the shoulders. */
const OVERHEAD_HEIGHT = 0.55;

/** Create one when a run ends. It arms once both hands have been down, and again after each gesture. */
export function createGestureDetector(): GestureDetector {
  let isArmed = false;
  let downSinceMs: number | null = null;
  let hold: { state: GestureState; startMs: number; lastSeenMs: number } | null = null;

  return {
    addPose(capturedAtMs, pose, frameSize) {
      const hands = classifyHands(pose, frameSize);
      downSinceMs = hands === 'down' ? (downSinceMs ?? capturedAtMs) : null;
      isArmed ||= downSinceMs !== null && capturedAtMs - downSinceMs >= ARMING_MS;
      if (!isArmed) return null;

      if (hold && hands !== hold.state.gesture) {
        if (capturedAtMs - hold.lastSeenMs <= DROPOUT_MS) return hold.state;
        hold = null;
      }
      if (hands === 'down' || hands === null) return null;

      const startMs = hold?.startMs ?? capturedAtMs;
      const state = { gesture: hands, progress: Math.min(1, (capturedAtMs - startMs) / HOLD_MS) };
      isArmed = state.progress < 1;
      hold = isArmed ? { state, startMs, lastSeenMs: capturedAtMs } : null;
      return state;
    },
  };
}

/** Null when the hands are not visible, or between the shoulders and the crown. */
function classifyHands(pose: Pose | null, frameSize: Size): Gesture | 'down' | null {
  const skeleton = toSkeleton(pose ?? [], frameSize);
  const torso = getTorso(skeleton);
  if (!torso) return null;

  const heights = ARMS.flatMap((arm) => {
    const wrist = skeleton[LIMB_JOINTS[arm].end];
    if (wrist) return (torso.shoulderCenter.y - wrist.y) / torso.length;
    // A raised wrist often leaves the top of the image; a straight arm puts it twice as far as the elbow.
    const elbow = skeleton[LIMB_JOINTS[arm].middle];
    return elbow ? (2 * (torso.shoulderCenter.y - elbow.y)) / torso.length : [];
  });
  const overheadCount = heights.filter((height) => height >= OVERHEAD_HEIGHT).length;
  if (overheadCount > 0) return overheadCount === 1 ? 'oneHand' : 'bothHands';
  return heights.filter((height) => height < 0).length === ARMS.length ? 'down' : null;
}
