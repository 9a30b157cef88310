import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl } from '../../dev/emulators';
import { AuthError } from '../../src/ports/auth';
import { createEmulatorClients, createUniqueLogin } from '../../tests/support/emulatorClients';
import { pressButton } from '../../tests/support/pressButton';
import { renderSignedOutApp } from '../../tests/support/renderApp';

async function createAccount() {
  const login = createUniqueLogin();
  await createEmulatorClients().auth.signUp(login.email, login.password);
  return login;
}

async function submitCredentials(action, { email, password }) {
  fireEvent.press(await screen.findByRole('tab', { name: action }));
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: action }));
}

async function requestPasswordReset(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send reset link' }));
}

describe('AuthScreen', () => {
  it('opens onboarding after sign-up', async () => {
    renderSignedOutApp();

    await submitCredentials('Create account', createUniqueLogin());

    expect(await screen.findByText('Hi, I’m Qirsh')).toBeOnTheScreen();
  });

  it('rejects a 7-character password at sign-up', async () => {
    renderSignedOutApp();

    await submitCredentials('Create account', { ...createUniqueLogin(), password: '1234567' });

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('reports an email that is in use', async () => {
    const login = await createAccount();
    renderSignedOutApp();

    await submitCredentials('Create account', login);

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('reports wrong credentials and keeps the typed email', async () => {
    const { email } = await createAccount();
    renderSignedOutApp();

    await submitCredentials('Sign in', { email, password: 'wrong-password' });

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it.each([
    ['noNetwork', /^No connection/],
    ['tooManyAttempts', /^Too many attempts/],
  ])('reports the auth error %s', async (code, message) => {
    const { dependencies } = renderSignedOutApp();
    jest.spyOn(dependencies.auth, 'signIn').mockRejectedValue(new AuthError(code));

    await submitCredentials('Sign in', createUniqueLogin());

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('sends a password reset link to a registered email', async () => {
    const { email } = await createAccount();
    renderSignedOutApp();

    await requestPasswordReset(email);
    await screen.findByText(/a reset link is on its way/);

    const response = await fetch(`${getAuthEmulatorUrl()}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`);
    const { oobCodes } = await response.json();
    expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
  });

  it('gives the same reset confirmation for an unregistered email', async () => {
    renderSignedOutApp();

    await requestPasswordReset(createUniqueLogin().email);

    expect(await screen.findByText(/a reset link is on its way/)).toBeOnTheScreen();
  });

  it('leaves the reset form on hardwareBackPress on Android only', async () => {
    renderSignedOutApp();
    await pressButton('Forgot password?');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Reset your password') === null).toBe(Platform.OS === 'android');
  });

  it('switches to Arabic before sign-in', async () => {
    renderSignedOutApp();

    await pressButton('العربية');

    expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
  });
});
