import { z } from 'zod';

import { removeInvisibleCharacters } from './text';

export const MIN_PASSWORD_LENGTH = 8;

export type AuthMode = 'signIn' | 'signUp' | 'reset';
export type AuthFormError = 'emailRequired' | 'invalidEmail' | 'passwordRequired' | 'passwordTooShort';

export interface Credentials {
  email: string;
  password: string;
}

const emailSchema = z
  .string()
  .transform((text) => removeInvisibleCharacters(text).trim())
  .pipe(
    z
      .string()
      .min(1, 'emailRequired' satisfies AuthFormError)
      .regex(z.regexes.unicodeEmail, 'invalidEmail' satisfies AuthFormError)
  );

/** The message of each issue is an `AuthFormError`. The minimum length applies to new passwords only. */
export const AUTH_FORM_SCHEMAS: Record<AuthMode, z.ZodType<Credentials, Credentials>> = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired' satisfies AuthFormError) }),
  signUp: z.object({
    email: emailSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort' satisfies AuthFormError),
  }),
  reset: z.object({ email: emailSchema, password: z.string() }),
};
