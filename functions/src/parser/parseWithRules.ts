import {
  createChatResponse,
  createEntriesResponse,
  createUnclearResponse,
  type ChatAction,
  type ParseRequest,
} from '../../../domain/api/parseMessage';
import { analyzeText } from './analyzeText';
import { classifyChatAction } from './conversation/classifyChatAction';
import { completeMessage } from './conversation/completeMessage';
import { resemblesCorrection } from './conversation/readEntryChange';
import { buildEntries, type EntryDraft } from './entries/buildEntries';
import { extractNote } from './entries/extractNote';
import { createRejection, rejectWithoutAmount, type Rejection } from './entries/rejection';
import type { RuleResult } from './ruleResult';
import { getLocalNow } from './timeZone';
import { containsAmount, type Tokens } from './token';
import { buildContextLexicon, type Lexicon } from './words/lexicon';

interface Interpretation {
  text: string;
  tokens: Tokens;
  outcome: EntryDraft[] | ChatAction | Rejection;
}

function interpretMessage(request: ParseRequest, names: Lexicon): Interpretation {
  const { text, currency } = request;
  const now = getLocalNow(request);
  const tokens = analyzeText(text, { names, currency, now });
  const action = classifyChatAction(tokens, now);
  if (action) return { text, tokens, outcome: action };
  if (resemblesCorrection(tokens)) return { text, tokens, outcome: createRejection('notUnderstood', []) };
  const hasAmount = containsAmount(tokens);
  return { text, tokens, outcome: hasAmount ? buildEntries(tokens, request, now) : rejectWithoutAmount(tokens) };
}

/** Returns what the reply to the message asked for, or null when it asked for nothing. */
function findOpenQuestion({ tokens, outcome }: Interpretation): Rejection | null {
  if ('reason' in outcome) return outcome;
  const lacksAmount = 'kind' in outcome && outcome.kind === 'repayment' && outcome.amount === null;
  return lacksAmount ? createRejection('missingAmount', tokens) : null;
}

/** Returns the previous message as completed by the current one, or null when the current one stands alone. */
function interpretAnswer(request: ParseRequest, answer: Interpretation, names: Lexicon): Interpretation | null {
  if (!request.previousMessage) return null;
  const previousRequest = { ...request, ...request.previousMessage };
  const previous = interpretMessage(previousRequest, names);
  const openQuestion = findOpenQuestion(previous);
  const completedText = openQuestion && completeMessage(previous.text, openQuestion, answer);
  if (completedText === null) return null;

  const completed = interpretMessage({ ...previousRequest, text: completedText }, names);
  const isAmountAnswer = containsAmount(answer.tokens);
  return Array.isArray(completed.outcome) || isAmountAnswer ? completed : null;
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
