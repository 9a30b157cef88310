import type { z } from 'zod';

import { errorResponseSchema, STATUS_BY_ERROR_CODE } from '../../domain/api/errors';
import { parseResponseSchema } from '../../domain/api/parseMessage';
import { transcribeResponseSchema } from '../../domain/api/transcribe';
import { AuthError, type AuthClient } from '../ports/auth';
import type { FunctionCallOptions, FunctionFailure, FunctionResult, FunctionsClient } from '../ports/functionsClient';

interface FunctionsClientOptions {
  baseUrl: string;
  auth: Pick<AuthClient, 'getIdToken'>;
}

const REQUEST_TIMEOUT_MS = 15_000;

const FAILURE_BY_STATUS: Readonly<Record<number, FunctionFailure>> = {
  [STATUS_BY_ERROR_CODE.invalid_input]: 'invalidInput',
  [STATUS_BY_ERROR_CODE.unauthenticated]: 'unauthenticated',
  [STATUS_BY_ERROR_CODE.too_large]: 'tooLarge',
  [STATUS_BY_ERROR_CODE.model_unavailable]: 'modelUnavailable',
};

/** Returns undefined for text that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readResult<Body>(response: Response, schema: z.ZodType<Body>): Promise<FunctionResult<Body>> {
  const body = parseJson(await response.text());

  if (response.status === STATUS_BY_ERROR_CODE.quota_exceeded) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
    return { isOk: false, failure: 'rateLimited', retryAfterSeconds };
  }
  if (!response.ok) {
    // A proxy or the hosting platform can return any status, which then says nothing about this request.
    const isFunctionError = errorResponseSchema.safeParse(body).success;
    return { isOk: false, failure: (isFunctionError && FAILURE_BY_STATUS[response.status]) || 'serverError' };
  }
  if (body === undefined) return { isOk: false, failure: 'serverError' };

  const result = schema.safeParse(body);
  return result.success ? { isOk: true, response: result.data } : { isOk: false, failure: 'invalidResponse' };
}

/** Resolves at the timeout or on abort even when `send` is waiting for an ID token, which cannot be cancelled. */
function sendWithTimeout<Body>(
  send: (signal: AbortSignal) => Promise<FunctionResult<Body>>,
  callerSignal: AbortSignal
): Promise<FunctionResult<Body>> {
  if (callerSignal.aborted) return Promise.resolve({ isOk: false, failure: 'aborted' });

  return new Promise((resolve) => {
    const controller = new AbortController();
    const timer = setTimeout(() => cancelRequest('timeout'), REQUEST_TIMEOUT_MS);
    const handleAbort = (): void => cancelRequest('aborted');

    function settleRequest(result: FunctionResult<Body>): void {
      clearTimeout(timer);
      callerSignal.removeEventListener('abort', handleAbort);
      resolve(result);
    }

    function cancelRequest(failure: FunctionFailure): void {
      settleRequest({ isOk: false, failure });
      controller.abort();
    }

    callerSignal.addEventListener('abort', handleAbort);
    send(controller.signal).then(settleRequest, (error: unknown) => {
      const isRejectedUser = error instanceof AuthError && error.code === 'signedOut';
      settleRequest({ isOk: false, failure: isRejectedUser ? 'unauthenticated' : 'unreachable' });
    });
  });
}

export function createFunctionsClient({ baseUrl, auth }: FunctionsClientOptions): FunctionsClient {
  function callFunction<Body>(
    name: keyof FunctionsClient,
    request: object,
    responseSchema: z.ZodType<Body>,
    options: FunctionCallOptions
  ): Promise<FunctionResult<Body>> {
    async function postRequest(forceRefresh: boolean, signal: AbortSignal): Promise<FunctionResult<Body>> {
      const idToken = await auth.getIdToken(options.uid, forceRefresh);
      const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/${name}`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      });
      const result = await readResult(response, responseSchema);
      const shouldRefreshToken = !forceRefresh && !result.isOk && result.failure === 'unauthenticated';
      return shouldRefreshToken ? postRequest(true, signal) : result;
    }

    return sendWithTimeout((signal) => postRequest(false, signal), options.signal);
  }

  return {
    parseMessage: (request, options) => callFunction('parseMessage', request, parseResponseSchema, options),
    transcribe: (request, options) => callFunction('transcribe', request, transcribeResponseSchema, options),
  };
}
