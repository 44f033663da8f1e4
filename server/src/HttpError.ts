import type { ApiErrorBody } from '@glowstep/core/contract/errors';

/** A refusal that the error middleware sends as an `ApiErrorBody`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Pick<ApiErrorBody['error'], 'fields' | 'details'> = {},
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return { error: { code: this.code, message: this.message, ...this.extras } };
  }
}

export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'notFound', `${resourceName} not found.`);
}
