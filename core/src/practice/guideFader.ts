/** The guide stays this long after the learner has picked the dance up, so that it does not flicker. */
const FOLLOWING_MS = 1500;

export interface GuideFader {
  /** Returns whether the guide is hidden at real time `atMs`. */
  addSample(atMs: number, isFollowing: boolean): boolean;
}

/** For a run from memory: hides the guide while the learner follows the dance, and shows it where she loses it. */
export function createGuideFader(): GuideFader {
  let followingSinceMs: number | null = null;
  return {
    addSample(atMs, isFollowing) {
      followingSinceMs = isFollowing ? (followingSinceMs ?? atMs) : null;
      return followingSinceMs !== null && atMs - followingSinceMs >= FOLLOWING_MS;
    },
  };
}
