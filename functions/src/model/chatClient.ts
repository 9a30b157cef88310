import { z } from 'zod';

import { ENDPOINT_TIMEOUT_MS, postToEndpoint, type Endpoint, type EndpointResult } from '../endpoint/postToEndpoint';

export interface Prompt {
  instructions: string;
  /** Sent as JSON in a message of its own, so that it never becomes part of the instructions. */
  input: object;
  answerJsonSchema: object;
}

export interface ModelClient {
  /** An `ok` result holds the model's parsed JSON answer, which the caller must validate. */
  complete(prompt: Prompt): Promise<EndpointResult<unknown>>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const responseSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function readAnswer({ finish_reason: finishReason, message }: z.infer<typeof choiceSchema>): EndpointResult<unknown> {
  if (message.refusal) return { status: 'declined', reason: 'The model refused' };
  if (finishReason !== 'stop') return { status: 'declined', reason: `finish_reason=${finishReason} is not stop` };
  try {
    return { status: 'ok', value: JSON.parse(message.content ?? '') };
  } catch {
    return { status: 'declined', reason: 'The answer is not valid JSON' };
  }
}

export function createChatClient(endpoint: Endpoint, timeoutMs = ENDPOINT_TIMEOUT_MS): ModelClient {
  return {
    async complete({ instructions, input, answerJsonSchema }) {
      // There are no sampling or length parameters, because endpoints disagree on their names and reject unknown ones.
      const completionRequest = {
        model: endpoint.model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: answerJsonSchema },
        },
      };
      const body = new Blob([JSON.stringify(completionRequest)], { type: 'application/json' });
      const result = await postToEndpoint(endpoint, { path: 'chat/completions', body, responseSchema, timeoutMs });
      return result.status === 'ok' ? readAnswer(result.value.choices[0]) : result;
    },
  };
}
