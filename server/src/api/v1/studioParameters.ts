import type { Request } from 'express';
import { revisionQuerySchema } from '@glowstep/core/contract/studio';
import type { EditTarget } from '../../controllers/studio/changeRoutine';
import { createNotFoundError } from '../../HttpError';
import { parseId } from '../../middleware/parseId';
import { parseInput } from '../../middleware/parseInput';

export const ROUTINE_PATH = '/studio/routines/:routineId';
export const CHAPTER_PATH = `${ROUTINE_PATH}/chapters/:chapterId`;

export function parseEditTarget({ params, query }: Request): EditTarget {
  return { routineId: parseId(String(params.routineId)), ...parseInput(revisionQuerySchema, query) };
}

export function parseChapterId({ params }: Request): string {
  return parseId(String(params.chapterId));
}

export function parseJobId({ params }: Request): number {
  if (!/^\d{1,9}$/.test(String(params.jobId))) throw createNotFoundError('Job');
  return Number(params.jobId);
}
