import { describe, expect, test } from 'vitest';
import { getFramingHint } from '@glowstep/core/coaching/framingHint';
import { createGestureDetector } from '@glowstep/core/coaching/gestureDetector';
import { readSampleRoutines, readSampleTrack } from '../../samples/manifest';
import { scoreTrack } from '../../scoring/scoreTrack';
import { placeSkeleton } from './placeSkeleton';
import { DEFAULT_BEHAVIOR } from './replayBehavior';
import { createReplayLearner } from './replayLearner';

const FRAME_SIZE = { width: 480, height: 640 };
const [chapter] = readSampleRoutines()[0].chapters;
const track = readSampleTrack(chapter);

function recordFrames(changes, playback) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...changes };
  const getSkeleton = createReplayLearner();
  return Array.from({ length: (chapter.endMs - chapter.startMs) / 40 }, (_, index) => {
    const tMs = index * 40 + 7;
    const skeleton = getSkeleton(behavior, { track, isMirrored: true, positionMs: tMs, ...playback }, tMs);
    return { tMs, pts: placeSkeleton(skeleton, behavior.placement, FRAME_SIZE) };
  });
}

function scoreRun(changes, isMirrored = true) {
  const frames = recordFrames(changes, { isRunActive: true, isMirrored });
  return scoreTrack({ ...FRAME_SIZE, frames }, { guide: track, tempo: 0.75, isMirrored, beatGrid: chapter });
}

describe('during a run', () => {
  test.each([100, 85, 72, 70, 69, 55, 40])('scores exactly %i when asked to', (score) => {
    expect(scoreRun({ score }).score).toBe(score);
  });

  test('scores the same with mirroring off', () => {
    expect(scoreRun({ score: 72 }, false).score).toBe(72);
  });

  test('is weakest in poorRange', () => {
    const { weakestPassage } = scoreRun({ poorRange: { startMs: 4000, endMs: 6000 } });
    expect(weakestPassage.startMs).toBeLessThan(5000);
    expect(weakestPassage.endMs).toBeGreaterThan(5000);
  });

  test.each([
    [{ placement: 'upperBody' }, 'stepBack'],
    [{ duringRuns: 'stand' }, 'standingStill'],
  ])('%o gets no score, for the reason %s', (changes, reason) => {
    expect(scoreRun(changes)).toMatchObject({ score: null, reason });
  });
});

describe('between runs', () => {
  test.each([
    ['inFrame', null],
    ['upperBody', 'stepBack'],
    ['feetCutOff', 'feetNotVisible'],
    ['tooFar', 'tooFar'],
    ['screenLeft', 'moveRight'],
    ['screenRight', 'moveLeft'],
    ['absent', 'nobody'],
  ])('the placement %s gets the framing hint %s', (placement, hint) => {
    const [{ pts }] = recordFrames({ placement }, { isRunActive: false });
    expect(getFramingHint(pts, FRAME_SIZE)).toBe(hint);
  });

  test.each(['oneHand', 'bothHands'])('%s confirms that gesture', (gesture) => {
    const detector = createGestureDetector();
    const frames = recordFrames({ betweenRuns: gesture }, { isRunActive: false });
    const states = frames.map(({ tMs, pts }) => detector.addPose(tMs, pts, FRAME_SIZE));
    expect(states).toContainEqual({ gesture, progress: 1 });
  });
});
