import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import { AuthError } from '../ports/auth';

/** The app's start waits for this request. */
const REQUEST_TIMEOUT_MS = 5000;

const errorBodySchema = z.object({ error: z.object({ message: z.string() }) });

/** Builds the address as the SDK does, so that the request goes to the server that issued the token. */
function getTokenUrl({ config, emulatorConfig }: Auth): string {
  const origin = emulatorConfig
    ? `${emulatorConfig.protocol}://${emulatorConfig.host}:${emulatorConfig.port}/`
    : `${config.apiScheme}://`;
  return `${origin}${config.tokenApiHost}/v1/token?key=${config.apiKey}`;
}

/**
 * Calls the Auth REST API's token exchange directly. The SDK reports USER_NOT_FOUND and TOKEN_EXPIRED (a changed
 * password) as the same error, and only the first proves that the account is deleted.
 */
export async function isAccountDeleted(auth: Auth, refreshToken: string): Promise<boolean> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(getTokenUrl(auth), {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
      signal: abortController.signal,
    });
    if (response.ok) return false;
    if (response.status !== 400) throw new Error(`The token exchange returned status=${response.status}`);
    return errorBodySchema.parse(await response.json()).error.message === 'USER_NOT_FOUND';
  } catch (error) {
    throw new AuthError('noNetwork', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
