import { createFramingMonitor } from '@glowstep/core/coaching/framingMonitor';
import { createGestureDetector, type GestureDetector } from '@glowstep/core/coaching/gestureDetector';
import { createLivePhantom, type PhantomFrame } from '@glowstep/core/phantom/livePhantom';
import type { PoseTrack, Size } from '@glowstep/core/pose/types';
import { createClipScorer, type ClipScorer } from '@glowstep/core/practice/clipScorer';
import { createGuideFader, type GuideFader } from '@glowstep/core/practice/guideFader';
import type { PracticeState } from '@glowstep/core/practice/practiceState';
import { cropPose } from '@glowstep/core/practice/viewGeometry';
import type { RunResult } from '@glowstep/core/scoring/types';
import type { GuidePlayback, PoseSample } from '../../../interfaces/PoseSource';
import { practiceActions } from '../../../store/practiceSlice';
import type { PlayerController } from './playerController';

/** The gesture ring animates between these steps, so a held gesture does not render once per pose. */
const GESTURE_STEP_COUNT = 6;

interface CoachOptions extends Pick<PlayerController, 'sendAction' | 'getPosition'> {
  guide: PoseTrack;
  getState: () => PracticeState;
  getIsMirrored: () => boolean;
}

interface Run {
  index: number;
  scorer: ClipScorer;
  guideFader: GuideFader;
  /** Sees only the poses after the run's end. */
  gestureDetector: GestureDetector;
}

export interface Coach {
  /** `viewSize` is the camera view's: the learner must fit into the part of the frame that she can see. */
  addSample(sample: PoseSample, viewSize: Size): void;
  /** Empty for a practice run. */
  finishRun(): RunResult[];
  getPhantomFrame(atMs: number): PhantomFrame | null;
  getPlayback(): GuidePlayback;
}

/** Passes the learner's poses to the phantom, the scorer and the hands-free controls. No pose enters the store. */
export function createCoach({
  guide,
  getState,
  getIsMirrored,
  sendAction,
  getPosition,
}: CoachOptions): Coach {
  const framingMonitor = createFramingMonitor();
  const createPhantom = (isMirrored: boolean) => ({
    isMirrored,
    ...createLivePhantom({ guide, isMirrored }),
  });
  let phantom: ReturnType<typeof createPhantom> | null = null;
  let run: Run | null = null;

  function getPhantom() {
    const isMirrored = getIsMirrored();
    if (phantom?.isMirrored !== isMirrored) phantom = createPhantom(isMirrored);
    return phantom;
  }

  function getRun(state: PracticeState): Run {
    if (run?.index !== state.runIndex) {
      run = {
        index: state.runIndex,
        scorer: createClipScorer(state, guide, getIsMirrored()),
        guideFader: createGuideFader(),
        gestureDetector: createGestureDetector(),
      };
    }
    return run;
  }

  function updateFraming({ pose, frameSize, capturedAtMs }: PoseSample, viewSize: Size): void {
    const visiblePose = pose && cropPose(pose, frameSize, viewSize);
    const framing = framingMonitor.addPose(capturedAtMs, visiblePose, viewSize) ?? 'fits';
    if (framing !== getState().framing) sendAction(practiceActions.setFraming(framing));
  }

  function updateGuideVisibility(state: PracticeState, capturedAtMs: number, tMs: number): void {
    const isFollowing = getPhantom().getFrame(tMs)?.isFollowing ?? true;
    const isHidden = getRun(state).guideFader.addSample(capturedAtMs, isFollowing);
    if (isHidden !== state.isGuideHidden) sendAction(practiceActions.setGuideHidden(isHidden));
  }

  function updateGesture(state: PracticeState, { pose, frameSize, capturedAtMs }: PoseSample): void {
    // A confirmed gesture stays in the state until the Results sheet has acted on it.
    if (state.gesture?.progress === 1) return;
    const held = getRun(state).gestureDetector.addPose(capturedAtMs, pose, frameSize);
    const stepped = held && {
      gesture: held.gesture,
      progress: Math.floor(held.progress * GESTURE_STEP_COUNT) / GESTURE_STEP_COUNT,
    };
    const isChanged =
      stepped?.gesture !== state.gesture?.gesture || stepped?.progress !== state.gesture?.progress;
    if (isChanged) sendAction(practiceActions.setGesture(stepped));
  }

  return {
    addSample(sample, viewSize) {
      const { pose, frameSize, capturedAtMs } = sample;
      const state = getState();
      const tMs = getPosition(capturedAtMs);
      getPhantom().addPose(tMs, pose, frameSize, state.tempo);
      if (state.phase === 'playing') {
        if (state.runKind === 'whole') getRun(state).scorer.addPose(tMs, pose, frameSize);
        if (state.mode === 'memory' && !state.drill) updateGuideVisibility(state, capturedAtMs, tMs);
      }
      if (state.phase === 'results') updateGesture(state, sample);
      updateFraming(sample, viewSize);
    },
    finishRun() {
      const state = getState();
      return state.mode !== 'watch' && state.runKind === 'whole' ? getRun(state).scorer.finish() : [];
    },
    getPhantomFrame: (atMs) => getPhantom().getFrame(getPosition(atMs)),
    getPlayback() {
      const { phase } = getState();
      const isRunActive = phase === 'countdown' || phase === 'playing' || phase === 'paused';
      return { track: guide, positionMs: getPosition(), isMirrored: getIsMirrored(), isRunActive };
    },
  };
}
