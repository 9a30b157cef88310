import type { ModelClient } from '../../functions/src/model/chatClient';

/** Declines every message, so that development exercises the rule parser and its fallback. */
export function createStubModelClient(): ModelClient {
  return {
    complete: async () => ({ status: 'declined', reason: 'The stub model declines every message' }),
  };
}
