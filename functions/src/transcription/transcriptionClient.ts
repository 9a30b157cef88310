import { z } from 'zod';

import type { VoiceLanguage } from '../../../domain/api/transcribe';
import { ENDPOINT_TIMEOUT_MS, postToEndpoint, type Endpoint, type EndpointResult } from '../endpoint/postToEndpoint';

export interface Transcriber {
  transcribe(clip: File, language: VoiceLanguage): Promise<EndpointResult<string>>;
}

export interface TranscriptionEndpoint extends Endpoint {
  /** The name of the form field that carries the language, which differs between models. */
  languageField: string;
}

const responseSchema = z.object({ text: z.string() }).transform(({ text }) => text);

export function createTranscriptionClient(
  endpoint: TranscriptionEndpoint,
  timeoutMs = ENDPOINT_TIMEOUT_MS
): Transcriber {
  return {
    transcribe(clip, language) {
      // There is no prompt field, because a model can return its prompt as the transcript of silence.
      const body = new FormData();
      body.append('file', clip);
      body.append('model', endpoint.model);
      body.append('response_format', 'json');
      if (language !== 'auto') body.append(endpoint.languageField, language);
      return postToEndpoint(endpoint, { path: 'audio/transcriptions', body, responseSchema, timeoutMs });
    },
  };
}
