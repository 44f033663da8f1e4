import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import type { Routine } from '@glowstep/core/contract/routines';
import type { ClipSegment } from '@glowstep/core/practice/clip';
import type { PracticeSession } from '@glowstep/core/practice/practiceState';
import { getSessionProgress } from '@glowstep/core/practice/sessionProgress';
import { estimateCalories } from '@glowstep/core/progress/calories';
import { useCurrentUser } from '../../../services/profile';
import { useRecordProgress } from '../../../services/progress';
import { useRecordSession } from '../../../services/sessions';
import { useAppStore } from '../../../store/hooks';
import { useTips } from '../../../tips/useTips';

/** Passing through a stage or a speed leaves nothing in the history. */
const MIN_SESSION_MS = 3000;

function isLongEnough(session: PracticeSession | undefined): session is PracticeSession {
  return session !== undefined && session.playedMs >= MIN_SESSION_MS;
}

function getDurationSec({ playedMs }: PracticeSession): number {
  return Math.round(playedMs / 1000);
}

/** Dragging the playhead adds a few milliseconds many times a second, which is not worth a save. */
function hasGrown(session: PracticeSession, previous: PracticeSession | undefined): boolean {
  if (!isLongEnough(previous)) return true;
  return session.bestRun !== previous.bestRun || getDurationSec(session) > getDurationSec(previous);
}

/** Saves each session, and the progress that it has earned, whenever it grows. */
export function useRecording(routine: Routine): void {
  const store = useAppStore();
  const { weightKg } = useCurrentUser();
  const { createTips } = useTips();
  const recordSession = useRecordSession();
  const recordProgress = useRecordProgress();

  const saveSession = useEffectEvent((session: PracticeSession, segment: ClipSegment) => {
    const { id, chapterId, mode, tempo, startedAt, bestRun } = session;
    const durationSec = getDurationSec(session);
    const tips = bestRun
      ? createTips(bestRun.result, { beatGrid: segment, tempo, runIndex: bestRun.runIndex })
      : [];
    recordSession({
      id,
      chapterId,
      mode: mode === 'memory' || mode === 'whole' ? 'move' : mode,
      tempo,
      durationSec,
      score: bestRun?.score ?? null,
      caloriesKcal: estimateCalories({ metValue: routine.metValue, weightKg, durationSec }),
      startedAt,
      tips: tips.map(({ text }) => text),
      routineId: routine.id,
      routineTitle: routine.title,
      chapterTitle: segment.title,
    });
  });

  const saveProgress = useEffectEvent((session: PracticeSession, previous: PracticeSession | undefined) => {
    const progress = getSessionProgress(session);
    if (isLongEnough(previous) && shallowEqual(progress, getSessionProgress(previous))) return;
    recordProgress({ ...progress, routineId: routine.id, updatedAt: new Date().toISOString() });
  });

  // A subscription also sees a session's last growth, after which it leaves the state without a render.
  useEffect(() => {
    let knownSessions = store.getState().practice.sessions;
    return store.subscribe(() => {
      const { sessions, clip } = store.getState().practice;
      const previousSessions = knownSessions;
      knownSessions = sessions;
      for (const session of sessions.filter(isLongEnough)) {
        const previous = previousSessions.find(({ id }) => id === session.id);
        const segment = clip.segments.find(({ chapterId }) => chapterId === session.chapterId);
        if (session === previous || !segment) continue;
        if (hasGrown(session, previous)) saveSession(session, segment);
        saveProgress(session, previous);
      }
    });
  }, [store]);
}
