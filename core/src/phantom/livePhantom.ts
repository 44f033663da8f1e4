import type { Pose, PoseTrack, Size } from '../pose/types';
import { matchJoints } from '../scoring/matchScore';
import type { Point } from '../scoring/point';
import { getTorso, mirrorSkeleton, normalizeSkeleton, toSkeleton, type Skeleton } from '../scoring/skeleton';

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

export interface LivePhantom {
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
  let latest: { learner: Skeleton; frameSize: Size } | null = null;
  return {
    addPose(_tMs, pose, frameSize) {
      latest = { learner: toSkeleton(pose ?? [], frameSize), frameSize };
    },
    getFrame(tMs) {
      const raw = toSkeleton(guide.frames[Math.round((tMs * guide.fps) / 1000)]?.pts ?? [], guide);
      const target = isMirrored ? raw : mirrorSkeleton(raw);
      const guideTorso = getTorso(target);
      if (!latest || !guideTorso) return null;
      const { learner, frameSize } = latest;
      const { hipCenter, length } = getTorso(learner) ?? {
        hipCenter: { x: frameSize.width / 2, y: frameSize.height / 2 },
        length: frameSize.height / 5,
      };
      const jointMatches = matchJoints(learner, target);
      const matches = target.map((_, index) => jointMatches?.[index] === true);
      const points = normalizeSkeleton(target, guideTorso.hipCenter, guideTorso.length).map(
        (joint) =>
          joint && {
            x: 1 - (hipCenter.x + joint.x * length) / frameSize.width,
            y: (hipCenter.y + joint.y * length) / frameSize.height,
          },
      );
      return { points, matches, isFollowing: matches.filter(Boolean).length > 11, frameSize };
    },
  };
}
