import { SELF_NAME, type ParseRequest } from '../../../domain/api/parseMessage';
import type { LocalDate } from '../../../domain/calendar';
import { SEEDED_CATEGORY_IDS } from '../../../domain/category';
import { createAmount, roundAmount } from '../../../domain/money';
import { isSameName } from '../../../domain/groupNames';
import { normalizeText } from '../../../domain/text';
import { listCandidateAmounts } from '../parser/candidateAmounts';
import { getLocalNow } from '../parser/timeZone';

function listMessageTexts({ text, previousMessage }: ParseRequest): string[] {
  return previousMessage ? [text, previousMessage.text] : [text];
}

/** Returns the element of `names` that equals `name`, ignoring case and spelling variants. */
export function findName(names: readonly string[], name: string): string | undefined {
  return names.find((candidate) => isSameName(candidate, name));
}

export function findCategory(category: string, request: ParseRequest): string | undefined {
  return findName([...SEEDED_CATEGORY_IDS, ...(request.categoryNames ?? [])], category);
}

export function findMemberName(name: string, request: ParseRequest): string | undefined {
  return findName([SELF_NAME, ...request.memberNames], name);
}

/** Returns whether `name` is a member's, or occurs in the user's text. */
export function isNameGrounded(name: string, request: ParseRequest): boolean {
  if (findMemberName(name, request) !== undefined) return true;
  const nameKey = normalizeText(name);
  return nameKey !== '' && listMessageTexts(request).some((text) => normalizeText(text).includes(nameKey));
}

/** Returns whether the amount can be derived from the user's text and is not 0 in the request's currency. */
export function isAmountGrounded(majorUnits: number, request: ParseRequest): boolean {
  const amount = createAmount(majorUnits);
  if (roundAmount(amount, request.currency) === 0) return false;
  return listMessageTexts(request).some((text) => listCandidateAmounts(text, request.currency).includes(amount));
}

/** Returns whether the date is not after the day of the request, and not before the Unix epoch. */
export function isDatePlausible(date: LocalDate, request: ParseRequest): boolean {
  return date >= '1970-01-01' && date <= getLocalNow(request).date;
}
