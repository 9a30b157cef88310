import { createUnclearResponse } from '../../domain/api/parseMessage';
import { createHandlerRequest } from '../../tests/functions/fixtures';
import {
  neverRespond,
  resetConnection,
  respondWithHtml,
  respondWithJson,
  stallInBody,
  startRecordingServer,
} from '../../tests/functions/loopbackServer';
import { AuthError } from '../ports/auth';
import { createFunctionsClient } from './functionsClient';

const REQUEST = createHandlerRequest('قهوة ٤');
const RESPONSE = createUnclearResponse('notUnderstood', 'rules');

const issueToken = async (uid, forceRefresh) => `${uid}-${forceRefresh ? 'refreshed' : 'cached'}`;

function respondWithError(status, headers = {}) {
  return respondWithJson(status, { error: { code: 'code', message: 'message' } }, headers);
}

function parseMessage(baseUrl, { getIdToken = issueToken, signal = new AbortController().signal } = {}) {
  return createFunctionsClient({ baseUrl, auth: { getIdToken } }).parseMessage(REQUEST, { uid: 'user', signal });
}

it("posts the request with the user's token and returns the response", async () => {
  const server = await startRecordingServer(respondWithJson(200, RESPONSE));

  const result = await parseMessage(server.url);

  expect(result).toEqual({ isOk: true, response: RESPONSE });
  expect(server.requests).toMatchObject([{ url: '/parseMessage', headers: { authorization: 'Bearer user-cached' } }]);
  expect(JSON.parse(server.requests[0].body.toString())).toEqual(REQUEST);
});

it('posts audio to transcribe under a base URL that ends with a slash', async () => {
  const server = await startRecordingServer(respondWithJson(200, { text: 'coffee 4' }));
  const client = createFunctionsClient({ baseUrl: `${server.url}/`, auth: { getIdToken: issueToken } });

  const options = { uid: 'user', signal: new AbortController().signal };
  const result = await client.transcribe({ audio: 'AAAA', voiceLang: 'en' }, options);

  expect(result).toEqual({ isOk: true, response: { text: 'coffee 4' } });
  expect(server.requests[0].url).toBe('/transcribe');
});

it.each([
  ['status 400', 'invalidInput', respondWithError(400)],
  ['status 413', 'tooLarge', respondWithError(413)],
  ['status 429 with HTML', 'rateLimited', respondWithHtml(429)],
  ['status 500', 'serverError', respondWithError(500)],
  ['status 503', 'modelUnavailable', respondWithError(503)],
  ['status 503 with HTML', 'serverError', respondWithHtml(503)],
  ['status 400 with HTML', 'serverError', respondWithHtml(400)],
  ['status 200 with HTML', 'serverError', respondWithHtml(200)],
  ['JSON that violates the schema', 'invalidResponse', respondWithJson(200, { intent: 'expense', amount: -5 })],
  ['a reset connection', 'unreachable', resetConnection],
])('classifies %s as %s', async (_description, failure, responder) => {
  const server = await startRecordingServer(responder);

  expect(await parseMessage(server.url)).toEqual({ isOk: false, failure });
});

it('returns the Retry-After of status 429', async () => {
  const server = await startRecordingServer(respondWithError(429, { 'Retry-After': '120' }));

  expect(await parseMessage(server.url)).toEqual({ isOk: false, failure: 'rateLimited', retryAfterSeconds: 120 });
});

describe('tokens', () => {
  it('repeats the request with a refreshed token after status 401', async () => {
    const server = await startRecordingServer(respondWithError(401), respondWithJson(200, RESPONSE));

    expect(await parseMessage(server.url)).toEqual({ isOk: true, response: RESPONSE });
    expect(server.requests[1].headers.authorization).toBe('Bearer user-refreshed');
  });

  it('returns unauthenticated after the second status 401', async () => {
    const server = await startRecordingServer(respondWithError(401));

    expect(await parseMessage(server.url)).toEqual({ isOk: false, failure: 'unauthenticated' });
    expect(server.requests).toHaveLength(2);
  });

  it.each([
    ['signedOut', 'unauthenticated'],
    ['noNetwork', 'unreachable'],
  ])('classifies a token error with code %s as %s and sends nothing', async (code, failure) => {
    const server = await startRecordingServer(respondWithJson(200, RESPONSE));

    const result = await parseMessage(server.url, { getIdToken: () => Promise.reject(new AuthError(code)) });

    expect(result).toEqual({ isOk: false, failure });
    expect(server.requests).toEqual([]);
  });
});

describe('cancellation', () => {
  it('returns aborted when the signal aborts during the request', async () => {
    const controller = new AbortController();
    const server = await startRecordingServer(() => controller.abort());

    expect(await parseMessage(server.url, { signal: controller.signal })).toEqual({ isOk: false, failure: 'aborted' });
  });

  it('requests no token when the signal is already aborted', async () => {
    const server = await startRecordingServer(neverRespond);
    const getIdToken = jest.fn(issueToken);

    const result = await parseMessage(server.url, { getIdToken, signal: AbortSignal.abort() });

    expect(result).toEqual({ isOk: false, failure: 'aborted' });
    expect(getIdToken).not.toHaveBeenCalled();
  });
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['never responds', neverRespond],
    ['stalls in the body', stallInBody],
  ])('returns timeout after 15 s when the server %s', async (_description, responder) => {
    const server = await startRecordingServer((response) => {
      responder(response);
      jest.advanceTimersByTime(15_000);
    });

    expect(await parseMessage(server.url)).toEqual({ isOk: false, failure: 'timeout' });
  });

  it('returns the response that arrives after 14.999 s', async () => {
    const server = await startRecordingServer((response) => {
      jest.advanceTimersByTime(14_999);
      respondWithJson(200, RESPONSE)(response);
    });

    expect(await parseMessage(server.url)).toEqual({ isOk: true, response: RESPONSE });
  });

  it('counts the wait for the ID token', async () => {
    const server = await startRecordingServer(neverRespond);

    const result = parseMessage(server.url, { getIdToken: () => new Promise(() => {}) });
    jest.advanceTimersByTime(15_000);

    expect(await result).toEqual({ isOk: false, failure: 'timeout' });
  });
});
