import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listGroups } from '../../db/queries/groups';
import { listSettlements } from '../../db/queries/settlements';
import { createAmount } from '../../domain/money';
import { addGroup, addSplitExpense } from '../support/groupBuilders';
import { pressButton } from '../support/pressButton';
import { openTab, renderSignedInApp, sendChatMessage } from '../support/renderApp';

function seedGroup(session) {
  return addGroup(session, ['A', 'B', 'C']);
}

async function seedPizza(session) {
  await addSplitExpense(session, await seedGroup(session), { amount: 45, payer: 'A', sharedBy: ['Me', 'A', 'B'] });
}

async function openTrip() {
  await openTab('Groups');
  await pressButton(/^Trip, 4 people/);
}

it('check 7: splits 45 into shares of 15 with transfers Me→A and B→A', async () => {
  const app = await renderSignedInApp({ seed: seedGroup });
  await openTab('Chat');

  await sendChatMessage('A paid 45 for pizza, split between everyone except C');

  expect(await screen.findByLabelText('You, $15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('A, $15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('B, $15.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^C, /)).toBeNull();
  expect(await app.listTransactions()).toMatchObject([{ amount: createAmount(15), source: 'split' }]);

  await pressButton('Open Trip');

  expect(await screen.findByText('2 transfers left to settle everyone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark paid: You pay A, $15.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark paid: B pays A, $15.00' })).toBeOnTheScreen();
});

it("check 8: shows B→A as paid and reduces A's balance from 30 to 15, also on a double tap", async () => {
  const app = await renderSignedInApp({ seed: seedPizza });
  await openTrip();
  expect(await screen.findByLabelText(/^A, \+\$30\.00/)).toBeOnTheScreen();

  const markPaidButton = screen.getByRole('button', { name: /^Mark paid: B pays A/ });
  fireEvent.press(markPaidButton);
  fireEvent.press(markPaidButton);

  expect(await screen.findByText('B paid A')).toBeOnTheScreen();
  expect(screen.getByText('Paid')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^A, \+\$15\.00/)).toBeOnTheScreen();
  const settlements = await app.read(async (executor) => listSettlements(executor, (await listGroups(executor))[0].id));
  expect(settlements.map(({ status }) => status)).toEqual(['open', 'paid']);
});

it('previews each share and saves a manual expense once, offline', async () => {
  const app = await renderSignedInApp({ seed: seedGroup });
  app.dependencies.isOnline.setValue(false);
  await openTrip();
  await pressButton('Add expense');

  fireEvent.changeText(await screen.findByLabelText('Amount'), '50');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'C, $12.50' }));
  expect(await screen.findByRole('checkbox', { name: 'You, $16.68' })).toBeChecked();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findByText('A pays you')).toBeOnTheScreen();
  expect(await app.listTransactions()).toMatchObject([{ amount: createAmount(16.68) }]);
});

it('creates the first group from a chat question that was asked before a restart', async () => {
  const app = await renderSignedInApp();
  await openTab('Chat');
  await sendChatMessage('I paid 30 for coffee, split with Omar');
  await screen.findByRole('button', { name: 'New group' });
  await app.restart();
  await openTab('Chat');

  await pressButton('New group');
  await pressButton('Create group');

  expect(await screen.findByLabelText('Omar, $15.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Friends' })).toBeOnTheScreen();
});

it('shares the settlement as plain text', async () => {
  const app = await renderSignedInApp({ seed: seedPizza });
  await openTrip();

  await pressButton('Share the settlement');

  await waitFor(() =>
    expect(app.dependencies.fileExchange.sharedTexts).toEqual([expect.stringContaining('• B → A: $15.00')])
  );
});

it('shows an error when the share sheet fails to open', async () => {
  const app = await renderSignedInApp({ seed: seedPizza });
  jest.spyOn(app.dependencies.fileExchange, 'shareText').mockRejectedValue(new Error('shareText failed'));
  await openTrip();

  await pressButton('Share the settlement');

  expect(await screen.findByText('I couldn’t open the share sheet. Please try again.')).toBeOnTheScreen();
});

it('returns to the group after deleting an expense', async () => {
  await renderSignedInApp({ seed: seedPizza });
  await openTrip();
  fireEvent.press(await screen.findByRole('tab', { name: 'Expenses' }));
  await pressButton(/^Pizza, \$45\.00/);

  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

it('returns to the list after deleting a group', async () => {
  await renderSignedInApp({ seed: seedPizza });
  await openTrip();

  await pressButton('Delete group');
  await pressButton('Delete');

  expect(await screen.findByText('Nobody owes you. Yet.')).toBeOnTheScreen();
});

it('keeps the typed names when creating a group fails, and succeeds on a second attempt', async () => {
  const app = await renderSignedInApp();
  await openTab('Groups');
  await pressButton('New group');
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Trip');
  fireEvent.changeText(screen.getByLabelText('Who else is in it?'), 'Sam, Lina');
  app.dependencies.databaseFiles.failNextWrite();

  await pressButton('Create group');
  await screen.findAllByText('That wasn’t saved. Please try again.');
  await pressButton('Create group');

  expect(await screen.findByText('3 people · $0.00 spent')).toBeOnTheScreen();
});
