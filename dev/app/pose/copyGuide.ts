import type { PoseTrack } from '@glowstep/core/pose/types';
import {
  getTorso,
  interpolateSkeleton,
  mirrorSkeleton,
  normalizeSkeleton,
  toSkeleton,
  type Skeleton,
} from '@glowstep/core/scoring/skeleton';

/** The skeleton at a video time, in torso lengths from where the dancer's hips start. */
export type Dance = (tMs: number) => Skeleton;

/** The dance of a learner who copies the screen exactly. Without mirroring, she uses the opposite side. */
export function copyGuide(track: PoseTrack, isMirrored: boolean): Dance {
  const pixelSkeletons = track.frames.map(({ pts }) => toSkeleton(pts, track));
  const firstTorso = pixelSkeletons.map(getTorso).find(Boolean);
  const skeletons = pixelSkeletons
    .map((skeleton) =>
      firstTorso ? normalizeSkeleton(skeleton, firstTorso.hipCenter, firstTorso.length) : skeleton,
    )
    .map((skeleton) => (isMirrored ? skeleton : mirrorSkeleton(skeleton)));

  return (tMs) => {
    const nextIndex = track.frames.findIndex((frame) => frame.tMs > tMs);
    if (nextIndex === 0) return skeletons[0];
    if (nextIndex < 0) return skeletons[skeletons.length - 1];
    const previousMs = track.frames[nextIndex - 1].tMs;
    const fraction = (tMs - previousMs) / (track.frames[nextIndex].tMs - previousMs);
    return interpolateSkeleton(skeletons[nextIndex - 1], skeletons[nextIndex], fraction);
  };
}
