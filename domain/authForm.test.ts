import { AUTH_FORM_SCHEMAS } from './authForm';

describe('the auth form schemas', () => {
  it('remove spaces and direction marks around a pasted email', () => {
    const result = AUTH_FORM_SCHEMAS.signIn.parse({ email: '\u200f lina@qirsh.test ', password: 'password' });

    expect(result.email).toBe('lina@qirsh.test');
  });

  it('keep the spaces of a password', () => {
    const result = AUTH_FORM_SCHEMAS.signUp.parse({ email: 'lina@qirsh.test', password: ' 123456 ' });

    expect(result.password).toBe(' 123456 ');
  });

  it.each([
    ['signUp', ' ', '12345678', 'emailRequired'],
    ['reset', 'lina.qirsh.test', '', 'invalidEmail'],
    ['signUp', 'lina@qirsh.test', '1234567', 'passwordTooShort'],
    ['signIn', 'lina@qirsh.test', '', 'passwordRequired'],
  ])('reject %s with email "%s" and password "%s" as %s', (mode, email, password, message) => {
    expect(AUTH_FORM_SCHEMAS[mode].safeParse({ email, password }).error.issues[0].message).toBe(message);
  });
});
