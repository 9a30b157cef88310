import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createEmulatorClients, signUpUser } from '../../tests/support/emulatorClients';
import { pressButton } from '../../tests/support/pressButton';
import { renderSignedOutApp } from '../../tests/support/renderApp';

async function startOnboarding(now) {
  const clients = createEmulatorClients();
  await signUpUser(clients.auth);
  const app = renderSignedOutApp({ now, dependencies: clients });
  await screen.findByText('Hi, I’m Qirsh');
  return app;
}

async function enterDailyCap(text) {
  await pressButton('Continue');
  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('radio', { name: /^Daily cap/ }));
  fireEvent.changeText(screen.getByLabelText('Each day'), text);
  await pressButton('Continue');
}

async function finishOnboarding() {
  await pressButton('Let’s go');
  return within(await screen.findByTestId('allowance-card'));
}

describe('OnboardingScreen', () => {
  it('shows an allowance of 50 on the 18th when the opening spend is left empty', async () => {
    await startOnboarding('2027-04-18T12:00:00');
    await enterDailyCap('50');
    await screen.findByText('Spent so far this month?');
    await pressButton('Continue');

    const card = await finishOnboarding();

    expect(await card.findByText('$50.00')).toBeOnTheScreen();
  });

  it('shows the assumed 850 as the placeholder of the opening spend on the 18th', async () => {
    await startOnboarding('2027-04-18T12:00:00');

    await enterDailyCap('50');

    expect(await screen.findByPlaceholderText('850')).toBeOnTheScreen();
  });

  it('spreads the 1,300 left after an opening spend of 200 over the last 13 days', async () => {
    await startOnboarding('2027-04-18T12:00:00');
    await enterDailyCap('50');
    fireEvent.changeText(await screen.findByLabelText('Spent so far this month'), '٢٠٠');
    await pressButton('Continue');

    const card = await finishOnboarding();

    expect(await card.findByText('$100.00')).toBeOnTheScreen();
  });

  it('stays on the budget step when the daily cap is 0', async () => {
    await startOnboarding();

    await enterDailyCap('0');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('offers to set a budget on Home when the budget is skipped', async () => {
    await startOnboarding();
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Skip');

    const card = await finishOnboarding();

    expect(await card.findByRole('button', { name: 'Set a budget' })).toBeOnTheScreen();
  });

  it('finds a currency by its Arabic name and uses it on Home', async () => {
    await startOnboarding();
    await pressButton('Continue');
    await pressButton('Search all currencies');
    fireEvent.changeText(await screen.findByRole('searchbox'), 'تونسى');
    fireEvent.press(await screen.findByRole('radio', { name: 'Tunisian Dinar, TND' }));
    await waitFor(() => expect(screen.queryByRole('searchbox')).toBeNull());
    await pressButton('Back');
    await enterDailyCap('7.5');

    const card = await finishOnboarding();

    expect(await card.findByText('TND 7.500')).toBeOnTheScreen();
  });
});

it('clears the error of a savings goal when the income is raised above it', async () => {
  await startOnboarding();
  await pressButton('Continue');
  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('radio', { name: /^Savings goal/ }));
  fireEvent.changeText(screen.getByLabelText('Save each month'), '600');
  fireEvent.changeText(screen.getByLabelText('Expected monthly income'), '420');
  await pressButton('Continue');
  await screen.findByRole('alert');

  fireEvent.changeText(screen.getByLabelText('Expected monthly income'), '4200');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
