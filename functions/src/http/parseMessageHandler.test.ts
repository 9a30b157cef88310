import * as logger from 'firebase-functions/logger';

import { createEntriesAnswer, createHandlerRequest, TEXT_BY_CERTAINTY } from '../../../tests/functions/fixtures';
import { postJson, serveHandler } from '../../../tests/functions/loopbackServer';
import { createParseMessageHandler } from './parseMessageHandler';

jest.mock('firebase-functions/logger');

const OVER_QUOTA = async () => ({ isAllowed: false, retryAfterSeconds: 60 });

async function startHandler({
  consume = async () => ({ isAllowed: true }),
  complete = async () => ({ status: 'ok', value: createEntriesAnswer({}) }),
} = {}) {
  const usageQuota = { consume: jest.fn(consume) };
  const modelClient = { complete: jest.fn(complete) };
  const url = await serveHandler(
    createParseMessageHandler({ verifyToken: async () => 'uid', modelClient, usageQuota })
  );
  return { url, usageQuota, modelClient, postText: (text) => postJson(url, createHandlerRequest(text)) };
}

describe('request validation', () => {
  it('returns status 405 for GET', async () => {
    const response = await fetch((await startHandler()).url);

    expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
  });

  it('returns status 401 when the Authorization header is missing', async () => {
    const response = await fetch((await startHandler()).url, { method: 'POST' });

    expect([response.status, (await response.json()).error.code]).toEqual([401, 'unauthenticated']);
  });

  it('returns status 400 for a body that is not application/json', async () => {
    const request = { method: 'POST', headers: { Authorization: 'Bearer token' }, body: 'coffee 4' };

    const response = await fetch((await startHandler()).url, request);

    expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_input']);
  });

  it.each([
    ['text', '   '],
    ['text', 20],
    ['tz', 'Mars/Olympus'],
    ['nowIso', 'yesterday'],
    ['currency', 'dollars'],
    ['memberNames', undefined],
  ])('returns status 400 that names %s for the value %j', async (field, value) => {
    const { url } = await startHandler();

    const { status, body } = await postJson(url, createHandlerRequest('coffee 4', { [field]: value }));

    expect(status).toBe(400);
    expect(body.error).toEqual({ code: 'invalid_input', message: expect.stringMatching(`^${field}: `) });
  });

  it.each([
    [200, 1000],
    [413, 1001],
    [413, 2_000_000],
  ])('returns status %d for text of %d characters', async (expectedStatus, length) => {
    const { postText } = await startHandler();

    expect((await postText('a'.repeat(length))).status).toBe(expectedStatus);
  });
});

describe('quota', () => {
  it('is not read when the rules are certain', async () => {
    const { postText, usageQuota } = await startHandler();

    expect((await postText(TEXT_BY_CERTAINTY.certain)).body.parser).toBe('rules');
    expect(usageQuota.consume).not.toHaveBeenCalled();
  });

  it("counts a model call for the token's user", async () => {
    const { postText, usageQuota } = await startHandler();

    await postText(TEXT_BY_CERTAINTY.uncertain);

    expect(usageQuota.consume.mock.calls).toEqual([['uid', 'chat']]);
  });

  it('returns unclear without a model call when exhausted', async () => {
    const { postText, modelClient } = await startHandler({ consume: OVER_QUOTA });

    expect((await postText(TEXT_BY_CERTAINTY.uncertain)).body).toMatchObject({ intent: 'unclear', parser: 'fallback' });
    expect(modelClient.complete).not.toHaveBeenCalled();
  });

  it.each([
    ['exhausted', OVER_QUOTA],
    ['unreadable', () => Promise.reject(new Error('Firestore is unavailable'))],
  ])('returns category other for an unknown item when %s', async (_description, consume) => {
    const { postText } = await startHandler({ consume });

    expect((await postText(TEXT_BY_CERTAINTY.categoryUnknown)).body).toMatchObject({ amount: 20, category: 'other' });
  });
});

describe('failures', () => {
  it('returns status 503 when the model is needed and unavailable', async () => {
    const { postText } = await startHandler({ complete: async () => ({ status: 'unavailable', reason: 'outage' }) });

    const { status, body } = await postText(TEXT_BY_CERTAINTY.uncertain);

    expect([status, body.error.code]).toEqual([503, 'model_unavailable']);
  });

  it('returns status 500 and logs no text when an unexpected error quotes the message', async () => {
    const { postText } = await startHandler({ complete: ({ input }) => Promise.reject(new RangeError(input.text)) });

    const { status, body } = await postText(TEXT_BY_CERTAINTY.uncertain);

    expect([status, body]).toEqual([500, { error: { code: 'internal', message: 'Internal error' } }]);
    expect(JSON.stringify(logger.error.mock.lastCall)).toContain('RangeError');
    expect(JSON.stringify(logger.error.mock.lastCall)).not.toContain(TEXT_BY_CERTAINTY.uncertain);
  });
});
