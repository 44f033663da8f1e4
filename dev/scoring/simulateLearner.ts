import { JOINT } from '@glowstep/core/pose/joints';
import type { Keypoint, PoseTrack } from '@glowstep/core/pose/types';
import { LIMB_JOINTS, LIMBS, type Limb } from '@glowstep/core/scoring/limbs';
import { addPoints, getVector, ORIGIN, type Point } from '@glowstep/core/scoring/point';
import type { Dance } from '../app/pose/copyGuide';

export interface Camera {
  width: number;
  height: number;
  /** Where her hips start, as fractions of the image. */
  center: Point;
  torsoPixels: number;
  posesPerSecond: number;
  tempo: number;
  /** The largest error of a coordinate, in torso lengths. */
  jitter: number;
}

const PHONE: Camera = {
  width: 720,
  height: 1280,
  center: { x: 0.5, y: 0.55 },
  torsoPixels: 140,
  posesPerSecond: 30,
  tempo: 1,
  jitter: 0,
};

/** The poses that a camera would report for `dance` while `guide` plays. */
export function filmDance(dance: Dance, guide: PoseTrack, overrides: Partial<Camera> = {}): PoseTrack {
  const { width, height, center, torsoPixels, posesPerSecond, tempo, jitter } = { ...PHONE, ...overrides };
  const stepMs = (1000 * tempo) / posesPerSecond;
  const frameCount = Math.ceil(guide.frames[guide.frames.length - 1].tMs / stepMs) + 1;
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const tMs = Math.round(frameIndex * stepMs);
    const pts = dance(tMs).map((joint, index): Keypoint => {
      if (!joint) return [0, 0, 0];
      const x = joint.x + jitter * getNoise(tMs, 2 * index);
      const y = joint.y + jitter * getNoise(tMs, 2 * index + 1);
      return [center.x + (x * torsoPixels) / width, center.y + (y * torsoPixels) / height, 0.9];
    });
    return { tMs, pts };
  });
  return { fps: posesPerSecond, joints: guide.joints, width, height, frames };
}

/** Rebuilds `limbs` on her own torso from their shape in `source`, scaled by `lengthRatio`. */
export function replaceLimbs(dance: Dance, limbs: readonly Limb[], source: Dance, lengthRatio = 1): Dance {
  return (tMs) => {
    const skeleton = [...dance(tMs)];
    const model = source(tMs);
    for (const { root, middle, end } of limbs.map((limb) => LIMB_JOINTS[limb])) {
      for (const index of [middle, end]) {
        const [base, from, to] = [skeleton[root], model[root], model[index]];
        skeleton[index] = base && from && to && addPoints(base, getVector(from, to, lengthRatio));
      }
    }
    return skeleton;
  };
}

/** A beginner who knows the steps: late by a wandering reaction time, shorter-limbed, and imprecise. */
export function createImperfectDance(dance: Dance, tempo = 1): Dance {
  const late: Dance = (tMs) => dance(tMs - tempo * (180 + 70 * Math.sin(tMs / 600)));
  const imprecise: Dance = (tMs) =>
    late(tMs).map((joint, index) => {
      const phase = tMs / (400 + 30 * index) + index;
      const isOnTorso = index < JOINT.leftElbow || index === JOINT.leftHip || index === JOINT.rightHip;
      return (
        joint &&
        addPoints(joint, isOnTorso ? ORIGIN : { x: 0.2 * Math.sin(phase), y: 0.12 * Math.sin(1.7 * phase) })
      );
    });
  return replaceLimbs(late, LIMBS, imprecise, 0.9);
}

/** Repeatable white noise from -1 to 1. */
function getNoise(tMs: number, channel: number): number {
  return (Math.sin(tMs * 1.618 + channel * 97.31) * 10_007) % 1;
}
