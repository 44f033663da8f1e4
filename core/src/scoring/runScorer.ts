import type { Pose, PoseTrack, Size } from '../pose/types';
import type { BeatGrid, TimeRange } from '../timing/types';
import { analyzeRun } from './analyzeRun';
import { getGuideTimeline } from './guideTimeline';
import { createRun } from './run';
import { toSkeleton } from './skeleton';
import { createTimelineRecorder, FRAME_MS, getFrameSpan } from './timeline';
import type { NoScoreReason, RunResult } from './types';

export const PASSING_SCORE = 70;
/** In real time. A slow phone's poses are interpolated; a longer silence is time out of view. */
const MAX_POSE_GAP_MS = 400;

export interface RunScorerOptions {
  guide: PoseTrack;
  tempo: number;
  isMirrored: boolean;
  beatGrid: BeatGrid;
  /** The part of `guide` to score; defaults to all of it. */
  range?: TimeRange;
}

interface RunScorer {
  /** `tMs` is the video time at capture. Poses outside the range, or at a repeated `tMs`, are ignored. */
  addPose(tMs: number, pose: Pose | null, frameSize: Size): void;
  finish(): RunResult;
}

export function createRunScorer(options: RunScorerOptions): RunScorer {
  const { guide, tempo, isMirrored, beatGrid } = options;
  const guideTimeline = getGuideTimeline(guide, isMirrored);
  const guideEndMs = Math.round(guideTimeline.length * FRAME_MS);
  const range = options.range ?? { startMs: 0, endMs: guideEndMs };
  const { firstIndex, frameCount } = getFrameSpan({ ...range, endMs: Math.min(range.endMs, guideEndMs) });
  const recorder = createTimelineRecorder(frameCount, MAX_POSE_GAP_MS * tempo);

  return {
    addPose(tMs, pose, frameSize) {
      if (tMs < range.startMs - MAX_POSE_GAP_MS || tMs > range.endMs + MAX_POSE_GAP_MS) return;
      recorder.addSkeleton(tMs - firstIndex * FRAME_MS, toSkeleton(pose ?? [], frameSize));
    },
    finish() {
      const run = createRun(recorder.finish(), guideTimeline, firstIndex);
      const analysis = analyzeRun(run, { range, tempo, beatGrid });
      if (typeof analysis === 'string') return createUnscoredResult(analysis);
      const { score, mismatch } = analysis;
      const isPassed = score >= PASSING_SCORE;
      if (isPassed && mismatch) return { ...createUnscoredResult(mismatch), mismatch };
      return { ...analysis, isPassed, reason: null };
    },
  };
}

function createUnscoredResult(reason: NoScoreReason): RunResult {
  return {
    score: null,
    isPassed: false,
    reason,
    mismatch: null,
    beatScores: [],
    weakestPassage: null,
    faults: [],
    strengths: [],
    worstJoint: null,
  };
}
