import {
  createLivePhantom,
  type LivePhantomOptions,
  type PhantomFrame,
} from '@glowstep/core/phantom/livePhantom';
import type { PoseTrack } from '@glowstep/core/pose/types';

/** What the phantom shows after each of a recorded learner's poses. */
export function replayPhantom(
  learner: PoseTrack,
  options: LivePhantomOptions & { tempo: number },
): PhantomFrame[] {
  const phantom = createLivePhantom(options);
  return learner.frames.flatMap(({ tMs, pts }) => {
    phantom.addPose(tMs, pts, learner, options.tempo);
    return phantom.getFrame(tMs) ?? [];
  });
}

/** The percentage of drawn joints that glow green. */
export function getGreenShare(frames: PhantomFrame[]): number {
  const drawnMatches = frames.flatMap(({ points, matches }) => matches.filter((_, index) => points[index]));
  return (100 * drawnMatches.filter(Boolean).length) / Math.max(1, drawnMatches.length);
}
