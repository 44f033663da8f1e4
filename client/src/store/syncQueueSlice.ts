import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';
import { mergeProgress } from '@glowstep/core/progress/mergeProgress';
import { mergeSession } from '@glowstep/core/progress/mergeSession';
import { isDeletedBy, type Change } from '../sync/changes';

/** One revision of a change. A later revision replaces it under a new `id`. */
export interface QueueEntry {
  id: string;
  change: Change;
  /** Not stored, so a refused change is offered again after each launch. */
  isRefused: boolean;
}

/** Returns null when the two changes are not revisions of one session or of one chapter's progress. */
function mergeRevisions(queued: Change, update: Change): Change | null {
  if (queued.type === 'saveSession' && update.type === 'saveSession') {
    if (queued.session.id !== update.session.id) return null;
    return { ...update, session: mergeSession(queued.session, update.session) };
  }
  if (queued.type === 'saveProgress' && update.type === 'saveProgress') {
    if (queued.progress.chapterId !== update.progress.chapterId) return null;
    return { ...update, progress: mergeProgress(queued.progress, update.progress) };
  }
  return null;
}

function addChange(entries: QueueEntry[], id: string, update: Change): QueueEntry[] {
  const keptEntries: QueueEntry[] = [];
  let change = update;
  for (const entry of entries) {
    const mergedChange = mergeRevisions(entry.change, change);
    if (mergedChange) {
      change = mergedChange;
    } else if (entry.change.type !== 'saveSession' || !isDeletedBy(entry.change.session, update)) {
      keptEntries.push(entry);
    } else if (update.type === 'deleteHistory') {
      // The session's post may still be in flight, and only a deletion by id stops a late arrival.
      const sessionId = entry.change.session.id;
      keptEntries.push({
        id: `${id}.${entry.id}`,
        change: { type: 'deleteSession', sessionId },
        isRefused: false,
      });
    }
  }
  return [...keptEntries, { id, change, isRefused: false }];
}

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: [] as QueueEntry[],
  reducers: {
    changeQueued: {
      prepare: (change: Change) => ({ payload: { id: nanoid(), change } }),
      reducer: (entries, { payload }: PayloadAction<{ id: string; change: Change }>) =>
        addChange(original(entries) ?? [], payload.id, payload.change),
    },
    entryAccepted: (entries, { payload: id }: PayloadAction<string>) =>
      entries.filter((entry) => entry.id !== id),
    entryRefused: (entries, { payload: id }: PayloadAction<string>) =>
      entries.map((entry) => (entry.id === id ? { ...entry, isRefused: true } : entry)),
    entriesRestored: (entries, { payload }: PayloadAction<QueueEntry[]>) => [...payload, ...entries],
  },
});

export const { changeQueued, entryAccepted, entryRefused, entriesRestored } = syncQueueSlice.actions;
