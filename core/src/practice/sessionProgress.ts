import type { Stage } from '../contract/enums';
import type { ProgressUpload } from '../contract/progress';
import type { PracticeSession } from './practiceState';
import { FULL_TEMPO } from './tempos';

function getStage({ mode, tempo, isCompleted, bestRun }: PracticeSession): Stage {
  if (bestRun?.result.isPassed && tempo === FULL_TEMPO) return 'moved';
  if (bestRun || (mode === 'match' && isCompleted)) return 'matched';
  return mode === 'watch' && isCompleted ? 'watched' : 'notStarted';
}

/** What one session has earned. Stored progress merges by maximum, so this never lowers it. */
export function getSessionProgress(session: PracticeSession): Omit<ProgressUpload, 'updatedAt'> {
  const { chapterId, mode, tempo, bestRun } = session;
  const stage = getStage(session);
  // Match has no ladder: a slow pass there leaves every step of Move to be danced.
  const isStepPassed = stage === 'moved' || (mode !== 'match' && bestRun?.result.isPassed);
  return { chapterId, stage, bestScore: bestRun?.score ?? 0, highestTempo: isStepPassed ? tempo : 0 };
}
