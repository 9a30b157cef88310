import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createParseMessageHandler } from '../../functions/src/http/parseMessageHandler';
import { createTokenVerifier } from '../../functions/src/http/tokenVerifier';
import { createTranscribeHandler } from '../../functions/src/http/transcribeHandler';
import { readDailyLimits } from '../../functions/src/settings';
import { createUsageQuota, type UsageQuota } from '../../functions/src/usage/usageQuota';
import { readM4aOrWebmClip } from './browserAudioClip';
import { createDevModels } from './devModels';
import { createUnlimitedQuota } from './unlimitedQuota';

export interface DevStatus {
  functionsDirectory: string;
  hasRealEndpoint: boolean;
}

initializeApp();

const verifyToken = createTokenVerifier(getAuth());
const { modelClient, transcriber, hasChatEndpoint, hasTranscriptionEndpoint } = createDevModels(process.env);

function createQuota(hasEndpoint: boolean): UsageQuota {
  if (!hasEndpoint) return createUnlimitedQuota();
  const dailyLimits = readDailyLimits(process.env);
  return createUsageQuota({ firestore: getFirestore(), dailyLimits, getNow: () => new Date() });
}

// The browser preview is served from another port, so it needs CORS.
export const parseMessage = onRequest(
  { cors: true },
  createParseMessageHandler({ verifyToken, modelClient, usageQuota: createQuota(hasChatEndpoint) })
);

export const transcribe = onRequest(
  { cors: true },
  createTranscribeHandler({
    verifyToken,
    readAudioClip: readM4aOrWebmClip,
    transcriber,
    usageQuota: createQuota(hasTranscriptionEndpoint),
  })
);

/** Tells the run scripts that the functions are loaded, and whether tests may reuse them. */
export const getDevStatus = onRequest({ cors: false }, (_request, response) => {
  const hasRealEndpoint = hasChatEndpoint || hasTranscriptionEndpoint;
  response.json({ functionsDirectory: process.cwd(), hasRealEndpoint } satisfies DevStatus);
});
