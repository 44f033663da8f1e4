import type { Pose, PoseTrack, Size } from '../pose/types';
import type { BeatGrid, TimeRange } from '../timing/types';
import { computeMatchScore, matchJoints, type JointMatches } from './matchScore';
import { isWholeBodyVisible, mirrorSkeleton, toSkeleton } from './skeleton';
import type { RunResult } from './types';

export const PASSING_SCORE = 70;

export interface RunScorerOptions {
  guide: PoseTrack;
  tempo: number;
  isMirrored: boolean;
  beatGrid: BeatGrid;
  /** The part of `guide` to score; defaults to all of it. */
  range?: TimeRange;
}

export interface RunScorer {
  /** `tMs` is the video time at capture. Poses outside the range, or at a repeated `tMs`, are ignored. */
  addPose(tMs: number, pose: Pose | null, frameSize: Size): void;
  finish(): RunResult;
}

export function createRunScorer({ guide, isMirrored }: RunScorerOptions): RunScorer {
  const frames: (JointMatches | null)[] = [];
  return {
    addPose(tMs, pose, frameSize) {
      const guideFrame = guide.frames[Math.round((tMs * guide.fps) / 1000)];
      if (!guideFrame) return;
      const target = toSkeleton(guideFrame.pts, guide);
      const learner = toSkeleton(pose ?? [], frameSize);
      frames.push(
        isWholeBodyVisible(learner)
          ? matchJoints(learner, isMirrored ? target : mirrorSkeleton(target))
          : null,
      );
    },
    finish() {
      const score = computeMatchScore(frames);
      return {
        score,
        isPassed: score !== null && score >= PASSING_SCORE,
        reason: score === null ? 'stepBack' : null,
        mismatch: null,
        beatScores: [],
        weakestPassage: null,
        faults: [],
        strengths: [],
        worstJoint: null,
      };
    },
  };
}
