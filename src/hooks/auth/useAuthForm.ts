import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { AUTH_FORM_SCHEMAS, type AuthMode, type Credentials } from '../../../domain/authForm';
import type { Language } from '../../../domain/text';
import { AuthError, type AuthErrorCode } from '../../ports/auth';
import { useDependencies } from '../useDependencies';

export type AuthOutcome = { kind: 'failed'; code: AuthErrorCode } | { kind: 'resetSent'; email: string };

interface AuthForm {
  control: Control<Credentials>;
  mode: AuthMode;
  /** Keeps the typed email and password. */
  changeMode: (mode: AuthMode) => void;
  focusPassword: () => void;
  submitForm: () => void;
  isSubmitting: boolean;
  /** Null after a successful sign-in or sign-up: the auth state listener replaces the screen. */
  outcome: AuthOutcome | null;
}

export function useAuthForm(language: Language): AuthForm {
  const { auth } = useDependencies();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [outcome, setOutcome] = useState<AuthOutcome | null>(null);
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(AUTH_FORM_SCHEMAS[mode]),
  });
  const { isSubmitting } = formState;

  async function sendCredentials({ email, password }: Credentials): Promise<void> {
    try {
      if (mode === 'reset') {
        await auth.sendPasswordReset(email, language);
        setOutcome({ kind: 'resetSent', email });
      } else {
        await auth[mode](email, password);
      }
    } catch (error) {
      const code = error instanceof AuthError ? error.code : 'unknown';
      // A reset gives the same answer for an unregistered email, so it does not reveal who has an account.
      const isUnregisteredEmail = mode === 'reset' && code === 'wrongCredentials';
      setOutcome(isUnregisteredEmail ? { kind: 'resetSent', email } : { kind: 'failed', code });
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setOutcome(null);
    void handleSubmit(sendCredentials)();
  }

  function changeMode(nextMode: AuthMode): void {
    if (isSubmitting) return;
    setMode(nextMode);
    setOutcome(null);
    reset(undefined, { keepValues: true });
  }

  return { control, mode, changeMode, focusPassword: () => setFocus('password'), submitForm, isSubmitting, outcome };
}
