import { describe, expect, test } from 'vitest';
import { JOINT } from '@glowstep/core/pose/joints';
import { startPractice } from './practiceHarness';

function raiseLeftArm(pose) {
  const [x, y] = pose[JOINT.leftShoulder];
  return pose.with(JOINT.leftElbow, [x, y - 0.09, 1]).with(JOINT.leftWrist, [x, y - 0.18, 1]);
}

function hideLegs(pose) {
  return pose.map(([x, y, confidence], joint) => [x, y, joint >= JOINT.leftKnee ? 0 : confidence]);
}

describe('framing', () => {
  test('no run starts while only the upper body is visible', () => {
    const { learner, getState, advanceBy } = startPractice({ mode: 'match' });
    learner.getPose = hideLegs;
    advanceBy(5000);
    expect(getState()).toMatchObject({ phase: 'framing', framing: 'stepBack' });
  });

  test('a paused run waits until she is back in the frame', () => {
    const { send, learner, getState, advanceBy, startRun } = startPractice({ mode: 'match' });
    startRun();
    send.togglePlayback();
    learner.getPose = hideLegs;
    advanceBy(2000);
    send.togglePlayback();
    expect(getState().phase).toBe('framing');
  });
});

describe('the phantom', () => {
  test('her left wrist turns amber, on the screen’s left, when she raises that arm', () => {
    const { engine, learner, advanceBy, advanceUntil } = startPractice({ mode: 'match' });
    advanceUntil(({ phase }) => phase === 'countdown');
    learner.getPose = raiseLeftArm;
    advanceBy(1000);
    const { points, matches } = engine.coach.getPhantomFrame(Date.now());
    expect([matches[JOINT.leftWrist], matches[JOINT.rightWrist]]).toEqual([false, true]);
    expect(points[JOINT.leftShoulder].x).toBeLessThan(points[JOINT.rightShoulder].x);
  });

  test('green clears at once when she walks out', () => {
    const { engine, learner, advanceBy, startRun } = startPractice({ mode: 'match' });
    startRun();
    advanceBy(4000);
    expect(engine.coach.getPhantomFrame(Date.now()).matches).toContain(true);
    learner.getPose = () => null;
    advanceBy(25);
    expect(engine.coach.getPhantomFrame(Date.now()).matches).not.toContain(true);
  });
});

test('a run that she leaves halfway gets the step-back reason instead of a score', () => {
  const { learner, getState, advanceBy, startRun, finishRun } = startPractice({ mode: 'match' });
  startRun();
  advanceBy(8000);
  learner.getPose = () => null;
  finishRun();
  expect(getState().results).toMatchObject([{ score: null, reason: 'stepBack' }]);
});

test('a hand that stays up from the dance into Results is no gesture', () => {
  const { learner, getState, advanceBy, startRun, finishRun } = startPractice({ mode: 'move' });
  startRun();
  advanceBy(8000);
  learner.getPose = raiseLeftArm;
  finishRun();
  advanceBy(10_000);
  expect(getState().gesture).toBeNull();
});

describe('a drill', () => {
  function startDrill(range) {
    const practice = startPractice({ mode: 'move', highestTempo: 1 });
    practice.startRun();
    practice.finishRun();
    practice.send.startDrill({ range, tempo: 0.5 });
    practice.startRun();
    return practice;
  }

  test('starts two beats before the passage, slowed', () => {
    expect(startDrill({ startMs: 4000, endMs: 6000 }).player).toMatchObject({
      positionMs: 3000,
      playbackRate: 0.5,
    });
  });

  test('compares each lap with the one before', () => {
    const { learner, getState, advanceUntil } = startDrill({ startMs: 4000, endMs: 6000 });
    learner.getPose = raiseLeftArm;
    advanceUntil(({ drill }) => drill.lastLap?.number === 1);
    expect(getState().drill.lastLap.change).toBeLessThan(0);
    learner.getPose = (pose) => pose;
    advanceUntil(({ drill }) => drill.lastLap.number === 2);
    expect(getState().drill.lastLap.change).toBeGreaterThan(0);
  });

  test('counts as time, and earns no score', () => {
    const { getState, advanceUntil } = startDrill({ startMs: 4000, endMs: 6000 });
    advanceUntil(({ drill }) => drill.lastLap);
    expect(getState().sessions.at(-1)).toMatchObject({ tempo: 0.5, playedMs: 6000, bestRun: null });
  });

  test('counts each lap in when the passage opens the chapter', () => {
    const { getState, advanceUntil } = startDrill({ startMs: 0, endMs: 2000 });
    advanceUntil(({ drill }) => drill.lastLap);
    expect(getState().phase).toBe('countdown');
  });

  test('ends with a whole run at the earlier tempo', () => {
    const { send, getState, startRun } = startDrill({ startMs: 4000, endMs: 6000 });
    send.stopDrill();
    startRun();
    expect(getState()).toMatchObject({ tempo: 1, loop: null, runKind: 'whole' });
  });
});

describe.each([0.5, 1])('a run from memory at %f×', (tempo) => {
  function danceUntilGuideIsHidden() {
    const practice = startPractice({ mode: 'memory' });
    practice.send.setTempo(tempo);
    practice.startRun();
    practice.advanceUntil(({ isGuideHidden }) => isGuideHidden);
    return practice;
  }

  test('keeps the guide hidden while she has the dance', () => {
    const { getState, finishRun } = danceUntilGuideIsHidden();
    finishRun();
    expect(getState().hasGuideReturned).toBe(false);
  });

  test('brings the guide back within four beats when she stops', () => {
    const { guide, learner, getState, advanceBy } = danceUntilGuideIsHidden();
    learner.getPose = () => guide.frames[0].pts;
    advanceBy(2000 / tempo);
    expect(getState().isGuideHidden).toBe(false);
  });
});
