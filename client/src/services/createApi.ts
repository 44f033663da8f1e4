import { AxiosError, create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { API_BASE_PATH } from '@glowstep/core/contract/media';

const REQUEST_TIMEOUT_MS = 20_000;

/** A captive portal or a proxy can answer 200 with a page of its own, which must never be cached as data. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (!String(response.headers['content-type']).startsWith('text/html')) return response;
  throw new AxiosError('The response is HTML, so it is not from the API.', AxiosError.ERR_NETWORK);
}

/** The instance is bound to one token for life, so a request can never be sent as another account. */
export function createApi(
  apiOrigin: string,
  token: string | null,
  onUnauthorized: () => void,
): AxiosInstance {
  const api = create({ baseURL: apiOrigin + API_BASE_PATH, timeout: REQUEST_TIMEOUT_MS });
  api.interceptors.response.use(rejectHtmlResponse);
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
