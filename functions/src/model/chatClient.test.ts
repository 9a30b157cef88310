import {
  neverRespond,
  respondWithCompletion,
  respondWithJson,
  startRecordingServer,
} from '../../../tests/functions/loopbackServer';
import { createChatClient } from './chatClient';

const PROMPT = { instructions: 'Read.', input: { text: 'قهوة "4"' }, answerJsonSchema: { type: 'object' } };

async function completePrompt(responder, timeoutMs = 60_000) {
  const server = await startRecordingServer(responder);
  const endpoint = { baseUrl: `${server.url}/v1`, model: 'chat-model', apiKey: 'chat-key' };
  return { result: await createChatClient(endpoint, timeoutMs).complete(PROMPT), request: server.requests[0] };
}

it('returns the parsed answer', async () => {
  const { result } = await completePrompt(respondWithCompletion('{"entries":[]}'));

  expect(result).toEqual({ status: 'ok', value: { entries: [] } });
});

it('posts the key, a strict schema, and the input as a JSON message', async () => {
  const { request } = await completePrompt(respondWithCompletion('{}'));

  expect(request).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer chat-key', 'content-type': 'application/json' },
  });
  expect(JSON.parse(request.body.toString())).toEqual({
    model: 'chat-model',
    messages: [
      { role: 'system', content: 'Read.' },
      { role: 'user', content: '{"text":"قهوة \\"4\\""}' },
    ],
    response_format: { type: 'json_schema', json_schema: { name: 'answer', strict: true, schema: { type: 'object' } } },
  });
});

const REFUSAL = { choices: [{ finish_reason: 'stop', message: { content: '{}', refusal: 'I cannot help.' } }] };

it.each([
  ['a refusal', 'declined', respondWithJson(200, REFUSAL)],
  ['a truncated answer', 'declined', respondWithCompletion('{}', 'length')],
  ['a filtered answer', 'declined', respondWithCompletion('{}', 'content_filter')],
  ['an answer that is not JSON', 'declined', respondWithCompletion('Sure! {"entries"')],
  ['status 400', 'declined', respondWithJson(400, {})],
  ['status 401', 'unavailable', respondWithJson(401, {})],
  ['status 429', 'unavailable', respondWithJson(429, {})],
  ['status 500', 'unavailable', respondWithJson(500, {})],
  ['a response without choices', 'unavailable', respondWithJson(200, { choices: [] })],
])('classifies %s as %s', async (_description, expectedStatus, responder) => {
  expect((await completePrompt(responder)).result.status).toBe(expectedStatus);
});

it('classifies a timeout as unavailable', async () => {
  expect((await completePrompt(neverRespond, 50)).result.status).toBe('unavailable');
});
