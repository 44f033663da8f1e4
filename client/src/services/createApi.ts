import { create, isAxiosError, type AxiosInstance } from 'axios';
import { API_BASE_PATH } from '@glowstep/core/contract/media';

const REQUEST_TIMEOUT_MS = 20_000;

/** The instance is bound to one token for life, so a request can never be sent as another account. */
export function createApi(
  apiOrigin: string,
  token: string | null,
  onUnauthorized: () => void,
): AxiosInstance {
  const api = create({ baseURL: apiOrigin + API_BASE_PATH, timeout: REQUEST_TIMEOUT_MS });
  if (token === null) return api;

  api.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorized();
    throw error;
  });
  return api;
}
