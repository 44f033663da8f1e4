import type { PoseTrack } from '../pose/types';
import type { TimeRange } from '../timing/types';
import { getGuideTimeline } from './guideTimeline';
import { MAX_UNCOUNTED_SHARE } from './matchScore';
import { getFrameSpan } from './timeline';

interface GuideCoverage {
  /** The share of the range, 0–1, in which the guide shows a whole body. */
  share: number;
  isScorable: boolean;
}

/** Holds a guide to the visibility that a learner needs for a score. */
export function getGuideCoverage(guide: PoseTrack, range: TimeRange): GuideCoverage {
  const { firstIndex, frameCount } = getFrameSpan(range);
  const frames = getGuideTimeline(guide, true).slice(firstIndex, firstIndex + frameCount);
  const share = frames.filter(Boolean).length / Math.max(1, frameCount);
  return { share, isScorable: share >= 1 - MAX_UNCOUNTED_SHARE };
}
