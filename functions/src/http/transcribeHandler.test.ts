import { createTranscribeRequest, readAudioFixture } from '../../../tests/functions/fixtures';
import { postJson, serveHandler } from '../../../tests/functions/loopbackServer';
import { readM4aClip } from '../transcription/audioClip';
import { createTranscribeHandler } from './transcribeHandler';

jest.mock('firebase-functions/logger');

const REQUEST = createTranscribeRequest('english.m4a', 'ar');

async function postAudio(
  request,
  { decision = { isAllowed: true }, result = { status: 'ok', value: ' قهوة ٤' } } = {}
) {
  const transcribe = jest.fn(async () => result);
  const consume = jest.fn(async () => decision);
  const handler = createTranscribeHandler({
    verifyToken: async () => 'uid',
    readAudioClip: readM4aClip,
    transcriber: { transcribe },
    usageQuota: { consume },
  });
  return { ...(await postJson(await serveHandler(handler), request)), transcribe, consume };
}

function createPaddedRequest(byteCount) {
  return { ...REQUEST, audio: Buffer.concat([readAudioFixture('english.m4a')], byteCount).toString('base64') };
}

it('returns the transcript in the requested language', async () => {
  const { body, transcribe } = await postAudio(REQUEST);

  expect(body).toEqual({ text: 'قهوة ٤' });
  expect(transcribe).toHaveBeenCalledWith(expect.any(File), 'ar');
});

it('returns empty text for a sentence that models generate for silence', async () => {
  const { body } = await postAudio(REQUEST, { result: { status: 'ok', value: 'Thanks for watching!' } });

  expect(body).toEqual({ text: '' });
});

it("accepts 30 s of speech at the phone's settings in a request of at most 200 kB", async () => {
  const request = createTranscribeRequest('speech-30s.m4a');

  expect((await postAudio(request)).status).toBe(200);
  expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThanOrEqual(200_000);
});

it.each([
  [413, 'a 35 s clip', createTranscribeRequest('silence-35s.m4a')],
  [413, 'a short clip padded to 1,000,001 bytes', createPaddedRequest(1_000_001)],
  [413, 'a short clip padded to 5,000,000 bytes', createPaddedRequest(5_000_000)],
  [400, 'WebM', createTranscribeRequest('english.webm')],
  [400, 'bytes that are not audio', { ...REQUEST, audio: btoa('not audio') }],
  [400, 'text that is not base64', { ...REQUEST, audio: '???' }],
  [400, 'empty audio', { ...REQUEST, audio: '' }],
  [400, 'an unsupported voiceLang', { ...REQUEST, voiceLang: 'fr' }],
])('returns status %d for %s and uses no quota', async (expectedStatus, _description, request) => {
  const { status, consume } = await postAudio(request);

  expect(status).toBe(expectedStatus);
  expect(consume).not.toHaveBeenCalled();
});

it('returns status 429 with Retry-After and calls no model when the quota is exhausted', async () => {
  const decision = { isAllowed: false, retryAfterSeconds: 3600 };

  const { status, headers, body, transcribe } = await postAudio(REQUEST, { decision });

  expect([status, headers.get('Retry-After'), body.error.code]).toEqual([429, '3600', 'quota_exceeded']);
  expect(transcribe).not.toHaveBeenCalled();
});

it.each([
  [503, 'unavailable'],
  [400, 'declined'],
])("returns status %d when the model's status is %s", async (expectedStatus, modelStatus) => {
  const { status } = await postAudio(REQUEST, { result: { status: modelStatus, reason: 'reason' } });

  expect(status).toBe(expectedStatus);
});
