import { describe, expect, test } from 'vitest';
import { getFramingHint } from '@glowstep/core/coaching/framingHint';
import { createFramingMonitor } from '@glowstep/core/coaching/framingMonitor';
import { createGestureDetector } from '@glowstep/core/coaching/gestureDetector';
import { JOINT } from '@glowstep/core/pose/joints';
import { getStanceSkeleton } from '../../app/pose/stances';
import { readSampleTrack } from '../../samples/manifest';
import { routines } from './fixtures';

const FRAME_SIZE = { width: 1000, height: 1000 };
const STEP_MS = 100;

/** `x` and `y` place the hips in the unmirrored image; `torso` is a share of its height. */
function createPose({ stance = 'stand', x = 0.5, y = 0.5, torso = 0.2 } = {}) {
  return getStanceSkeleton(stance).map((joint) => [x + joint.x * torso, y + joint.y * torso, 0.9]);
}

/** Feeds `[pose, durationMs]` segments to `listener` and returns its answer to each sample. */
function feedPoses(listener, segments, frameSize = FRAME_SIZE) {
  const poses = segments.flatMap(([pose, durationMs]) => new Array(durationMs / STEP_MS).fill(pose));
  return poses.map((pose, index) => listener.addPose(index * STEP_MS, pose, frameSize));
}

function listConfirmedGestures(segments) {
  return feedPoses(createGestureDetector(), segments).flatMap((state) =>
    state?.progress === 1 ? state.gesture : [],
  );
}

function listHintChanges(segments) {
  return feedPoses(createFramingMonitor(), segments).filter(
    (hint, index, hints) => hint !== hints[index - 1],
  );
}

const STANDING = createPose();
const ONE_HAND = createPose({ stance: 'oneHand' });
const BOTH_HANDS = createPose({ stance: 'bothHands' });

describe('framing', () => {
  test.each([
    ['fits', STANDING, null],
    ['is absent', null, 'nobody'],
    ['shows only her upper body', createPose({ y: 0.9, torso: 0.45 }), 'stepBack'],
    ['has her head cut off', createPose({ y: 0.3, torso: 0.25 }), 'stepBack'],
    ['has confident ankles below the edge', createPose({ y: 0.75 }), 'feetNotVisible'],
    ['is tiny', createPose({ torso: 0.05 }), 'tooFar'],
    ['sees herself at the right edge', createPose({ x: 0.1 }), 'moveLeft'],
    ['sees herself half beyond the left edge', createPose({ x: 0.99 }), 'moveRight'],
  ])('a learner who %s', (_, pose, expected) => {
    expect(getFramingHint(pose, FRAME_SIZE)).toBe(expected);
  });

  test('a brief tracking dropout shows no hint', () => {
    expect(
      listHintChanges([
        [STANDING, 1000],
        [null, 300],
        [STANDING, 1000],
      ]),
    ).toEqual(['nobody', null]);
  });

  test('swaying across a limit does not bring a hint back', () => {
    const [inside, outside] = [0.26, 0.24].map((x) => [createPose({ x }), 1000]);
    expect(listHintChanges([outside, inside, outside, inside])).toEqual(['nobody', 'moveLeft', null]);
  });

  test('walking through the right spot does not count as fitting', () => {
    const segments = [
      [createPose({ x: 0.1 }), 1000],
      [STANDING, 400],
      [createPose({ x: 0.9 }), 1000],
    ];
    expect(listHintChanges(segments)).toEqual(['nobody', 'moveLeft', 'moveRight']);
  });
});

describe('gestures', () => {
  test.each([
    ['oneHand', ONE_HAND],
    ['bothHands', BOTH_HANDS],
  ])('%s held overhead confirms once', (gesture, pose) => {
    expect(
      listConfirmedGestures([
        [STANDING, 1000],
        [pose, 6000],
      ]),
    ).toEqual([gesture]);
  });

  test('progress fills while the hand is held', () => {
    const states = feedPoses(createGestureDetector(), [
      [STANDING, 1000],
      [ONE_HAND, 1000],
    ]);
    expect(states.at(-1)).toEqual({ gesture: 'oneHand', progress: 0.6 });
  });

  test('raising one hand after the other means both', () => {
    expect(
      listConfirmedGestures([
        [STANDING, 1000],
        [ONE_HAND, 1400],
        [BOTH_HANDS, 3000],
      ]),
    ).toEqual(['bothHands']);
  });

  test('lowering the hand cancels', () => {
    expect(
      listConfirmedGestures([
        [STANDING, 1000],
        [ONE_HAND, 1000],
        [STANDING, 500],
        [ONE_HAND, 1000],
      ]),
    ).toEqual([]);
  });

  test('a hold survives a brief tracking dropout', () => {
    expect(
      listConfirmedGestures([
        [STANDING, 1000],
        [ONE_HAND, 800],
        [null, 200],
        [ONE_HAND, 800],
      ]),
    ).toEqual(['oneHand']);
  });

  test('a hand above the top of the image counts', () => {
    const pose = createPose({ stance: 'oneHand', y: 0.35 });
    expect(pose[JOINT.leftWrist][1]).toBeLessThan(0);
    expect(
      listConfirmedGestures([
        [STANDING, 1000],
        [pose, 2000],
      ]),
    ).toEqual(['oneHand']);
  });

  test('arriving late in an overhead last pose is no gesture', () => {
    expect(
      listConfirmedGestures([
        [STANDING, 500],
        [BOTH_HANDS, 6000],
      ]),
    ).toEqual([]);
  });

  test.each(routines)(
    'replaying $slug with its final pose held triggers none',
    ({ chapters, joinedMedia }) => {
      for (const track of [...chapters, joinedMedia].map(readSampleTrack)) {
        const { tMs: endMs, pts: finalPose } = track.frames.at(-1);
        // The detector starts when the video ends, at which point a late learner is still dancing.
        for (const lagMs of [0, 300, 600]) {
          const detector = createGestureDetector();
          const held = Array.from({ length: 50 }, (_, index) => ({
            tMs: endMs + (index + 1) * STEP_MS,
            pts: finalPose,
          }));
          const frames = [...track.frames.filter(({ tMs }) => tMs >= endMs - lagMs), ...held];
          expect(frames.flatMap(({ tMs, pts }) => detector.addPose(tMs, pts, track) ?? [])).toEqual([]);
        }
      }
    },
  );
});
