import type { ParseRequest, ParseResponse } from '../../domain/api/parseMessage';
import type { TranscribeRequest, TranscribeResponse } from '../../domain/api/transcribe';

export type FunctionFailure =
  /** No connection to the function or to the token service. */
  | 'unreachable'
  /** No response within 15 s, including the time to get the ID token. */
  | 'timeout'
  /** The caller's signal was aborted. */
  | 'aborted'
  /** 401 after a forced token refresh, or `uid` is no longer the signed-in user. */
  | 'unauthenticated'
  /** 429. */
  | 'rateLimited'
  /** 503: this request needs a model that is down. Other requests can still succeed. */
  | 'modelUnavailable'
  /** Any other error status, or a body that is not JSON. */
  | 'serverError'
  /** 400. */
  | 'invalidInput'
  /** 413. */
  | 'tooLarge'
  /** 200 with JSON that does not match the response schema. */
  | 'invalidResponse';

export type FunctionResult<Response> =
  { isOk: true; response: Response } | { isOk: false; failure: FunctionFailure; retryAfterSeconds?: number };

export interface FunctionCallOptions {
  uid: string;
  signal: AbortSignal;
}

/** The methods never reject. */
export interface FunctionsClient {
  parseMessage(request: ParseRequest, options: FunctionCallOptions): Promise<FunctionResult<ParseResponse>>;
  transcribe(request: TranscribeRequest, options: FunctionCallOptions): Promise<FunctionResult<TranscribeResponse>>;
}
