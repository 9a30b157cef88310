import { z } from 'zod';

import {
  neverRespond,
  resetConnection,
  respondWithHtml,
  respondWithJson,
  stallInBody,
  startRecordingServer,
} from '../../../tests/functions/loopbackServer';
import { postToEndpoint } from './postToEndpoint';

function postToServer(baseUrl, timeoutMs = 60_000) {
  const request = { path: 'task', body: new Blob(['{}']), responseSchema: z.object({ text: z.string() }), timeoutMs };
  return postToEndpoint({ baseUrl, model: 'model', apiKey: 'key' }, request);
}

it('joins the path to a base URL that ends with a slash', async () => {
  const server = await startRecordingServer(respondWithJson(200, { text: 'answer' }));

  await postToServer(`${server.url}/v1/`);

  expect(server.requests[0].url).toBe('/v1/task');
});

it('does not follow a redirect', async () => {
  const server = await startRecordingServer(respondWithJson(307, {}, { Location: '/other' }));

  expect(await postToServer(server.url)).toEqual({ status: 'unavailable', reason: 'task returned status=307' });
  expect(server.requests).toHaveLength(1);
});

it.each([
  ['task returned status=500', respondWithJson(500, { error: { message: 'quotes the user' } })],
  ['task returned an unexpected body', respondWithHtml(200)],
  ['task is unreachable', resetConnection],
])('reports "%s" without quoting the response', async (reason, responder) => {
  const server = await startRecordingServer(responder);

  expect(await postToServer(server.url)).toEqual({ status: 'unavailable', reason });
});

it.each([
  ['never responds', neverRespond],
  ['stalls in the body', stallInBody],
])('reports the timeout when the server %s', async (_description, responder) => {
  const server = await startRecordingServer(responder);

  expect(await postToServer(server.url, 100)).toEqual({ status: 'unavailable', reason: 'task exceeded timeoutMs=100' });
});
