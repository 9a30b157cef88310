import { readAudioFixture } from '../../../tests/functions/fixtures';
import {
  neverRespond,
  respondWithHtml,
  respondWithJson,
  startRecordingServer,
} from '../../../tests/functions/loopbackServer';
import { readM4aClip } from './audioClip';
import { createTranscriptionClient } from './transcriptionClient';

const AUDIO = readAudioFixture('english.m4a');
const respondWithTranscript = respondWithJson(200, { text: 'I spent twelve on lunch' });

async function transcribe(responder, { language = 'en', languageField = 'language', timeoutMs = 60_000 } = {}) {
  const server = await startRecordingServer(responder);
  const endpoint = { baseUrl: `${server.url}/v1`, model: 'speech-model', apiKey: 'speech-key', languageField };
  const result = await createTranscriptionClient(endpoint, timeoutMs).transcribe(await readM4aClip(AUDIO), language);
  return { result, request: server.requests[0] };
}

async function parseForm({ body, headers }) {
  return Object.fromEntries(await new Response(body, { headers }).formData());
}

it('returns the transcript', async () => {
  const { result } = await transcribe(respondWithTranscript);

  expect(result).toEqual({ status: 'ok', value: 'I spent twelve on lunch' });
});

it('posts the key, model, format and language, and no prompt', async () => {
  const { request } = await transcribe(respondWithTranscript, { language: 'ar' });

  expect(request).toMatchObject({ url: '/v1/audio/transcriptions', headers: { authorization: 'Bearer speech-key' } });
  expect(await parseForm(request)).toEqual({
    file: expect.anything(),
    model: 'speech-model',
    response_format: 'json',
    language: 'ar',
  });
});

it('uploads the unchanged bytes under an m4a file name', async () => {
  const { file } = await parseForm((await transcribe(respondWithTranscript)).request);

  expect(file.name).toBe('recording.m4a');
  expect(Buffer.from(await file.arrayBuffer()).equals(AUDIO)).toBe(true);
});

it('omits the language for auto', async () => {
  const { request } = await transcribe(respondWithTranscript, { language: 'auto' });

  expect(await parseForm(request)).not.toHaveProperty('language');
});

it('uses the configured name of the language field', async () => {
  const { request } = await transcribe(respondWithTranscript, { languageField: 'languages' });

  expect(await parseForm(request)).toHaveProperty('languages', 'en');
});

it.each([
  ['status 400', 'declined', respondWithJson(400, {})],
  ['status 413', 'declined', respondWithHtml(413)],
  ['status 401', 'unavailable', respondWithJson(401, {})],
  ['status 429', 'unavailable', respondWithJson(429, {})],
  ['status 500', 'unavailable', respondWithHtml(500)],
  ['status 200 without text', 'unavailable', respondWithJson(200, { error: 'failed to read audio' })],
])('classifies %s as %s', async (_description, expectedStatus, responder) => {
  expect((await transcribe(responder)).result.status).toBe(expectedStatus);
});

it('classifies a timeout as unavailable', async () => {
  expect((await transcribe(neverRespond, { timeoutMs: 50 })).result.status).toBe('unavailable');
});
