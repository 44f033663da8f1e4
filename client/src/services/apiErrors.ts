import { isAxiosError } from 'axios';
import type { ApiErrorBody } from '@glowstep/core/contract/errors';

/** True when a request got no response. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** The error that the API responded with, if it responded with one. */
export function getApiError<Details = unknown>(error: unknown): ApiErrorBody<Details>['error'] | undefined {
  return isAxiosError<ApiErrorBody<Details> | null>(error) ? error.response?.data?.error : undefined;
}
