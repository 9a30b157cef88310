import { deleteTransaction, findTransaction } from '../../../db/queries/transactions';
import { createAmount } from '../../../domain/money';
import { createNewFormValues, createTransactionFormSchema, toFormValues } from '../../../domain/transactionForm';
import { addTransaction } from '../../../tests/support/builders';
import { addGroup, addSplitExpense, readTransactions } from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { deleteStandaloneTransaction, loadEditedTransaction, saveTransactionForm } from './editTransaction';

const NOW = '2027-04-05T09:12:00+03:00';

function submitForm(session, transactionId, initialValues, edits) {
  const schema = createTransactionFormSchema(session.settingsStore.getState().currency, initialValues.amountText);
  const output = schema.parse({ ...initialValues, ...edits });
  return session.database.write((executor) =>
    saveTransactionForm(session, executor, { transactionId, initialValues, output })
  );
}

function editEntry(session, entry, edits) {
  return submitForm(session, entry.id, toFormValues(entry, session.settingsStore.getState().currency), edits);
}

async function addSplitShare(session) {
  const expense = await addSplitExpense(session, await addGroup(session, ['Sam']), { amount: 30 });
  const [share] = await readTransactions(session);
  return { expense, share };
}

describe('loadEditedTransaction', () => {
  it('returns the split expense of a share', async () => {
    const { session } = await createTestSession();
    const { expense, share } = await addSplitShare(session);

    const edited = await session.database.read((executor) => loadEditedTransaction(executor, share.id));

    expect(edited.splitExpense).toEqual(expense);
  });
});

describe('saveTransactionForm', () => {
  it('adds a manual entry on the preset date', async () => {
    const { session } = await createTestSession({ now: NOW });
    const initialValues = createNewFormValues(new Date(NOW), [], { date: '2027-04-02' });

    expect(await submitForm(session, null, initialValues, { amountText: '7,40' })).toMatchObject({
      amount: createAmount(7.4),
      source: 'manual',
      localDate: '2027-04-02',
      occurredAt: '2027-04-02T06:12:00.000Z',
    });
  });

  it('keeps KWD 12.345 when its note is edited under USD', async () => {
    const { session } = await createTestSession({ settings: { currency: 'KWD' } });
    const entry = await addTransaction(session, { amount: createAmount(12.345) });
    await session.settingsStore.update({ currency: 'USD' });

    expect(await editEntry(session, entry, { note: 'lunch' })).toMatchObject({ amount: 12_345, note: 'lunch' });
  });

  it('keeps the date and instant of an entry logged in another time zone', async () => {
    const { session } = await createTestSession({ now: NOW });
    const occurrence = { occurredAt: '2027-04-04T03:30:15.000Z', localDate: '2027-04-03' };
    const entry = await addTransaction(session, occurrence);

    expect(await editEntry(session, entry, { note: 'dinner' })).toMatchObject(occurrence);
  });

  it('keeps localDate when only the time is edited', async () => {
    const { session } = await createTestSession({ now: NOW });
    const entry = await addTransaction(session, { occurredAt: '2027-04-04T03:30:00Z', localDate: '2027-04-03' });

    expect((await editEntry(session, entry, { time: '21:00' })).localDate).toBe('2027-04-03');
  });

  it('moves the entry to an edited date at the same time of day', async () => {
    const { session } = await createTestSession({ now: NOW });
    const entry = await addTransaction(session);

    expect(await editEntry(session, entry, { date: '2027-03-31' })).toMatchObject({
      localDate: '2027-03-31',
      occurredAt: '2027-03-31T06:12:00.000Z',
    });
  });

  it('keeps a change made while the form was open', async () => {
    const { session } = await createTestSession();
    const entry = await addTransaction(session);
    await editEntry(session, entry, { categoryId: 'dining' });

    expect(await editEntry(session, entry, { excluded: true })).toMatchObject({ categoryId: 'dining', excluded: true });
  });

  it('returns null when the entry no longer exists', async () => {
    const { session } = await createTestSession();
    const entry = await addTransaction(session);
    await session.database.write((executor) => deleteTransaction(executor, entry.id));

    expect(await editEntry(session, entry, { note: 'tea' })).toBeNull();
  });
});

describe('deleteStandaloneTransaction', () => {
  it('deletes the entry', async () => {
    const { session } = await createTestSession();
    const { id } = await addTransaction(session);

    await session.database.write((executor) => deleteStandaloneTransaction(executor, id));

    expect(await session.database.read((executor) => findTransaction(executor, id))).toBeNull();
  });

  it('rejects a share of a split expense', async () => {
    const { session } = await createTestSession();
    const { share } = await addSplitShare(session);

    const deletion = session.database.write((executor) => deleteStandaloneTransaction(executor, share.id));

    await expect(deletion).rejects.toThrow('is a share of splitExpenseId');
  });
});
