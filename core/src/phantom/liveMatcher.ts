import {
  BODY_REGIONS,
  getPairingConfidence,
  joinRegions,
  listAllowedLags,
  listDriftLags,
  measureMissCost,
} from '../scoring/alignment';
import { createBuildFit } from '../scoring/buildFit';
import { copyGaze } from '../scoring/gaze';
import { getClampedItem } from '../scoring/guideTimeline';
import { createMotionMeter, getCorrelation, type LimbMotion, type MotionMeter } from '../scoring/limbMotion';
import { LIMBS } from '../scoring/limbs';
import { matchJoints, type JointMatches } from '../scoring/matchScore';
import { interpolateSkeleton, type Skeleton } from '../scoring/skeleton';
import { findMaxBy } from '../scoring/statistics';
import { createStyleFit } from '../scoring/styleFit';
import { getFrameIndex, type Timeline } from '../scoring/timeline';
import { getSmoothingWeight } from './filters';

/** In video time: how much of the dance so far stands in for the whole run. */
const RUN_MEMORY_MS = 10_000;
const RECENT_MEMORY_MS = 800;
/** A trailing average delays her by about this much, which the allowance for lag absorbs. */
const SMOOTHING_MS = 67;
/** Poses taken before the music starts, to give the waiting phantom her build. */
const INITIAL_BUILD_POSE_COUNT = 30;

interface LivePose {
  /** Hip-centred, in torso lengths. */
  skeleton: Skeleton;
  tMs: number;
  tempo: number;
  /** Video time played since the previous pose; 0 while paused. */
  playedMs: number;
}

interface LiveMatcher {
  /** Null where the guide lacks the frame. */
  matchPose(pose: LivePose): JointMatches | null;
  applyBuild(guide: Skeleton): Skeleton;
  getRecentMotion(): LimbMotion;
}

/** The run scorer's steps and formula, estimated from the past only. */
export function createLiveMatcher(guide: Timeline): LiveMatcher {
  const buildFit = createBuildFit();
  const styleFit = createStyleFit();
  const recentMeter = createMotionMeter(LIMBS);
  const metersByLag: Record<number, MotionMeter> = {};
  let applyBuild = buildFit.createTransform();
  let poseCount = 0;
  let smoothed: Skeleton = [];

  const getMeter = (lag: number) => (metersByLag[lag] ??= createMotionMeter(LIMBS));
  const getTarget = (tMs: number, lag: number) => getClampedItem(guide, getFrameIndex(tMs) - lag);

  function smoothPose(pose: LivePose): LivePose {
    const weight = pose.playedMs > 0 ? getSmoothingWeight(pose.playedMs, SMOOTHING_MS) : 1;
    const blended = interpolateSkeleton(smoothed, pose.skeleton, weight);
    smoothed = pose.skeleton.map((joint, index) => blended[index] ?? joint);
    return { ...pose, skeleton: smoothed };
  }

  function estimateLag({ skeleton, tMs, playedMs }: LivePose, allowedLags: number[]): number {
    if (playedMs === 0) return 0;
    for (const lag of allowedLags) {
      const target = getTarget(tMs, lag);
      if (target) getMeter(lag).addPair(skeleton, target, 1 + RUN_MEMORY_MS / playedMs);
    }
    return findMaxBy(allowedLags, (lag) => getCorrelation(getMeter(lag).getMotion()));
  }

  function updateFits({ skeleton, playedMs }: LivePose, target: Skeleton) {
    const maxPairCount = 1 + RUN_MEMORY_MS / playedMs;
    poseCount++;
    if (playedMs > 0 || poseCount <= INITIAL_BUILD_POSE_COUNT) {
      buildFit.addPair(skeleton, target, maxPairCount);
      applyBuild = buildFit.createTransform();
    }
    if (playedMs === 0) return;
    styleFit.addPair(skeleton, applyBuild(target), maxPairCount);
    recentMeter.addPair(skeleton, target, 1 + RECENT_MEMORY_MS / playedMs);
  }

  return {
    matchPose(rawPose) {
      const pose = smoothPose(rawPose);
      const { skeleton, tMs, tempo, playedMs } = pose;
      const allowedLags = playedMs > 0 ? listAllowedLags(tempo) : [0];
      const lag = estimateLag(pose, allowedLags);
      const pairedTarget = getTarget(tMs, lag);
      if (pairedTarget) updateFits(pose, pairedTarget);

      const confidence = getPairingConfidence(getMeter(lag).getMotion());
      const applyStyle = styleFit.createTransform(confidence);
      const candidates = listDriftLags(allowedLags, lag, confidence).map((driftLag) => {
        const candidate = getTarget(tMs, driftLag);
        return candidate && applyStyle(applyBuild(candidate));
      });
      const target = joinRegions(
        BODY_REGIONS.map((joints) =>
          findMaxBy(candidates, (candidate) => -measureMissCost(skeleton, candidate, joints)),
        ),
      );
      return target && matchJoints(skeleton, copyGaze(skeleton, target));
    },
    applyBuild: (skeleton) => applyBuild(skeleton),
    getRecentMotion: recentMeter.getMotion,
  };
}
