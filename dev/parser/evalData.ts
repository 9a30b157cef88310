import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { ParseRequest } from '../../domain/api/parseMessage';
import { LANGUAGES } from '../../domain/text';

/** Every row is labelled as of this instant, a Wednesday. */
const EVAL_NOW = { nowIso: '2027-01-13T14:30:00+03:00', tz: 'Asia/Riyadh' };
const DATA_DIRECTORY = path.join(__dirname, 'data');

const acceptedValuesSchema = z.union([z.string().transform((value) => [value]), z.array(z.string())]);

const expectedEntrySchema = z.object({
  intent: acceptedValuesSchema,
  /** Absent when the message must log nothing. */
  amount: z.number().nullish(),
  category: acceptedValuesSchema.nullish(),
  date: z.string().nullish(),
  time: z.string().nullish(),
  excluded: z.boolean().nullish(),
  payer: z.string().nullish(),
  /** The final set of people who share a split. */
  participants: z.array(z.string()).nullish(),
});
export type ExpectedEntry = z.infer<typeof expectedEntrySchema>;

const evalRowSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  text: z.string(),
  currency: z.string(),
  memberNames: z.array(z.string()),
  expected: z.array(expectedEntrySchema),
});
export type EvalRow = z.infer<typeof evalRowSchema>;

export function readEvalRows(filePath: string): EvalRow[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => evalRowSchema.parse(JSON.parse(line)));
}

/** Returns the rows of every file in dev/parser/data. */
export function readCommittedRows(): EvalRow[] {
  return readdirSync(DATA_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .flatMap((fileName) => readEvalRows(path.join(DATA_DIRECTORY, fileName)));
}

export function createEvalRequest({ text, currency, memberNames }: EvalRow): ParseRequest {
  return { text, currency, memberNames, ...EVAL_NOW };
}
