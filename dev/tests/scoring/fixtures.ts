import { JOINT } from '@glowstep/core/pose/joints';
import { LIMB_JOINTS } from '@glowstep/core/scoring/limbs';
import { addPoints } from '@glowstep/core/scoring/point';
import { copyGuide } from '../../app/pose/copyGuide';
import { getStanceSkeleton } from '../../app/pose/stances';
import { readSampleRoutines, readSampleTrack } from '../../samples/manifest';
import { scoreTrack } from '../../scoring/scoreTrack';
import { filmDance } from '../../scoring/simulateLearner';

export const routines = readSampleRoutines();
export const [chapter] = routines[0].chapters;
export const guide = readSampleTrack(chapter);
export const exactDance = copyGuide(guide, true);
export const OPTIONS = { guide, tempo: 1, isMirrored: true, beatGrid: chapter };

export const standStill = () => getStanceSkeleton('stand');

export function scoreDance(dance, overrides = {}, camera = {}) {
  const options = { ...OPTIONS, ...overrides };
  return scoreTrack(filmDance(dance, options.guide, { tempo: options.tempo, ...camera }), options);
}

/** Swings each straight limb about its root, at its own rate; `size` scales the angles. */
export function createSwingDance(size = 1) {
  return (tMs) => {
    const skeleton = standStill();
    for (const { root, middle, end } of Object.values(LIMB_JOINTS)) {
      const side = root % 2 === 1 ? 1 : -1;
      const [restAngle, swing, boneLength] = root < JOINT.leftHip ? [1.3, 1, 0.55] : [0.3, 0.4, 0.8];
      const angle = restAngle + size * swing * Math.sin(tMs / (240 + 50 * side + 3 * root) + root);
      const bone = { x: side * boneLength * Math.sin(angle), y: boneLength * Math.cos(angle) };
      skeleton[middle] = addPoints(skeleton[root], bone);
      skeleton[end] = addPoints(skeleton[middle], bone);
    }
    return skeleton;
  };
}

/** Every limb moves all the time and unlike the others, so that any fault shows. */
export const swingDance = createSwingDance();
export const swingGuide = filmDance(swingDance, guide);
