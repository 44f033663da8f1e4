import { JOINT } from '../pose/joints';
import type { GuideFit } from './guideFit';
import { addSample, createMoments } from './moments';
import { addPoints, getDistance, getVector, interpolatePoint } from './point';
import type { Skeleton } from './skeleton';
import { clampValue } from './statistics';

type Bone = { from: number; to: number };

/** Adults' proportions differ by less than this. */
const MAX_LENGTH_RATIO = 1.25;
/** Lengths further apart than this in one frame mean that one of the bones points at the camera. */
const FORESHORTENING_RATIO = 1.6;

/** Bones that share one ratio, parents first. A span grows from its centre, a limb bone from its parent. */
const BONE_GROUPS: { isSpan: boolean; bones: Bone[] }[] = [
  { isSpan: true, bones: [{ from: JOINT.leftShoulder, to: JOINT.rightShoulder }] },
  { isSpan: true, bones: [{ from: JOINT.leftHip, to: JOINT.rightHip }] },
  ...[
    { from: JOINT.leftShoulder, to: JOINT.leftElbow },
    { from: JOINT.leftElbow, to: JOINT.leftWrist },
    { from: JOINT.leftHip, to: JOINT.leftKnee },
    { from: JOINT.leftKnee, to: JOINT.leftAnkle },
    // Each right joint directly follows its left one.
  ].map((left) => ({ isSpan: false, bones: [left, { from: left.from + 1, to: left.to + 1 }] })),
];

/** Gives the guide the learner's limb lengths and shoulder and hip widths, keeping every bone's direction. */
export function createBuildFit(): GuideFit {
  const groups = BONE_GROUPS.map((group) => ({ ...group, lengths: createMoments() }));

  return {
    addPair(learner, guide, maxPairCount) {
      for (const { bones, lengths } of groups) {
        for (const bone of bones) {
          const learnerLength = measureBone(learner, bone);
          const guideLength = measureBone(guide, bone);
          if (!learnerLength || !guideLength) continue;
          const ratio = Math.max(learnerLength / guideLength, guideLength / learnerLength);
          if (ratio <= FORESHORTENING_RATIO) addSample(lengths, learnerLength, guideLength, maxPairCount);
        }
      }
    },
    createTransform(strength = 1) {
      const scaledBones = groups.flatMap(({ isSpan, bones, lengths }) => {
        const measuredRatio = lengths.count > 0 ? lengths.learnerMean / lengths.guideMean : 1;
        const ratio = clampValue(measuredRatio, 1 / MAX_LENGTH_RATIO, MAX_LENGTH_RATIO) ** strength;
        return bones.map(({ from, to }) => ({ from, to, isSpan, ratio }));
      });
      return (guide) => {
        const fitted = guide.slice();
        scaledBones.forEach(({ from, to, isSpan, ratio }) => {
          const start = guide[from];
          const end = guide[to];
          if (!start || !end) return;
          const fittedStart = isSpan
            ? interpolatePoint(start, end, (1 - ratio) / 2)
            : (fitted[from] ?? start);
          fitted[from] = fittedStart;
          fitted[to] = addPoints(fittedStart, getVector(start, end, ratio));
        });
        return fitted;
      };
    },
  };
}

function measureBone(skeleton: Skeleton, { from, to }: Bone): number | null {
  const start = skeleton[from];
  const end = skeleton[to];
  return start && end && getDistance(start, end);
}
