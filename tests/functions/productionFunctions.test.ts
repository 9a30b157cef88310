import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { setEmulatorEnvironment } from '../../dev/scripts/emulatorEnvironment';
import { createEmulatorAccount } from './emulatorAccounts';
import { createEntriesAnswer, createHandlerRequest, createTranscribeRequest, TEXT_BY_CERTAINTY } from './fixtures';
import { postJson, respondWithCompletion, respondWithJson, serveHandler, startRecordingServer } from './loopbackServer';

jest.mock('firebase-functions/logger');

let functions;

beforeAll(() => {
  setEmulatorEnvironment();
  Object.assign(process.env, {
    CHAT_MODEL: 'chat-model',
    CHAT_API_KEY: 'chat-key',
    TRANSCRIPTION_MODEL: 'speech-model',
    TRANSCRIPTION_API_KEY: 'speech-key',
  });
  // The entry connects to Firebase as it loads, so it is loaded after the environment is set.
  functions = jest.requireActual('../../functions/src/index');
});

afterAll(() => deleteApp(getApp()));

async function listUsageCounters(uid: string) {
  const { docs } = await getFirestore().collection(`users/${uid}/usage`).get();
  return docs.map((document) => document.data());
}

it.each([
  ['parseMessage', 'CHAT_API_KEY'],
  ['transcribe', 'TRANSCRIPTION_API_KEY'],
])('binds %s to the secret %s only', (name, key) => {
  expect(functions[name].__endpoint.secretEnvironmentVariables).toEqual([{ key }]);
});

it('asks the configured chat model and counts the call', async () => {
  const model = await startRecordingServer(respondWithCompletion(JSON.stringify(createEntriesAnswer({}))));
  process.env.CHAT_BASE_URL = model.url;
  const { uid, idToken } = await createEmulatorAccount();

  const request = createHandlerRequest(TEXT_BY_CERTAINTY.uncertain);
  const { body } = await postJson(await serveHandler(functions.parseMessage), request, idToken);

  expect(body).toMatchObject({ intent: 'expense', amount: 20, parser: 'model' });
  expect(await listUsageCounters(uid)).toMatchObject([{ chat: 1 }]);
});

it('asks the configured transcription model and counts the call', async () => {
  const model = await startRecordingServer(respondWithJson(200, { text: 'I spent twelve on lunch' }));
  process.env.TRANSCRIPTION_BASE_URL = model.url;
  const { uid, idToken } = await createEmulatorAccount();

  const request = createTranscribeRequest('english.m4a');
  const { body } = await postJson(await serveHandler(functions.transcribe), request, idToken);

  expect(body).toEqual({ text: 'I spent twelve on lunch' });
  expect(await listUsageCounters(uid)).toMatchObject([{ transcription: 1 }]);
});

it('returns status 500 and logs the name of a missing variable', async () => {
  process.env.CHAT_BASE_URL = '';

  const response = await fetch(await serveHandler(functions.parseMessage), { method: 'POST' });

  expect(response.status).toBe(500);
  expect(String(logger.error.mock.calls)).toContain('Invalid configuration: CHAT_BASE_URL');
});
