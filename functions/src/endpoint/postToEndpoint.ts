import type { z } from 'zod';

/** An OpenAI-compatible server. `baseUrl` includes any version prefix, such as /v1. */
export interface Endpoint {
  baseUrl: string;
  model: string;
  apiKey: string;
}

export interface EndpointFailure {
  /** `declined` means that the same request would fail again; `unavailable` means that a retry may succeed. */
  status: 'declined' | 'unavailable';
  /** Safe to log: it never quotes the request or the response. */
  reason: string;
}

export type EndpointResult<Value> = { status: 'ok'; value: Value } | EndpointFailure;

interface EndpointRequest<Value> {
  path: string;
  /** A `Blob` or `FormData`, from which `fetch` derives the Content-Type header. */
  body: Blob | FormData;
  responseSchema: z.ZodType<Value>;
  /** Covers the response body too. */
  timeoutMs: number;
}

/** Below the app's 15 s timeout, so that the app receives the function's answer. */
export const ENDPOINT_TIMEOUT_MS = 12_000;

const DECLINED_STATUS_CODES = [400, 413, 415, 422];

export async function postToEndpoint<Value>(
  { baseUrl, apiKey }: Endpoint,
  { path, body, responseSchema, timeoutMs }: EndpointRequest<Value>
): Promise<EndpointResult<Value>> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${apiKey}` },
      body,
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      const status = DECLINED_STATUS_CODES.includes(response.status) ? 'declined' : 'unavailable';
      return { status, reason: `${path} returned status=${response.status}` };
    }

    const result = responseSchema.safeParse(await response.json().catch(() => signal.throwIfAborted()));
    if (!result.success) return { status: 'unavailable', reason: `${path} returned an unexpected body` };
    return { status: 'ok', value: result.data };
  } catch {
    const reason = signal.aborted ? `${path} exceeded timeoutMs=${timeoutMs}` : `${path} is unreachable`;
    return { status: 'unavailable', reason };
  }
}
