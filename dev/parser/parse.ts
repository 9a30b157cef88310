import { createInterface } from 'node:readline';
import { z } from 'zod';

import { parseRequestSchema } from '../../domain/api/parseMessage';
import { isValidTimeZone } from '../../functions/src/parser/timeZone';
import { resolveMessage } from '../../functions/src/resolveMessage';
import { createStubModelClient } from '../functions/stubModelClient';

const modelClient = createStubModelClient();

/** Returns the response to one JSON request, or an error object, so that output lines match input lines. */
async function answerLine(line: string): Promise<object> {
  try {
    const request = parseRequestSchema.parse(JSON.parse(line));
    if (!isValidTimeZone(request.tz)) throw new RangeError(`tz=${request.tz} is not an IANA time zone`);
    return await resolveMessage(request, { modelClient });
  } catch (error) {
    process.exitCode = 1;
    return { error: { message: error instanceof z.ZodError ? z.prettifyError(error) : String(error) } };
  }
}

async function answerStandardInput(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') console.log(JSON.stringify(await answerLine(line.trim())));
  }
}

void answerStandardInput();
