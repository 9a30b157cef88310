import { z } from 'zod';

import type { Endpoint } from './endpoint/postToEndpoint';
import type { TranscriptionEndpoint } from './transcription/transcriptionClient';
import type { DailyLimits } from './usage/usageQuota';

export type Environment = Readonly<Record<string, string | undefined>>;

const baseUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const requiredTextSchema = z.string('is required').trim().min(1, 'is required');
const dailyLimitSchema = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

/** Throws an error that names the variable but not its value, which may be a secret. An empty value counts as unset. */
function readVariable<Value>(environment: Environment, name: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(environment[name] || undefined);
  if (!result.success) throw new Error(`Invalid configuration: ${name} ${result.error.issues[0]?.message}`);
  return result.data;
}

function readEndpoint(environment: Environment, prefix: 'CHAT' | 'TRANSCRIPTION'): Endpoint {
  return {
    baseUrl: readVariable(environment, `${prefix}_BASE_URL`, baseUrlSchema),
    model: readVariable(environment, `${prefix}_MODEL`, requiredTextSchema),
    apiKey: readVariable(environment, `${prefix}_API_KEY`, requiredTextSchema),
  };
}

export function readChatEndpoint(environment: Environment): Endpoint {
  return readEndpoint(environment, 'CHAT');
}

export function readTranscriptionEndpoint(environment: Environment): TranscriptionEndpoint {
  return {
    ...readEndpoint(environment, 'TRANSCRIPTION'),
    languageField: readVariable(environment, 'TRANSCRIPTION_LANGUAGE_FIELD', requiredTextSchema.default('language')),
  };
}

export function readDailyLimits(environment: Environment): DailyLimits {
  return {
    chat: readVariable(environment, 'CHAT_DAILY_LIMIT', dailyLimitSchema.default(200)),
    transcription: readVariable(environment, 'TRANSCRIPTION_DAILY_LIMIT', dailyLimitSchema.default(100)),
  };
}
