import { fireEvent, screen } from '@testing-library/react-native';

import { createAmount } from '../../domain/money';
import { addTransaction } from '../../tests/support/builders';
import { addGroup, addSplitExpense } from '../../tests/support/groupBuilders';
import { pressButton } from '../../tests/support/pressButton';
import { openTab, renderSignedInApp } from '../../tests/support/renderApp';

async function openNewEntry(amountText, settings) {
  const app = await renderSignedInApp({ settings });
  await openTab('Activity');
  await pressButton('Add an entry');
  fireEvent.changeText(await screen.findByLabelText('Amount'), amountText);
  return app;
}

async function openStoredEntry(fields) {
  const app = await renderSignedInApp({ seed: (session) => addTransaction(session, { note: 'Taxi', ...fields }) });
  await pressButton(/^Taxi,/);
  await screen.findByLabelText('Note');
  return app;
}

it('adds EUR "7,40" once when Save is pressed twice', async () => {
  const app = await openNewEntry('7,40', { currency: 'EUR' });

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: /^Other, −€7.40/ });
  expect(await app.listTransactions()).toMatchObject([{ amount: createAmount(7.4), source: 'manual' }]);
});

it('names the cause of an invalid amount and keeps the text', async () => {
  await openNewEntry('1.250');

  await pressButton('Save');

  expect(await screen.findByText(/could be thousands or decimals/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.250');
});

it('opens a large amount with digit groups', async () => {
  await openStoredEntry({ amount: createAmount(375_000_000) });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('375,000,000');
});

it('removes the digit groups when the amount field is focused', async () => {
  await openStoredEntry({ amount: createAmount(375_000) });

  fireEvent(screen.getByLabelText('Amount'), 'focus');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('375000.00');
});

it('saves on the second attempt after a failed write', async () => {
  const app = await openNewEntry('45');
  app.dependencies.databaseFiles.failNextWrite();
  await pressButton('Save');
  await screen.findByText(/That wasn’t saved/);

  await pressButton('Save');

  await screen.findByText('Entry added');
  expect(await app.listTransactions()).toMatchObject([{ amount: createAmount(45) }]);
});

it('asks before discarding a change', async () => {
  await openStoredEntry();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Taxi home');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Taxi home');
});

it('shows the saved values when the entry is opened again', async () => {
  await openStoredEntry();
  fireEvent.changeText(screen.getByLabelText('Amount'), '25');
  await pressButton('Save');

  await pressButton(/^Taxi, −\$25.00/);

  expect(await screen.findByDisplayValue('25.00')).toBeOnTheScreen();
});

it('deletes the entry after confirmation', async () => {
  const app = await openStoredEntry();

  await pressButton('Delete entry');
  await pressButton('Delete');

  await screen.findByText('Entry deleted');
  expect(await app.listTransactions()).toEqual([]);
});

describe('a share of a split expense', () => {
  async function openShare() {
    await renderSignedInApp({
      seed: async (session) => addSplitExpense(session, await addGroup(session, ['Sam']), { amount: 30 }),
    });
    await pressButton(/^Pizza,/);
    await screen.findByText(/Your share of \$30.00/);
  }

  it('has no amount field, date row or delete button', async () => {
    await openShare();

    expect(screen.queryByLabelText(/^(Amount|Date,.*|Delete entry)$/)).toBeNull();
  });

  it('is reported as missing after its split is deleted', async () => {
    await openShare();

    await pressButton(/^Open the split/);
    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
  });
});
