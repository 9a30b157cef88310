import { screen, within } from '@testing-library/react-native';

import { createAmount } from '../../domain/money';
import { addTransaction, createDailyCapSettings } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/pressButton';
import { renderSignedInApp } from '../../tests/support/renderApp';

/** Renders Home on 1 April with a daily cap of 50 and one expense. */
function renderHome(expenseMajorUnits, settings = {}) {
  return renderSignedInApp({
    settings: { ...createDailyCapSettings(50), ...settings },
    seed: (session) => addTransaction(session, { amount: createAmount(expenseMajorUnits) }),
  });
}

describe('HomeScreen', () => {
  it.each([
    [20, 'You can still spend today, $30.00, of $50 today, $1,480 left this month', 'happy'],
    [40, 'You can still spend today, $10.00, of $50 today, $1,460 left this month', 'concerned'],
    [200, 'Stop spending, $150.00, $50 allowed today, $1,300 left this month', 'concerned'],
    [1600, 'Over budget by, $100.00, $1,500 budget, $1,600 spent this month', 'concerned'],
  ])('after spending %d shows "%s" with a %s mascot', async (expenseMajorUnits, label, mood) => {
    await renderHome(expenseMajorUnits);

    const figure = await screen.findByRole('button', { name: label });

    expect(within(figure).getByTestId(`mascot-${mood}`, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens the income form from the card in auto mode with no income', async () => {
    await renderHome(20, { budget: { mode: 'auto' } });

    await pressButton('Add income');

    expect(await screen.findByRole('tab', { name: 'Income', selected: true })).toBeOnTheScreen();
  });

  it('explains that an overspend of 150 leaves 44.83 for tomorrow', async () => {
    await renderHome(200);

    await pressButton(/^Stop spending/);

    expect(await screen.findByText(/Tomorrow’s allowance is \$44\.83/)).toBeOnTheScreen();
  });

  it('omits "Spent before today" from the explanation when no earlier expense exists', async () => {
    await renderHome(20);

    await pressButton(/^You can still spend today/);

    expect(await screen.findByText('Spent today')).toBeOnTheScreen();
    expect(screen.queryByText('Spent before today')).toBeNull();
  });

  it('ends the explanation in the amount over budget when the month is exceeded', async () => {
    await renderHome(1600);

    await pressButton(/^Over budget by/);

    expect(await screen.findByText('Over budget')).toBeOnTheScreen();
    expect(screen.queryByText('Over for today')).toBeNull();
  });

  it('opens March from "See all" on 1 April when the latest entry is in March', async () => {
    await renderSignedInApp({ seed: (session) => addTransaction(session, { localDate: '2027-03-25' }) });

    await pressButton('See all');

    expect(await screen.findByRole('button', { name: 'March 2027' })).toBeOnTheScreen();
  });

  it('opens the backup screen from the empty state', async () => {
    await renderSignedInApp();

    await pressButton('New phone? Restore a backup');

    expect(await screen.findByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });

  it('shows the money in and out of today', async () => {
    await renderHome(20);

    expect(await screen.findByLabelText('Today: $0.00 in, $20.00 out')).toBeOnTheScreen();
  });

  it('keeps the sign and digit groups of EGP 12,480.50 in order in Arabic', async () => {
    await renderHome(12_480.5, { language: 'ar', currency: 'EGP' });

    expect(await screen.findByText(/\u2066−12,480\.50\u2069/)).toBeOnTheScreen();
  });
});
