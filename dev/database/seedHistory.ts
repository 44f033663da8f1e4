import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { PRACTICE_MODES } from '@glowstep/core/contract/enums';
import { estimateCalories } from '@glowstep/core/progress/calories';
import { ChapterProgress } from '@glowstep/server/models/ChapterProgress';
import { Session } from '@glowstep/server/models/Session';
import type { User } from '@glowstep/server/models/User';
import { readSampleRoutines } from '../samples/manifest';
import { getSampleChapterId } from './seedId';

/** One session on each of these days, oldest first. The last four make a streak. */
const SESSION_DAYS_AGO = [36, 33, 30, 27, 24, 22, 19, 17, 15, 12, 10, 8, 6, 3, 2, 1, 0];

const OUTCOME_BY_MODE = {
  watch: { stage: 'watched', tempo: 0.5, baseScore: null, highestTempo: 0 },
  match: { stage: 'matched', tempo: 0.5, baseScore: 62, highestTempo: 0 },
  move: { stage: 'moved', tempo: 1, baseScore: 76, highestTempo: 1 },
} as const;

/** Takes `user` through the sample chapters in order, one stage a day. */
export async function seedHistory({ id: userId, weightKg }: User): Promise<void> {
  const stageVisits = readSampleRoutines().flatMap(({ slug, chapters, metValue }) =>
    chapters.flatMap((_, index) =>
      PRACTICE_MODES.map((mode) => ({ chapterId: getSampleChapterId(slug, index), mode, metValue })),
    ),
  );
  for (const [index, { chapterId, mode, metValue }] of stageVisits
    .slice(0, SESSION_DAYS_AGO.length)
    .entries()) {
    const { stage, tempo, baseScore, highestTempo } = OUTCOME_BY_MODE[mode];
    const durationMinutes = 7 + ((index * 5) % 9);
    const durationSec = durationMinutes * 60;
    const startedAt = subMinutes(subDays(new Date(), SESSION_DAYS_AGO[index]), durationMinutes);
    const score = baseScore === null ? null : baseScore + (index % 11);
    const caloriesKcal = estimateCalories({ metValue, weightKg, durationSec });
    await Session.create({
      userId,
      id: randomUUID(),
      chapterId,
      mode,
      tempo,
      durationSec,
      score,
      caloriesKcal,
      startedAt,
      tips: [],
    });
    await ChapterProgress.upsert({
      userId,
      chapterId,
      stage,
      bestScore: score ?? 0,
      highestTempo,
      updatedAt: startedAt,
    });
  }
}
