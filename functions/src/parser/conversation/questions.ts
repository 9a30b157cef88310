import { containsRole, hasRole, isUnknownWord, type Token, type Tokens } from '../token';
import type { Role } from '../vocabulary/role';
import type { Definition } from '../vocabulary/termTable';

/** Roles that narrow a question, or that make it a question about something other than a sum. */
const FILTER_ROLES: readonly Role[] = [
  'detailQuestion',
  'ranking',
  'remark',
  'bound',
  'exceptMarker',
  'person',
  'workCost',
  'workPurpose',
];

export function isAsked(tokens: Tokens): boolean {
  return containsRole(tokens, 'question', 'questionMark', 'report');
}

export function findPeriod(tokens: Tokens): Definition['period'] {
  return tokens.find((token) => token.term?.period)?.term?.period;
}

function isUnsupportedFilter(token: Token): boolean {
  if (token.term?.period !== undefined || token.term?.customCategory !== undefined) return false;
  const isPeriod = (token.dateTime ?? token.number ?? token.term?.month) !== undefined || hasRole(token, 'unit');
  const isName = (token.term?.groupName ?? token.term?.memberName) !== undefined;
  return isPeriod || isName || isUnknownWord(token) || hasRole(token, ...FILTER_ROLES);
}

/** True when a sum would ignore a word of the question: "in December", "on the Lisbon trip", "biggest". */
export function hasUnsupportedFilter(tokens: Tokens): boolean {
  return tokens.some(isUnsupportedFilter);
}
