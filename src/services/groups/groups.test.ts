import { listGroups } from '../../../db/queries/groups';
import { createAmount } from '../../../domain/money';
import {
  addGroup,
  addSplitExpense,
  payTransfer,
  readGroup,
  readTransactions,
  runService,
} from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { deleteGroup, renameGroup } from './groups';

let session;

beforeEach(async () => {
  ({ session } = await createTestSession());
});

it('creates no group when one member name is a duplicate', async () => {
  await expect(addGroup(session, ['Sam', 'SAM'])).rejects.toThrow('duplicate');

  expect(await session.database.read(listGroups)).toEqual([]);
});

it("rejects renaming a group to another group's name", async () => {
  await addGroup(session, [], 'Flat');
  const { id } = await addGroup(session, [], 'Trip');

  await expect(runService(session, renameGroup, { id, name: 'flat' })).rejects.toThrow('duplicate');
});

it("keeps the user's shares as manual entries when their group is deleted", async () => {
  const group = await addGroup(session, ['A', 'B']);
  await addSplitExpense(session, group, { amount: 90 });
  await payTransfer(session, group, 'A', 'Me');

  await runService(session, deleteGroup, group.id);

  expect(await readGroup(session, group)).toBeNull();
  expect(await readTransactions(session)).toMatchObject([
    { amount: createAmount(30), source: 'manual', splitExpenseId: null },
  ]);
});

it('leaves the shares of other groups linked when a group is deleted', async () => {
  const expense = await addSplitExpense(session, await addGroup(session, ['A'], 'Flat'), { amount: 10 });

  await runService(session, deleteGroup, (await addGroup(session, ['A'], 'Trip')).id);

  expect(await readTransactions(session)).toMatchObject([{ splitExpenseId: expense.id }]);
});
