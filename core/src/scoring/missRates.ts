import { JOINT_NAMES, type JointName } from '../pose/joints';
import type { ComparedFrame } from './compareRun';

/** The share of comparisons of `joints` that missed; 0 when there were none. */
export function getMissRate(frames: ComparedFrame[], joints: number[]): number {
  let comparedCount = 0;
  let missCount = 0;
  for (const joint of joints) {
    frames.forEach(({ matches }) => {
      if (!matches || matches[joint] === null) return;
      comparedCount++;
      if (!matches[joint]) missCount++;
    });
  }
  return missCount / Math.max(1, comparedCount);
}

/** Among equals, the joint further down a limb. */
export function findWorstJoint(frames: ComparedFrame[]): JointName | null {
  const missRates = JOINT_NAMES.map((_, joint) => getMissRate(frames, [joint]));
  const worstRate = Math.max(...missRates);
  return worstRate > 0 ? JOINT_NAMES[missRates.lastIndexOf(worstRate)] : null;
}
