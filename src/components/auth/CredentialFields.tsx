import type { ReactNode } from 'react';
import { useController, type Control, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH, type AuthFormError, type AuthMode, type Credentials } from '../../../domain/authForm';
import { TextField } from '../ui/TextField';

interface CredentialFieldsProps {
  control: Control<Credentials>;
  mode: AuthMode;
  focusPassword: () => void;
  submitForm: () => void;
}

export function CredentialFields({ control, mode, focusPassword, submitForm }: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref: emailRef, ...email },
    fieldState: emailState,
  } = useController({ control, name: 'email' });
  const {
    field: { ref: passwordRef, ...password },
    fieldState: passwordState,
  } = useController({ control, name: 'password' });
  const hasPassword = mode !== 'reset';

  function translateError(error: FieldError | undefined): string | undefined {
    return error && t(`auth.errors.${error.message as AuthFormError}`, { length: MIN_PASSWORD_LENGTH });
  }

  return (
    <>
      <TextField
        ref={emailRef}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        value={email.value}
        onChangeText={email.onChange}
        error={translateError(emailState.error)}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPassword ? focusPassword : submitForm}
      />
      {hasPassword && (
        <TextField
          ref={passwordRef}
          isPassword
          label={t('auth.password')}
          hint={mode === 'signUp' ? t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
          value={password.value}
          onChangeText={password.onChange}
          error={translateError(passwordState.error)}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
    </>
  );
}
