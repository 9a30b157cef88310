import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createParseMessageHandler } from './http/parseMessageHandler';
import { createTokenVerifier } from './http/tokenVerifier';
import { createTranscribeHandler } from './http/transcribeHandler';
import { createChatClient } from './model/chatClient';
import { readChatEndpoint, readDailyLimits, readTranscriptionEndpoint } from './settings';
import { readM4aClip } from './transcription/audioClip';
import { createTranscriptionClient } from './transcription/transcriptionClient';
import { createUsageQuota } from './usage/usageQuota';

// `firebase deploy` does not proceed while a declared parameter or secret has no value.
for (const name of ['CHAT_BASE_URL', 'CHAT_MODEL', 'TRANSCRIPTION_BASE_URL', 'TRANSCRIPTION_MODEL']) {
  defineString(name, { input: { text: { nonEmpty: true } } });
}
const chatApiKey = defineSecret('CHAT_API_KEY');
const transcriptionApiKey = defineSecret('TRANSCRIPTION_API_KEY');

setGlobalOptions({ timeoutSeconds: 20, memory: '512MiB', maxInstances: 10 });
initializeApp();

const verifyToken = createTokenVerifier(getAuth());
const usageQuota = createUsageQuota({
  firestore: getFirestore(),
  dailyLimits: readDailyLimits(process.env),
  getNow: () => new Date(),
});

// Endpoints are read inside each function, because `firebase deploy` loads this module without parameters or secrets.
export const parseMessage = onRequest({ secrets: [chatApiKey] }, (request, response) => {
  const modelClient = createChatClient(readChatEndpoint(process.env));
  return createParseMessageHandler({ verifyToken, modelClient, usageQuota })(request, response);
});

export const transcribe = onRequest({ secrets: [transcriptionApiKey] }, (request, response) => {
  const transcriber = createTranscriptionClient(readTranscriptionEndpoint(process.env));
  const handleRequest = createTranscribeHandler({ verifyToken, readAudioClip: readM4aClip, transcriber, usageQuota });
  return handleRequest(request, response);
});
