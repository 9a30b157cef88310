import { createStubModelClient } from '../../dev/functions/stubModelClient';
import { resolveMessage } from '../../functions/src/resolveMessage';

/** Implements `FunctionsClient.parseMessage` as the dev server does: with the real rule parser and the stub model. */
export async function respondWithRules(request) {
  return { isOk: true, response: await resolveMessage(request, { modelClient: createStubModelClient() }) };
}
