import type { ChapterProgress } from '@glowstep/core/contract/progress';
import type { Session } from '@glowstep/core/contract/sessions';
import { mergeProgress } from '@glowstep/core/progress/mergeProgress';
import { mergeSession } from '@glowstep/core/progress/mergeSession';

/** A write that is made on the device first. Each is idempotent on the server. */
export type Change =
  | { type: 'saveSession'; session: Session }
  | { type: 'saveProgress'; progress: ChapterProgress }
  | { type: 'deleteSession'; sessionId: string }
  | { type: 'deleteHistory'; until: string };

export function isDeletedBy(session: Session, change: Change): boolean {
  if (change.type === 'deleteSession') return change.sessionId === session.id;
  return change.type === 'deleteHistory' && session.startedAt <= change.until;
}

/** The server's order: by `startedAt`, then by `id`, descending. */
export function compareNewestFirst(first: Session, second: Session): number {
  if (first.startedAt !== second.startedAt) return first.startedAt > second.startedAt ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id > second.id ? -1 : 1;
}

/** The history, newest first, as the server will list it once it has accepted `changes`. */
export function applyToSessions(sessions: Session[], changes: Change[]): Session[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const deletions = changes.filter(({ type }) => type === 'deleteSession' || type === 'deleteHistory');
  for (const change of changes) {
    if (change.type !== 'saveSession') continue;
    sessionsById.set(change.session.id, mergeSession(sessionsById.get(change.session.id), change.session));
  }
  return [...sessionsById.values()]
    .filter((session) => !deletions.some((deletion) => isDeletedBy(session, deletion)))
    .sort(compareNewestFirst);
}

/** The progress that the server will list once it has accepted `changes`. */
export function applyToProgress(records: ChapterProgress[], changes: Change[]): ChapterProgress[] {
  const recordsByChapterId = new Map(records.map((record) => [record.chapterId, record]));
  for (const change of changes) {
    if (change.type !== 'saveProgress') continue;
    const { chapterId } = change.progress;
    recordsByChapterId.set(chapterId, mergeProgress(recordsByChapterId.get(chapterId), change.progress));
  }
  return [...recordsByChapterId.values()];
}
