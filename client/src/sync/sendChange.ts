import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { getApiError } from '../services/apiErrors';
import type { Change } from './changes';

/** `failed` may be particular to the change; `unavailable` means that no other would get through either. */
type SendOutcome = 'accepted' | 'refused' | 'failed' | 'unavailable';

const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

function createRequest(change: Change): AxiosRequestConfig {
  switch (change.type) {
    case 'saveSession': {
      const { routineId, routineTitle, chapterTitle, ...upload } = change.session;
      return { method: 'POST', url: '/sessions', data: upload };
    }
    case 'saveProgress': {
      const { routineId, ...upload } = change.progress;
      return { method: 'POST', url: '/progress', data: upload };
    }
    case 'deleteSession':
      return { method: 'DELETE', url: `/sessions/${change.sessionId}` };
    case 'deleteHistory':
      return { method: 'DELETE', url: '/sessions', params: { until: change.until } };
  }
}

export async function sendChange(api: AxiosInstance, change: Change): Promise<SendOutcome> {
  try {
    // Any other success, such as that of a redirect's target, is no acknowledgement.
    await api.request({ ...createRequest(change), validateStatus: (status) => status === 204 });
    return 'accepted';
  } catch (error) {
    const status = (isAxiosError(error) && error.response?.status) || 0;
    if (getApiError(error) && REFUSAL_STATUSES.includes(status)) return 'refused';
    return status === 500 || REFUSAL_STATUSES.includes(status) ? 'failed' : 'unavailable';
  }
}
