import { z } from 'zod';

import type { LocalDate } from '../calendar';
import { currencyCodeSchema } from '../currency';
import { MAX_MAJOR_UNITS } from '../money';
import { MAX_NOTE_LENGTH, TRANSACTION_TYPES } from '../transaction';

export const MAX_MESSAGE_LENGTH = 1000;
const MAX_CONTEXT_NAME_LENGTH = 60;
export const MAX_CONTEXT_NAME_COUNT = 500;

/** The name of the signed-in user in `memberNames`, `payer`, `sharedBy` and `excludeNames`. */
export const SELF_NAME = 'Me';

const instantSchema = z.iso.datetime({ offset: true });
const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);
const contextNamesSchema = z.array(z.string().min(1).max(MAX_CONTEXT_NAME_LENGTH)).max(MAX_CONTEXT_NAME_COUNT);
const majorUnitsSchema = z.number().positive().max(MAX_MAJOR_UNITS);

export const parseRequestSchema = z.object({
  text: messageTextSchema,
  nowIso: instantSchema,
  /** An IANA time zone. The server verifies it, because Hermes cannot. */
  tz: z.string().min(1).max(64),
  currency: currencyCodeSchema,
  memberNames: contextNamesSchema,
  /** Names of custom and renamed categories. */
  categoryNames: contextNamesSchema.optional(),
  groupNames: contextNamesSchema.optional(),
  /** The preceding message, when it was unclear; `text` may be a short answer that completes it. */
  previousMessage: z.object({ text: messageTextSchema, nowIso: instantSchema }).optional(),
});
export type ParseRequest = z.infer<typeof parseRequestSchema>;

export const parsedEntrySchema = z.object({
  intent: z.enum([...TRANSACTION_TYPES, 'split']),
  /** In major units. */
  amount: majorUnitsSchema,
  /** A seeded category id, or one of the request's `categoryNames`. */
  category: z.string().min(1),
  /** Carries the UTC offset of the request's `tz`, so its first 10 characters are the entry's local date. */
  occurredAt: instantSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  /** Known names are spelled as in `memberNames`, unknown names as in the text. Null unless `intent` is split. */
  payer: z.string().nullable(),
  /** Empty means everyone. */
  sharedBy: z.array(z.string()),
  excludeNames: z.array(z.string()),
  /** A work cost, or its reimbursement. */
  excluded: z.boolean(),
  /** The one of the request's `groupNames` that a split names. */
  groupName: z.string().nullable(),
});
export type ParsedEntry = z.infer<typeof parsedEntrySchema>;

export const UNCLEAR_REASONS = [
  'missingAmount',
  'multipleAmounts',
  'ambiguousSeparator',
  'amountNotPositive',
  'amountTooLarge',
  'foreignCurrency',
  'unclearDate',
  'unclearDirection',
  'unclearParticipants',
  'unequalSplit',
  'plan',
  'negation',
  'notUnderstood',
] as const;
export type UnclearReason = (typeof UNCLEAR_REASONS)[number];

/** The words that name the entry to change: "coffee" in "undo the coffee". Null means the last entry. */
const targetNoteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();

export const TOTAL_PERIODS = ['today', 'yesterday', 'week', 'lastWeek', 'month', 'lastMonth'] as const;
const totalPeriodSchema = z.enum(TOTAL_PERIODS);

/** What a message with the `chat` intent asks the app to do. The app answers from on-device data. */
export const chatActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('undo'), note: targetNoteSchema }),
  /** A null field other than `note` stays unchanged. */
  z.object({
    kind: z.literal('correction'),
    note: targetNoteSchema,
    amount: majorUnitsSchema.nullable(),
    date: z.iso.date().nullable(),
    time: z.iso.time({ precision: -1 }).nullable(),
    category: z.string().nullable(),
    excluded: z.boolean().nullable(),
  }),
  z.object({ kind: z.literal('remainingQuery'), period: z.enum(['today', 'tomorrow', 'month']) }),
  z.object({
    kind: z.literal('totalQuery'),
    type: z.enum(TRANSACTION_TYPES),
    category: z.string().nullable(),
    /** An item or merchant to find in the entries' notes. It replaces `category` as the filter. */
    note: z.string().max(MAX_NOTE_LENGTH).nullish(),
    period: totalPeriodSchema,
  }),
  z.object({ kind: z.literal('savingsQuery'), period: totalPeriodSchema }),
  z.object({ kind: z.literal('affordabilityQuery'), amount: majorUnitsSchema }),
  z.object({ kind: z.literal('debtQuery') }),
  /** A request to set the budget. Chat changes no setting, so the app says where to do it. */
  z.object({ kind: z.literal('budgetChange') }),
  /** Money returned between two of the request's `memberNames`. */
  z.object({
    kind: z.literal('repayment'),
    fromName: z.string(),
    toName: z.string(),
    amount: majorUnitsSchema.nullable(),
    /** Dates the entry that is logged when no transfer is open. Defaults to the day of the message. */
    date: z.iso.date().nullable(),
  }),
  z.object({ kind: z.literal('smallTalk'), topic: z.enum(['greeting', 'thanks', 'help']) }),
]);
export type ChatAction = z.infer<typeof chatActionSchema>;

/** `fallback` means that the model was needed and gave no usable answer. */
const parserSchema = z.enum(['rules', 'model', 'fallback']);

const noEntryResponseSchema = z.object({
  amount: z.null(),
  category: z.null(),
  occurredAt: z.null(),
  /** The item that the message names, if any, for use in the reply. */
  note: z.string().max(MAX_NOTE_LENGTH),
  payer: z.null(),
  sharedBy: z.tuple([]),
  excludeNames: z.tuple([]),
  excluded: z.literal(false),
  additionalEntries: z.tuple([]),
  parser: parserSchema,
});

export const parseResponseSchema = z.discriminatedUnion('intent', [
  parsedEntrySchema.extend({ additionalEntries: z.array(parsedEntrySchema), parser: parserSchema }),
  noEntryResponseSchema.extend({ intent: z.literal('chat'), action: chatActionSchema }),
  noEntryResponseSchema.extend({ intent: z.literal('unclear'), unclearReason: z.enum(UNCLEAR_REASONS) }),
]);
export type ParseResponse = z.infer<typeof parseResponseSchema>;
export type ParserName = ParseResponse['parser'];

function createNoEntryFields(parser: ParserName, note: string): z.infer<typeof noEntryResponseSchema> {
  return {
    amount: null,
    category: null,
    occurredAt: null,
    note,
    payer: null,
    sharedBy: [],
    excludeNames: [],
    excluded: false,
    additionalEntries: [],
    parser,
  };
}

export function createEntriesResponse(entries: readonly ParsedEntry[], parser: ParserName): ParseResponse {
  const [firstEntry, ...additionalEntries] = entries;
  if (firstEntry === undefined) throw new RangeError('entries must hold at least 1 entry');
  return { ...firstEntry, additionalEntries, parser };
}

export function createChatResponse(action: ChatAction, parser: ParserName): ParseResponse {
  return { intent: 'chat', ...createNoEntryFields(parser, ''), action };
}

export function createUnclearResponse(unclearReason: UnclearReason, parser: ParserName, note = ''): ParseResponse {
  return { intent: 'unclear', ...createNoEntryFields(parser, note), unclearReason };
}

/** Returns every entry of the response, in text order. */
export function listEntries(response: ParseResponse): ParsedEntry[] {
  if (response.intent === 'chat' || response.intent === 'unclear') return [];
  const { additionalEntries, parser: _parser, ...firstEntry } = response;
  return [firstEntry, ...additionalEntries];
}

/** Returns the entry's day in the time zone in which its message was typed. */
export function getEntryDate({ occurredAt }: Pick<ParsedEntry, 'occurredAt'>): LocalDate {
  return occurredAt.slice(0, 'YYYY-MM-DD'.length);
}
