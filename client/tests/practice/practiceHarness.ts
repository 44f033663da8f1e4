import { randomUUID } from 'node:crypto';
import { configureStore } from '@reduxjs/toolkit';
import { onTestFinished, vi } from 'vitest';
import { createChapterClip, createJoinedClip } from '@glowstep/core/practice/clip';
import { readSampleRoutines, readSampleTrack } from '../../../dev/samples/manifest';
import { createEngine } from '../../src/screens/practice/engine/createEngine';
import { practiceActions, practiceSlice } from '../../src/store/practiceSlice';
import { createFakePlayer } from './fakePlayer';

const STEP_MS = 25;

const [ROUTINE] = readSampleRoutines();
export const CHAPTERS = ROUTINE.chapters.map((chapter, index) => ({
  ...chapter,
  id: `chapter-${index + 1}`,
}));
export const CHAPTER_MS = CHAPTERS[0].endMs;

function createClip(mode, chapter) {
  if (mode !== 'whole') return createChapterClip(chapter);
  return createJoinedClip(
    CHAPTERS,
    CHAPTERS.map(({ id, startMs, endMs }) => ({ chapterId: id, startMs, endMs })),
  );
}

/** The real state machine, engine and scorer on a sample routine, with a fake player and fake time. */
export function startPractice({
  mode = 'watch',
  chapter = CHAPTERS[0],
  highestTempo = 0,
  workoutKey = 'workout',
  isMirrored = true,
  store = configureStore({ reducer: { practice: practiceSlice.reducer } }),
} = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const clip = createClip(mode, chapter);
  const guide = readSampleTrack(mode === 'whole' ? ROUTINE.joinedMedia : chapter);
  const frameSize = { width: guide.width, height: guide.height };
  const player = createFakePlayer(clip.durationMs);
  const engine = createEngine({
    player,
    store,
    guide,
    generateId: randomUUID,
    getIsMirrored: () => isMirrored,
  });
  const getState = () => store.getState().practice;
  const send = Object.fromEntries(
    Object.entries(practiceActions).map(([name, create]) => [
      name,
      (payload) => engine.sendAction(create(payload)),
    ]),
  );
  const enterMode = (newMode) =>
    send.startVisit({ clipKey: chapter.id, clip, mode: newMode, workoutKey, highestTempo });
  /** Tests replace `getPose`, which maps the guide's current pose to the learner's. */
  const learner = { getPose: (guidePose) => guidePose };

  function advanceBy(realMs: number) {
    for (let elapsedMs = 0; elapsedMs < realMs; elapsedMs += STEP_MS) {
      vi.advanceTimersByTime(STEP_MS);
      player.advanceBy(STEP_MS);
      if (getState().mode === 'watch') continue;
      const frame = guide.frames[Math.round((player.positionMs * guide.fps) / 1000)] ?? guide.frames.at(-1);
      engine.coach.addSample(
        { pose: learner.getPose(frame.pts), frameSize, capturedAtMs: Date.now() },
        frameSize,
      );
    }
  }

  function advanceUntil(condition) {
    for (let elapsedMs = 0; !condition(getState()); elapsedMs += STEP_MS) {
      if (elapsedMs > 120_000)
        throw new Error(`The condition was not met; the phase is ${getState().phase}.`);
      advanceBy(STEP_MS);
    }
  }

  function startRun() {
    advanceUntil(({ phase }) => phase === 'countdown');
    advanceBy(3000);
    send.finishCountdown();
  }

  const finishRun = () => advanceUntil(({ phase }) => phase === 'results');

  enterMode(mode);
  engine.connect();
  return {
    store,
    engine,
    player,
    guide,
    learner,
    send,
    getState,
    enterMode,
    advanceBy,
    advanceUntil,
    startRun,
    finishRun,
  };
}

export function setLoop({ send }, startMs: number, endMs: number) {
  send.cycleLoop();
  send.moveLoopMarker({ marker: 'startMs', positionMs: startMs });
  send.moveLoopMarker({ marker: 'endMs', positionMs: endMs });
}
