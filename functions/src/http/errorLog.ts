import * as logger from 'firebase-functions/logger';

/** Logs the error's name, code and stack frames. Its message is omitted, because it may quote the user's input. */
export function logUnexpectedError(summary: string, error: unknown): void {
  if (!(error instanceof Error)) {
    logger.error(summary);
    return;
  }
  logger.error(summary, {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, ''),
  });
}
