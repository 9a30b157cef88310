import {
  createChatResponse,
  createEntriesResponse,
  createUnclearResponse,
  type ChatAction,
  type ParseRequest,
} from '../../../domain/api/parseMessage';
import { analyzeText } from './analyzeText';
import { buildEntries, createRejection, type EntryDraft, type Rejection } from './buildEntries';
import { classifyChatAction } from './classifyChatAction';
import { completeMessage } from './completeMessage';
import { correctTypos } from './correctTypos';
import { extractNote } from './extractNote';
import { buildContextLexicon, type Lexicon } from './lexicon';
import type { RuleResult } from './ruleResult';
import { getLocalNow } from './timeZone';
import { containsRole, hasCategory, hasRole, isMoneyVerb, isNoun, type Tokens } from './token';

interface Interpretation {
  text: string;
  tokens: Tokens;
  outcome: EntryDraft[] | ChatAction | Rejection;
}

function rejectWithoutAmount(rawTokens: Tokens): Rejection {
  const tokens = correctTypos(rawTokens);
  if (containsRole(tokens, 'question', 'questionMark', 'edit', 'undo')) return createRejection('notUnderstood', []);
  if (containsRole(tokens, 'split') && !tokens.some(hasCategory)) {
    const namesPeople = tokens.some((token) => token.term?.memberName !== undefined || hasRole(token, 'everyone'));
    if (!namesPeople || !tokens.some(isNoun)) return { reason: 'unclearParticipants', isCertain: true, tokens: [] };
  }
  if (!tokens.some((token) => hasCategory(token) || isMoneyVerb(token) || hasRole(token, 'incomeNoun'))) {
    return createRejection('notUnderstood', []);
  }
  if (containsRole(tokens, 'negator', 'cancellation')) return createRejection('negation', tokens);
  if (containsRole(tokens, 'plan', 'future')) return createRejection('plan', tokens);
  // A number that was read as a count or a time may have been the amount.
  const hasNumber = tokens.some((token) => token.number !== undefined || token.when?.minuteOfDay !== undefined);
  return { reason: 'missingAmount', isCertain: !hasNumber, tokens };
}

function interpretMessage(request: ParseRequest, names: Lexicon): Interpretation {
  const { text, currency } = request;
  const now = getLocalNow(request);
  const tokens = analyzeText(text, { names, currency, now });
  const action = classifyChatAction(tokens, now);
  if (action) return { text, tokens, outcome: action };
  const hasAmount = tokens.some((token) => token.money);
  return { text, tokens, outcome: hasAmount ? buildEntries(tokens, request, now) : rejectWithoutAmount(tokens) };
}

/** Returns the previous message as completed by the current one, or null when the current one stands alone. */
function interpretAnswer(request: ParseRequest, answer: Interpretation, names: Lexicon): Interpretation | null {
  if (!request.previousMessage) return null;
  const previousRequest = { ...request, ...request.previousMessage };
  const { text, outcome } = interpretMessage(previousRequest, names);
  const completedText = 'reason' in outcome ? completeMessage({ text, rejection: outcome }, answer) : null;
  if (completedText === null) return null;

  const completed = interpretMessage({ ...previousRequest, text: completedText }, names);
  const isAmountAnswer = answer.tokens.some((token) => token.money);
  return Array.isArray(completed.outcome) || (isAmountAnswer && 'reason' in completed.outcome) ? completed : null;
}

function createRuleResult({ text, outcome }: Interpretation): RuleResult {
  if (Array.isArray(outcome)) {
    const entries = outcome.map(({ entry }) => entry);
    return outcome.every(({ isCategoryCertain }) => isCategoryCertain)
      ? { certainty: 'certain', response: createEntriesResponse(entries, 'rules') }
      : { certainty: 'categoryUnknown', response: createEntriesResponse(entries, 'fallback') };
  }
  if ('kind' in outcome) return { certainty: 'certain', response: createChatResponse(outcome, 'rules') };

  const note = extractNote(outcome.tokens, text);
  return outcome.isCertain
    ? { certainty: 'certain', response: createUnclearResponse(outcome.reason, 'rules', note) }
    : { certainty: 'uncertain', response: createUnclearResponse(outcome.reason, 'fallback', note) };
}

/** Parses a message without a model. It assumes that `request` is valid and that `request.tz` exists. */
export function parseWithRules(request: ParseRequest): RuleResult {
  const names = buildContextLexicon(request);
  const interpretation = interpretMessage(request, names);
  return createRuleResult(interpretAnswer(request, interpretation, names) ?? interpretation);
}
