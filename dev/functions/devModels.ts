import { createChatClient, type ModelClient } from '../../functions/src/model/chatClient';
import { readChatEndpoint, readTranscriptionEndpoint, type Environment } from '../../functions/src/settings';
import { createTranscriptionClient, type Transcriber } from '../../functions/src/transcription/transcriptionClient';
import { createFakeTranscriber } from './fakeTranscriber';
import { createStubModelClient } from './stubModelClient';

export interface DevModels {
  modelClient: ModelClient;
  transcriber: Transcriber;
  hasChatEndpoint: boolean;
  hasTranscriptionEndpoint: boolean;
}

/** Returns the real client for each endpoint whose base URL is set. Throws when its other variables are missing. */
export function createDevModels(environment: Environment): DevModels {
  const hasChatEndpoint = Boolean(environment.CHAT_BASE_URL);
  const hasTranscriptionEndpoint = Boolean(environment.TRANSCRIPTION_BASE_URL);
  return {
    modelClient: hasChatEndpoint ? createChatClient(readChatEndpoint(environment)) : createStubModelClient(),
    transcriber: hasTranscriptionEndpoint
      ? createTranscriptionClient(readTranscriptionEndpoint(environment))
      : createFakeTranscriber(),
    hasChatEndpoint,
    hasTranscriptionEndpoint,
  };
}
