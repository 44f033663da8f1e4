import type { RunResult } from '../scoring/types';
import { getSegmentAt } from './clip';
import type { Action, PracticeSession, PracticeState } from './practiceState';

export interface PlayedSpan {
  /** The video played from the state's `positionMs` to here, inside one segment. */
  endMs: number;
  /** Used when the span is the first of a session. */
  newSessionId: string;
  nowMs: number;
}

export function addPlayedSpan(state: PracticeState, { payload: span }: Action<PlayedSpan>): PracticeState {
  const { clip, mode, tempo, positionMs, sessions, workout } = state;
  const playedMs = (span.endMs - positionMs) / tempo;
  const isContiguous = positionMs <= state.viewedUntilMs;
  const viewedUntilMs = isContiguous ? Math.max(state.viewedUntilMs, span.endMs) : state.viewedUntilMs;
  const isFullViewing = mode === 'watch' && viewedUntilMs >= clip.durationMs;

  const { chapterId } = getSegmentAt(clip, positionMs);
  const session = sessions.find((other) => other.chapterId === chapterId && other.tempo === tempo) ?? {
    id: span.newSessionId,
    startedAt: new Date(span.nowMs - playedMs).toISOString(),
    chapterId,
    mode,
    tempo,
    playedMs: 0,
    isCompleted: false,
    bestRun: null,
  };
  const updatedSession = {
    ...session,
    playedMs: session.playedMs + playedMs,
    isCompleted: session.isCompleted || isFullViewing,
  };
  return {
    ...state,
    positionMs: span.endMs,
    viewedUntilMs,
    sessions: [...sessions.filter(({ id }) => id !== session.id), updatedSession],
    workout: { ...workout, playedMs: workout.playedMs + playedMs },
  };
}

/** `results` is aligned with the clip's segments, or empty for a practice run. */
export function addRunToSessions(state: PracticeState, results: RunResult[]): PracticeSession[] {
  const { clip, tempo, runIndex } = state;
  return state.sessions.map((session) => {
    const result = results[clip.segments.findIndex(({ chapterId }) => chapterId === session.chapterId)];
    if (!result || session.tempo !== tempo) return session;
    const { score } = result;
    const isBest = score !== null && score >= (session.bestRun?.score ?? 0);
    return { ...session, isCompleted: true, bestRun: isBest ? { score, result, runIndex } : session.bestRun };
  });
}
