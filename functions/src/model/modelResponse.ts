import {
  createChatResponse,
  createEntriesResponse,
  createUnclearResponse,
  SELF_NAME,
  type ChatAction,
  type ParsedEntry,
  type ParseRequest,
  type ParseResponse,
} from '../../../domain/api/parseMessage';
import { OTHER_CATEGORY_ID } from '../../../domain/category';
import { MAX_NOTE_LENGTH } from '../../../domain/transaction';
import { formatZonedInstant, getLocalNow } from '../parser/timeZone';
import { modelAnswerSchema, type ModelEntry } from './answerSchema';
import {
  findCategory,
  findMemberName,
  findName,
  isAmountGrounded,
  isDatePlausible,
  isNameGrounded,
} from './groundingChecks';

type Participants = Pick<ParsedEntry, 'payer' | 'sharedBy' | 'excludeNames' | 'groupName'>;

/** Returns null when a split names a person who is neither a member nor in the text. */
function convertParticipants(entry: ModelEntry, request: ParseRequest): Participants | null {
  if (entry.intent !== 'split') return { payer: null, sharedBy: [], excludeNames: [], groupName: null };

  const payer = entry.payer ?? SELF_NAME;
  if (![payer, ...entry.sharedBy, ...entry.excludeNames].every((name) => isNameGrounded(name, request))) return null;

  const respellName = (name: string): string => findMemberName(name, request) ?? name;
  return {
    payer: respellName(payer),
    sharedBy: [...new Set(entry.sharedBy.map(respellName))],
    excludeNames: [...new Set(entry.excludeNames.map(respellName))],
    groupName: findName(request.groupNames ?? [], entry.groupName ?? '') ?? null,
  };
}

function convertEntry(entry: ModelEntry, request: ParseRequest): ParsedEntry | null {
  const date = entry.date ?? getLocalNow(request).date;
  const participants = convertParticipants(entry, request);
  if (participants === null || !isAmountGrounded(entry.amount, request) || !isDatePlausible(date, request)) return null;

  return {
    intent: entry.intent,
    amount: entry.amount,
    category: findCategory(entry.category, request) ?? OTHER_CATEGORY_ID,
    occurredAt: formatZonedInstant(date, entry.time, request),
    note: entry.note.trim().slice(0, MAX_NOTE_LENGTH),
    excluded: entry.excluded,
    ...participants,
  };
}

function convertAction(action: ChatAction, request: ParseRequest): ChatAction | null {
  if ('amount' in action && action.amount !== null && !isAmountGrounded(action.amount, request)) return null;
  if ('date' in action && action.date !== null && !isDatePlausible(action.date, request)) return null;

  if (action.kind === 'repayment') {
    const fromName = findMemberName(action.fromName, request);
    const toName = findMemberName(action.toName, request);
    return fromName && toName && fromName !== toName ? { ...action, fromName, toName } : null;
  }
  if ('category' in action && action.category !== null) {
    const category = findCategory(action.category, request);
    return category ? { ...action, category } : null;
  }
  return action;
}

/** Returns null when the answer is malformed, or when any part of it is not supported by the request. */
export function createModelResponse(unvalidatedAnswer: unknown, request: ParseRequest): ParseResponse | null {
  const { data: answer } = modelAnswerSchema.safeParse(unvalidatedAnswer);
  if (answer === undefined) return null;
  if (answer.unclearReason !== null) return createUnclearResponse(answer.unclearReason, 'model');

  if (answer.entries.length > 0) {
    const entries = answer.entries.map((entry) => convertEntry(entry, request));
    return entries.every((entry) => entry !== null) ? createEntriesResponse(entries, 'model') : null;
  }

  const action = answer.action && convertAction(answer.action, request);
  return action && createChatResponse(action, 'model');
}
