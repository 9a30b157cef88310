import type { ApiErrorCode } from '../../domain/api/errors';

/** A failure that is reported to the caller. `message` must never contain message text or audio. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}
