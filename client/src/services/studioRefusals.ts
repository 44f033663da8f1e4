import type { StudioRefusal } from '@glowstep/core/contract/studioIssues';
import { getApiError } from './apiErrors';

export function getRefusal(error: unknown): StudioRefusal | undefined {
  const { code, details } = getApiError<StudioRefusal>(error) ?? {};
  return details?.code === code ? details : undefined;
}

export function isEditConflict(error: unknown): boolean {
  return getRefusal(error)?.code === 'editConflict';
}
