import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthenticated: 401,
  method_not_allowed: 405,
  too_large: 413,
  quota_exceeded: 429,
  internal: 500,
  model_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
