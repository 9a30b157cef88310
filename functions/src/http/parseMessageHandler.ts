import * as logger from 'firebase-functions/logger';

import { parseRequestSchema } from '../../../domain/api/parseMessage';
import type { ModelClient } from '../model/chatClient';
import { isValidTimeZone } from '../parser/timeZone';
import { resolveMessage } from '../resolveMessage';
import type { UsageQuota } from '../usage/usageQuota';
import { logUnexpectedError } from './errorLog';
import { createJsonHandler, type HttpHandler } from './jsonHandler';
import type { TokenVerifier } from './tokenVerifier';

export interface ParseMessageDependencies {
  verifyToken: TokenVerifier;
  modelClient: ModelClient;
  usageQuota: UsageQuota;
}

const bodySchema = parseRequestSchema.extend({
  tz: parseRequestSchema.shape.tz.refine(isValidTimeZone, 'must be an IANA time zone'),
});

/** Counts each model call against the user's quota, so that a message that the rules resolve needs no Firestore call. */
function createMeteredModelClient({ modelClient, usageQuota }: ParseMessageDependencies, uid: string): ModelClient {
  return {
    async complete(prompt) {
      const decision = await usageQuota.consume(uid, 'chat').catch((error: unknown) => {
        logUnexpectedError('The usage counter could not be updated', error);
        return null;
      });
      if (decision === null) return { status: 'unavailable', reason: 'The usage counter could not be updated' };
      if (!decision.isAllowed) return { status: 'declined', reason: 'The daily chat quota is exhausted' };

      const result = await modelClient.complete(prompt);
      if (result.status !== 'ok') logger.warn(`The chat model gave no answer: ${result.reason}`);
      return result;
    },
  };
}

export function createParseMessageHandler(dependencies: ParseMessageDependencies): HttpHandler {
  return createJsonHandler({
    verifyToken: dependencies.verifyToken,
    bodySchema,
    createResponse: (body, uid) => resolveMessage(body, { modelClient: createMeteredModelClient(dependencies, uid) }),
  });
}
