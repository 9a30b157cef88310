import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ParseRequest } from '../../domain/api/parseMessage';
import { createParseRequest } from '../support/parseText';

export function readAudioFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/audio', fileName));
}

export function createTranscribeRequest(fileName: string, voiceLang = 'en') {
  return { audio: readAudioFixture(fileName).toString('base64'), voiceLang };
}

/** One message for each certainty of the rule parser. resolveMessage.test.ts asserts that they keep it. */
export const TEXT_BY_CERTAINTY = {
  certain: 'spent 20 on groceries',
  categoryUnknown: 'spent 20 on a zorbulator',
  uncertain: 'zorbulator 20 35 blorp 7',
};

/** The request is sent on Thursday 2027-04-15 at 14:30 in Riyadh. */
export function createHandlerRequest(text: string, overrides: Partial<ParseRequest> = {}): ParseRequest {
  return createParseRequest(text, { nowIso: '2027-04-15T11:30:00Z', ...overrides });
}

/** Returns a model answer with one entry for each argument, which overrides fields of an expense of 20. */
export function createEntriesAnswer(...entryOverrides: object[]) {
  const entries = entryOverrides.map((overrides) => ({
    intent: 'expense',
    amount: 20,
    category: 'shopping',
    date: null,
    time: null,
    note: 'gadget',
    payer: null,
    sharedBy: [],
    excludeNames: [],
    excluded: false,
    groupName: null,
    ...overrides,
  }));
  return { entries, action: null, unclearReason: null };
}
