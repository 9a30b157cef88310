import type { UnclearReason } from '../../../../domain/api/parseMessage';
import { containsRole, hasCategory, hasRole, isMoneyVerb, isUnknownWord, type Token, type Tokens } from '../token';
import { correctCategoryTypos } from '../words/correctTypos';
import { isNegation } from './findRestraint';

/** Why a message logs nothing. */
export interface Rejection {
  reason: UnclearReason;
  /** False when a model might still find entries. */
  isCertain: boolean;
  /** The tokens of the entry at fault. */
  tokens: Tokens;
}

/** A model can resolve these from context that the rules do not read. */
const MODEL_REASONS: readonly UnclearReason[] = [
  'multipleAmounts',
  'unclearDate',
  'unclearDirection',
  'unclearParticipants',
  'notUnderstood',
];

export function createRejection(reason: UnclearReason, tokens: Tokens): Rejection {
  return { reason, isCertain: !MODEL_REASONS.includes(reason), tokens };
}

/** Explains a message that holds no amount. */
export function rejectWithoutAmount(rawTokens: Tokens): Rejection {
  const tokens = correctCategoryTypos(rawTokens);
  if (containsRole(tokens, 'ranking')) return { reason: 'notUnderstood', isCertain: true, tokens: [] };
  const isOtherRequest = containsRole(
    tokens,
    'question',
    'questionMark',
    'edit',
    'undo',
    'statement',
    'instruction',
    'habit'
  );
  if (isOtherRequest || hasRole(tokens[0], 'hesitation', 'correction')) return createRejection('notUnderstood', []);
  const isSplitRequest = containsRole(tokens, 'split');
  if (isSplitRequest && tokens.length === 1) return { reason: 'unclearParticipants', isCertain: true, tokens: [] };
  const hasUnknownWord = tokens.some(isUnknownWord);
  const namesPurchase = (token: Token): boolean =>
    hasCategory(token) && (token.term?.evidence !== 'hint' || !hasUnknownWord);
  const reportsEntry = tokens.some(
    (token) => namesPurchase(token) || isMoneyVerb(token) || hasRole(token, 'incomeNoun')
  );
  if (!reportsEntry && !isSplitRequest) return createRejection('notUnderstood', []);
  if (tokens.some((_, index) => isNegation(tokens, index))) return createRejection('negation', tokens);
  if (containsRole(tokens, 'plan', 'future')) return createRejection('plan', tokens);
  // A number that was read as a count or a time may have been the amount.
  const hasNumber = tokens.some((token) => token.number !== undefined || token.dateTime?.minuteOfDay !== undefined);
  return { reason: 'missingAmount', isCertain: !hasNumber, tokens };
}
