import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createAmount } from '../../domain/money';
import { createDailyCapSettings } from '../support/builders';
import { openTab, renderSignedInApp, sendChatMessage } from '../support/renderApp';

// The app starts on day 1 of April, a 30-day month.

async function logByChat(text) {
  await openTab('Chat');
  await sendChatMessage(text);
  return screen.findByTestId('entry-card');
}

function findOnAllowanceCard(text) {
  return waitFor(() => within(screen.getByTestId('allowance-card')).getByLabelText(text));
}

async function resumeOnSecondDay({ dependencies }) {
  await act(async () => dependencies.isForeground.setValue(false));
  dependencies.clock.setNow('2027-04-02T09:00:00+03:00');
  await act(async () => dependencies.isForeground.setValue(true));
}

it('check 1: logs 20 on groceries with a happy mascot and shows 30 left today', async () => {
  const app = await renderSignedInApp({ settings: createDailyCapSettings(50) });

  const card = await logByChat('spent 20 on groceries');

  expect(within(card).getByText('−$20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Qirsh, happy/)).toBeOnTheScreen();
  expect(await app.listTransactions()).toMatchObject([
    { type: 'expense', categoryId: 'groceries', amount: createAmount(20) },
  ]);
  await openTab('Home');
  expect(await findOnAllowanceCard(/^You can still spend today, \$30\.00/)).toBeOnTheScreen();
});

it('check 2: carries the remainder forward to an allowance of 51.03 on day 2', async () => {
  const app = await renderSignedInApp({ settings: createDailyCapSettings(50) });
  await logByChat('spent 20 on groceries');
  await openTab('Home');

  await resumeOnSecondDay(app);

  expect(await findOnAllowanceCard(/^You can still spend today, \$51\.03/)).toBeOnTheScreen();
});

it('check 3: shows stop spending after 200, not over budget, and an allowance of 44.83 on day 2', async () => {
  const app = await renderSignedInApp({ settings: createDailyCapSettings(50) });
  await logByChat('spent 200 on shoes');

  await openTab('Home');
  expect(await findOnAllowanceCard(/^Stop spending, \$150\.00/)).toBeOnTheScreen();
  expect(screen.queryByText(/over budget/i)).toBeNull();

  await resumeOnSecondDay(app);
  expect(await findOnAllowanceCard(/^You can still spend today, \$44\.83/)).toBeOnTheScreen();
});

it('check 4: celebrates a salary of 3000, of which 1800 is spendable and 1200 is saved', async () => {
  const app = await renderSignedInApp({ settings: { budget: { mode: 'auto', spendablePct: 60 } } });

  await logByChat('got 3000 salary');

  expect(screen.getByTestId('coin-burst', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Qirsh, celebrating.*\$1,200 goes to savings/)).toBeOnTheScreen();
  expect(await app.listTransactions()).toMatchObject([
    { type: 'income', amount: createAmount(3000), savedPortion: createAmount(1200) },
  ]);
  await openTab('Home');
  expect(await findOnAllowanceCard(/\$1,800(\.00)? left this month/)).toBeOnTheScreen();
});

it('check 12: marks an offline message pending and logs it after reconnecting', async () => {
  const app = await renderSignedInApp({ settings: createDailyCapSettings(50) });
  await act(async () => app.dependencies.isOnline.setValue(false));
  await openTab('Chat');

  await sendChatMessage('coffee 4');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await app.listTransactions()).toEqual([]);

  await act(async () => app.dependencies.isOnline.setValue(true));
  expect(within(await screen.findByTestId('entry-card')).getByText('−$4.00')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
  await openTab('Home');
  expect(await findOnAllowanceCard(/^You can still spend today, \$46\.00/)).toBeOnTheScreen();
});
