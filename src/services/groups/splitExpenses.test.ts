import { getMemberByName } from '../../../domain/group';
import { createAmount } from '../../../domain/money';
import {
  addGroup,
  addSplitExpense,
  readGroup,
  readTransactions,
  readTransfers,
  runService,
} from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { updateTransaction } from '../transaction/writeTransaction';
import { deleteSplitExpense, updateSplitExpense } from './splitExpenses';

let session, group, pizza;

beforeEach(async () => {
  ({ session } = await createTestSession());
  group = await addGroup(session, ['A', 'B', 'C']);
  pizza = await addSplitExpense(session, group, { amount: 45, payer: 'A', sharedBy: ['Me', 'A', 'B'] });
});

function updatePizza(changes) {
  return runService(session, updateSplitExpense, { id: pizza.id, changes });
}

function listMemberIds(...names) {
  return names.map((name) => getMemberByName(group.members, name).id);
}

describe('createSplitExpense', () => {
  it("logs the user's share as a split transaction", async () => {
    expect(await readTransactions(session)).toMatchObject([
      { type: 'expense', amount: createAmount(15), note: 'pizza', source: 'split', splitExpenseId: pizza.id },
    ]);
  });

  it('logs no transaction when the user pays and does not share', async () => {
    await addSplitExpense(session, group, { amount: 30, sharedBy: ['A', 'B'] });

    expect(await readTransactions(session)).toHaveLength(1);
  });

  it('stores nothing for a split with nobody in it', async () => {
    await expect(addSplitExpense(session, group, { amount: 30, sharedBy: [] })).rejects.toThrow('sharedBy');

    expect((await readGroup(session, group)).expenses).toEqual([pizza]);
  });

  it('rejects a payer from another group', async () => {
    const otherGroup = await addGroup(session, ['A'], 'Flat');

    const result = addSplitExpense(session, group, { amount: 30, payerMemberId: otherGroup.members[1].id });

    await expect(result).rejects.toThrow('is not a member of the group');
  });
});

describe('updateSplitExpense', () => {
  it('copies the share, date, description and category to the transaction', async () => {
    const fields = { localDate: '2027-03-30', occurredAt: '2027-03-30T09:00:00.000Z', categoryId: 'fun' };

    await updatePizza({ ...fields, amount: createAmount(60), description: 'bowling' });

    expect(await readTransactions(session)).toMatchObject([{ ...fields, amount: createAmount(20), note: 'bowling' }]);
  });

  it('keeps the note and the excluded flag that were set on the transaction', async () => {
    const [{ id }] = await readTransactions(session);
    await session.database.write((executor) =>
      updateTransaction(session, executor, id, { note: 'work', excluded: true })
    );

    await updatePizza({ amount: createAmount(60) });

    expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(20), note: 'work', excluded: true }]);
  });

  it('deletes the transaction when the user stops sharing', async () => {
    await updatePizza({ sharedBy: listMemberIds('A', 'B') });

    expect(await readTransactions(session)).toEqual([]);
  });

  it('creates the transaction when the user starts sharing', async () => {
    await updatePizza({ sharedBy: listMemberIds('A', 'B') });

    await updatePizza({ sharedBy: listMemberIds('Me', 'A') });

    expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(22.5) }]);
  });

  it('leaves the transfers untouched when only the description changes', async () => {
    const { transfers } = await readGroup(session, group);

    await updatePizza({ description: 'two pizzas' });

    expect((await readGroup(session, group)).transfers).toEqual(transfers);
  });

  it('rolls back the expense and the transaction when the transfers cannot be stored', async () => {
    const overview = await readGroup(session, group);
    // The new plan has 2 new transfers, so a constant id violates the primary key.
    jest.spyOn(session.dependencies, 'createId').mockReturnValue('duplicate-id');

    await expect(updatePizza({ amount: createAmount(60) })).rejects.toThrow('settlements');

    expect(await readGroup(session, group)).toEqual(overview);
    expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(15) }]);
  });
});

describe('deleteSplitExpense', () => {
  it('deletes the transaction and the open transfers', async () => {
    await runService(session, deleteSplitExpense, pizza.id);

    expect(await readTransactions(session)).toEqual([]);
    expect(await readTransfers(session, group)).toEqual([]);
  });

  it('acts once when called twice', async () => {
    const results = await Promise.all([1, 2].map(() => runService(session, deleteSplitExpense, pizza.id)));

    expect(results).toEqual([pizza, null]);
  });
});
