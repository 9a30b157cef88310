import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { z } from 'zod';

import { STATUS_BY_ERROR_CODE, type ErrorResponse } from '../../../domain/api/errors';
import { ApiError } from '../apiError';
import { logUnexpectedError } from './errorLog';
import type { TokenVerifier } from './tokenVerifier';

export type HttpHandler = (request: Request, response: Response) => Promise<void>;

interface JsonHandlerOptions<Body> {
  verifyToken: TokenVerifier;
  bodySchema: z.ZodType<Body>;
  createResponse: (body: Body, uid: string) => Promise<object>;
}

/** Fits the largest audio clip in base64. */
const MAX_BODY_BYTES = 1_500_000;

function readBearerToken(request: Request): string {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (idToken === undefined) throw new ApiError('unauthenticated', 'The Authorization header must hold a Bearer token');
  return idToken;
}

function parseBody<Body>(request: Request, bodySchema: z.ZodType<Body>): Body {
  if (!request.is('application/json')) throw new ApiError('invalid_input', 'The body must be application/json');
  if (request.rawBody.length > MAX_BODY_BYTES) {
    throw new ApiError('too_large', `bodyBytes=${request.rawBody.length} exceeds MAX_BODY_BYTES=${MAX_BODY_BYTES}`);
  }

  const result = bodySchema.safeParse(request.body);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const code = issue?.code === 'too_big' ? 'too_large' : 'invalid_input';
  throw new ApiError(code, `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

function sendError(response: Response, { code, message, retryAfterSeconds }: ApiError): void {
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  if (code === 'method_not_allowed') response.set('Allow', 'POST');
  response.status(STATUS_BY_ERROR_CODE[code]).json({ error: { code, message } } satisfies ErrorResponse);
}

/** Returns a handler that authenticates a JSON POST request, validates its body and reports every failure as JSON. */
export function createJsonHandler<Body>(options: JsonHandlerOptions<Body>): HttpHandler {
  return async (request, response) => {
    try {
      if (request.method !== 'POST') throw new ApiError('method_not_allowed', `method=${request.method} is not POST`);
      const uid = await options.verifyToken(readBearerToken(request));
      response.json(await options.createResponse(parseBody(request, options.bodySchema), uid));
    } catch (error) {
      if (error instanceof ApiError) {
        sendError(response, error);
        return;
      }
      logUnexpectedError('The request failed with an unexpected error', error);
      sendError(response, new ApiError('internal', 'Internal error'));
    }
  };
}
