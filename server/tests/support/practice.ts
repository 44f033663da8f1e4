import { randomUUID } from 'node:crypto';
import type { ProgressUpload } from '@glowstep/core/contract/progress';
import type { SessionUpload } from '@glowstep/core/contract/sessions';

export function buildSession(chapterId: string, overrides: Partial<SessionUpload> = {}): SessionUpload {
  return {
    id: randomUUID(),
    chapterId,
    mode: 'match',
    tempo: 0.5,
    durationSec: 60,
    score: 64,
    caloriesKcal: 5.5,
    startedAt: '2026-03-28T18:00:00.000Z',
    tips: ['Reach a little higher'],
    ...overrides,
  };
}

export function buildProgress(chapterId: string, overrides: Partial<ProgressUpload> = {}): ProgressUpload {
  return {
    chapterId,
    stage: 'matched',
    bestScore: 64,
    highestTempo: 0.5,
    updatedAt: '2026-03-28T18:00:00.000Z',
    ...overrides,
  };
}
