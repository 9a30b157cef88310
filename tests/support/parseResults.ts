import { createChatResponse, createEntriesResponse, createUnclearResponse } from '../../domain/api/parseMessage';
import { formatZonedInstant, getLocalNow } from '../../functions/src/parser/timeZone';

// Each builder returns an implementation of `FunctionsClient.parseMessage`.

/** Each entry overrides the fields of an expense of 10 that is dated by the request. */
export function respondWithEntries(...entries) {
  return async (request) => {
    const defaults = {
      intent: 'expense',
      amount: 10,
      category: 'dining',
      occurredAt: formatZonedInstant(getLocalNow(request).date, null, request),
      note: request.text,
      payer: null,
      sharedBy: [],
      excludeNames: [],
      excluded: false,
      groupName: null,
    };
    const parsedEntries = entries.map((entry) => ({ ...defaults, ...entry }));
    return { isOk: true, response: createEntriesResponse(parsedEntries, 'rules') };
  };
}

export function respondWithAction(action) {
  return async () => ({ isOk: true, response: createChatResponse(action, 'rules') });
}

export function respondWithCorrection(fields) {
  const unchangedFields = { note: null, amount: null, date: null, time: null, category: null, excluded: null };
  return respondWithAction({ kind: 'correction', ...unchangedFields, ...fields });
}

export function respondUnclear(reason, note = '') {
  return async () => ({ isOk: true, response: createUnclearResponse(reason, 'rules', note) });
}

export function respondWithFailure(failure, retryAfterSeconds?) {
  return async () => ({ isOk: false, failure, retryAfterSeconds });
}

/** Holds the response until `release` is called. */
export function createDelayedResponse(respond) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  async function respondAfterRelease(request) {
    await released;
    return respond(request);
  }
  return { respond: respondAfterRelease, release };
}
