import { z } from 'zod';

import {
  chatActionSchema,
  parsedEntrySchema,
  TOTAL_PERIODS,
  UNCLEAR_REASONS,
  type ChatAction,
} from '../../../domain/api/parseMessage';
import { TRANSACTION_TYPES } from '../../../domain/transaction';

const modelEntrySchema = parsedEntrySchema.omit({ occurredAt: true }).extend({
  category: z.string(),
  date: z.iso.date().nullable(),
  time: z.iso.time({ precision: -1 }).nullable(),
  note: z.string(),
});
export type ModelEntry = z.infer<typeof modelEntrySchema>;

/** Validates what the model returned. Endpoints differ in how strictly they apply `ANSWER_JSON_SCHEMA`. */
export const modelAnswerSchema = z.object({
  entries: z.array(modelEntrySchema),
  action: chatActionSchema.nullable(),
  unclearReason: z.enum(UNCLEAR_REASONS).nullable(),
});
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

interface JsonSchema {
  type: string | string[];
  enum?: readonly (string | null)[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  additionalProperties?: false;
}

function describeObject(properties: Record<string, JsonSchema>): JsonSchema {
  return { type: 'object', properties, required: Object.keys(properties), additionalProperties: false };
}

function describeEnum(values: readonly string[]): JsonSchema {
  return { type: 'string', enum: values };
}

function allowNull(schema: JsonSchema): JsonSchema {
  return { ...schema, type: [schema.type, 'null'].flat(), ...(schema.enum && { enum: [...schema.enum, null] }) };
}

const STRING: JsonSchema = { type: 'string' };
const NUMBER: JsonSchema = { type: 'number' };
const BOOLEAN: JsonSchema = { type: 'boolean' };
const STRING_ARRAY: JsonSchema = { type: 'array', items: STRING };

const ACTION_KINDS: ChatAction['kind'][] = chatActionSchema.options.map(({ shape }) => shape.kind.value);

/**
 * The schema that the endpoint constrains its output to. It is not generated from `modelAnswerSchema`, because strict
 * mode needs every field to be required, and some endpoints reject keywords such as `anyOf`, `format` and `pattern`.
 */
export const ANSWER_JSON_SCHEMA = describeObject({
  entries: {
    type: 'array',
    items: describeObject({
      intent: describeEnum(parsedEntrySchema.shape.intent.options),
      amount: NUMBER,
      category: STRING,
      date: allowNull(STRING),
      time: allowNull(STRING),
      note: STRING,
      payer: allowNull(STRING),
      sharedBy: STRING_ARRAY,
      excludeNames: STRING_ARRAY,
      excluded: BOOLEAN,
      groupName: allowNull(STRING),
    } satisfies Record<keyof ModelEntry, JsonSchema>),
  },
  action: allowNull(
    describeObject({
      kind: describeEnum(ACTION_KINDS),
      note: allowNull(STRING),
      amount: allowNull(NUMBER),
      date: allowNull(STRING),
      time: allowNull(STRING),
      category: allowNull(STRING),
      excluded: allowNull(BOOLEAN),
      type: allowNull(describeEnum(TRANSACTION_TYPES)),
      period: allowNull(describeEnum([...TOTAL_PERIODS, 'tomorrow'])),
      fromName: allowNull(STRING),
      toName: allowNull(STRING),
      topic: allowNull(describeEnum(['greeting', 'thanks', 'help'])),
    })
  ),
  unclearReason: allowNull(describeEnum(UNCLEAR_REASONS)),
} satisfies Record<keyof ModelAnswer, JsonSchema>);
