import { listEntries, type ParsedEntry, type ParseRequest, type ParseResponse } from '../../domain/api/parseMessage';
import { parseWithRules } from '../../functions/src/parser/parseWithRules';

type RequestOverrides = Partial<ParseRequest>;

/** A Wednesday afternoon. */
export const PARSE_NOW_ISO = '2027-01-13T14:30:00+03:00';

export function createParseRequest(text: string, overrides: RequestOverrides = {}): ParseRequest {
  return { text, nowIso: PARSE_NOW_ISO, tz: 'Asia/Riyadh', currency: 'USD', memberNames: [], ...overrides };
}

/** Returns the rule parser's response. */
export function parseText(text: string, overrides?: RequestOverrides): ParseResponse {
  return parseWithRules(createParseRequest(text, overrides)).response;
}

export function parseEntries(text: string, overrides?: RequestOverrides): ParsedEntry[] {
  return listEntries(parseText(text, overrides));
}

/** Returns the amount of each entry, in major units. */
export function parseEntryAmounts(text: string, currency = 'USD'): number[] {
  return parseEntries(text, { currency }).map(({ amount }) => amount);
}
