import type { Pose, PoseTrack, Size } from '../pose/types';
import { getGuideTimeline } from '../scoring/guideTimeline';
import type { Point } from '../scoring/point';
import {
  getTorso,
  isWholeBodyVisible,
  normalizeSkeleton,
  toSkeleton,
  type Skeleton,
} from '../scoring/skeleton';
import { restoreTorsoLength } from '../scoring/smoothing';
import { getSmoothingWeight } from './filters';
import { updateGlow, type Glow } from './glow';
import { createGuideFigure } from './guideFigure';
import { createLiveMatcher } from './liveMatcher';
import { getAnchor, getDefaultAnchor, interpolatePlacement, placeFigure, type Placement } from './placement';

/** In video time: slow enough that the pro's steps, dips and jumps still show. */
const FOLLOW_TIME_CONSTANT_MS = 1500;
/** While the video rests, the phantom closes this share of its distance to her with each pose. */
const PAUSED_FOLLOW_WEIGHT = 0.1;
/** Stands in for the time between poses while the video's clock rests or seeks. */
const NOMINAL_POSE_INTERVAL_MS = 50;
/** In real time: how long green outlasts a lost hip or ankle, and a camera that sends nothing. */
const PARTIAL_BODY_TIMEOUT_MS = 300;
const POSE_TIMEOUT_MS = 600;

export interface PhantomFrame {
  /**
   * Indexed by the learner's own joint, as fractions of the mirrored camera image. A point may lie
   * outside 0–1, and is null where the guide does not show the joint.
   */
  points: (Point | null)[];
  /** Per joint: true glows green. */
  matches: boolean[];
  /** Whether she has kept up with the dance over the last second or so. */
  isFollowing: boolean;
  /** The camera image that `points` refer to. */
  frameSize: Size;
}

interface LivePhantom {
  /** Call for every camera sample, also while paused. `tMs` is the video time at capture. */
  addPose(tMs: number, pose: Pose | null, frameSize: Size, tempo: number): void;
  /** Null before the first camera sample, and where the guide shows nobody. */
  getFrame(tMs: number): PhantomFrame | null;
}

export interface LivePhantomOptions {
  guide: PoseTrack;
  isMirrored: boolean;
}

export function createLivePhantom({ guide, isMirrored }: LivePhantomOptions): LivePhantom {
  const getGuideFigure = createGuideFigure(guide, isMirrored);
  const matcher = createLiveMatcher(getGuideTimeline(guide, isMirrored));
  let latest: { tMs: number; frameSize: Size; tempo: number } | null = null;
  let placement: Placement | null = null;
  let glow: Glow | null = null;
  let partialBodyMs = 0;

  const getFigure = (tMs: number) => matcher.applyBuild(getGuideFigure(tMs));

  function followLearner(skeleton: Skeleton, tMs: number, playedMs: number): Placement | null {
    const learnerAnchor = getAnchor(skeleton);
    const guideAnchor = getAnchor(getFigure(tMs));
    if (!learnerAnchor || !guideAnchor) return placement;
    const target = { learner: learnerAnchor, guide: guideAnchor };
    const weight =
      playedMs > 0 ? getSmoothingWeight(playedMs, FOLLOW_TIME_CONSTANT_MS) : PAUSED_FOLLOW_WEIGHT;
    return interpolatePlacement(placement ?? target, target, weight);
  }

  return {
    addPose(tMs, pose, frameSize, tempo) {
      const stepMs = tMs - (latest?.tMs ?? tMs);
      const playedMs = stepMs > 0 && stepMs <= POSE_TIMEOUT_MS * tempo ? stepMs : 0;
      const elapsedMs = playedMs > 0 ? playedMs / tempo : NOMINAL_POSE_INTERVAL_MS;
      if (frameSize.width !== latest?.frameSize.width || frameSize.height !== latest.frameSize.height)
        placement = null;
      if (stepMs > POSE_TIMEOUT_MS * tempo) glow = null;
      latest = { tMs, frameSize, tempo };

      const pixels = toSkeleton(pose ?? [], frameSize);
      const torso = isWholeBodyVisible(pixels) ? getTorso(pixels) : null;
      partialBodyMs = torso ? 0 : partialBodyMs + elapsedMs;
      if (!pixels.some(Boolean) || partialBodyMs > PARTIAL_BODY_TIMEOUT_MS) glow = null;
      if (!torso) return;

      placement = followLearner(pixels, tMs, playedMs);
      const torsoLength = placement?.learner.torsoLength ?? torso.length;
      const skeleton = restoreTorsoLength(normalizeSkeleton(pixels, torso.hipCenter, torsoLength));
      const matches = matcher.matchPose({ skeleton, tMs, tempo, playedMs });
      glow = matches && updateGlow(glow, matches, matcher.getRecentMotion(), elapsedMs);
    },
    getFrame(tMs) {
      const figure = getFigure(tMs);
      const guideAnchor = getAnchor(figure);
      if (!latest || !guideAnchor) return null;
      const { frameSize, tempo } = latest;
      const currentGlow = tMs - latest.tMs <= POSE_TIMEOUT_MS * tempo ? glow : null;
      const currentPlacement = placement ?? { learner: getDefaultAnchor(frameSize), guide: guideAnchor };
      return {
        points: placeFigure(figure, currentPlacement, frameSize),
        matches: figure.map((_, index) => currentGlow?.joints[index].isOn ?? false),
        isFollowing: currentGlow?.following.isOn ?? false,
        frameSize,
      };
    },
  };
}
