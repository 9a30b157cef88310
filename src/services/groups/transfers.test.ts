import fc from 'fast-check';

import { listSettlements } from '../../../db/queries/settlements';
import { createAmount, getMinorUnit, toMajorUnits } from '../../../domain/money';
import {
  addGroup,
  addSplitExpense,
  payTransfer,
  readGroup,
  readTransfers,
  runService,
} from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { deleteSplitExpense, updateSplitExpense } from './splitExpenses';
import { markTransferPaid, undoTransferPayment } from './transfers';

const NAMES = ['Me', 'A', 'B', 'C', 'D'];

let session, group;

beforeEach(async () => {
  ({ session } = await createTestSession());
  group = await addGroup(session, NAMES.slice(1));
});

function addPizza() {
  return addSplitExpense(session, group, { amount: 45, payer: 'A', sharedBy: ['Me', 'A', 'B'] });
}

function changeAmount({ id }, majorUnits) {
  return runService(session, updateSplitExpense, { id, changes: { amount: createAmount(majorUnits) } });
}

async function readPaidSettlements(groupId) {
  const settlements = await session.database.read((executor) => listSettlements(executor, groupId));
  return settlements.filter(({ status }) => status === 'paid');
}

describe('markTransferPaid', () => {
  it('changes no other transfer, and no position in the list', async () => {
    await addSplitExpense(session, group, { amount: 110, sharedBy: ['B', 'C'] });
    await addSplitExpense(session, group, { amount: 80, payer: 'A', sharedBy: ['D'] });
    await addSplitExpense(session, group, { amount: 15, payer: 'A', sharedBy: ['C'] });

    await payTransfer(session, group, 'B', 'Me');

    expect(await readTransfers(session, group)).toEqual(['D→Me 80 open', 'C→A 70 open', 'B→Me 30 paid', 'B→A 25 open']);
  });

  it('keeps the first paidAt when called twice', async () => {
    await addPizza();
    const id = await payTransfer(session, group, 'B', 'A');
    const paidSettlements = await readPaidSettlements(group.id);
    session.dependencies.clock.setNow('2027-04-02T12:00:00');

    await runService(session, markTransferPaid, id);

    expect(await readPaidSettlements(group.id)).toEqual(paidSettlements);
  });
});

describe('recomputeTransfers', () => {
  it('keeps B→A 15 paid and opens Me→A 5 and Me→B 5 when the pizza changes to 30', async () => {
    const pizza = await addPizza();
    await payTransfer(session, group, 'B', 'A');

    await changeAmount(pizza, 30);

    expect(await readTransfers(session, group)).toEqual(['Me→A 5 open', 'Me→B 5 open', 'B→A 15 paid']);
  });

  it('opens a refund when a paid expense is deleted', async () => {
    const pizza = await addPizza();
    await payTransfer(session, group, 'B', 'A');

    await runService(session, deleteSplitExpense, pizza.id);

    expect(await readTransfers(session, group)).toEqual(['A→B 15 open', 'B→A 15 paid']);
  });

  it('keeps the id of a transfer that is unchanged', async () => {
    await addPizza();
    const [{ id }] = (await readGroup(session, group)).transfers;

    await addSplitExpense(session, group, { amount: 8, payer: 'C', sharedBy: ['D'] });

    expect((await readGroup(session, group)).transfers[0].id).toBe(id);
  });

  it.each(['JPY', 'USD', 'KWD'])('never changes a paid transfer in %s', async (currency) => {
    await session.settingsStore.update({ currency });
    const expenseArbitrary = fc.record({
      amount: fc.integer({ min: 10, max: 9999 }).map((count) => toMajorUnits(count * getMinorUnit(currency))),
      payer: fc.constantFrom(...NAMES),
      sharedBy: fc.subarray(NAMES, { minLength: 2 }),
    });

    await fc.assert(
      fc.asyncProperty(expenseArbitrary, expenseArbitrary, async (first, second) => {
        const freshGroup = await addGroup(session, NAMES.slice(1), session.dependencies.createId());
        const expense = await addSplitExpense(session, freshGroup, first);
        await runService(session, markTransferPaid, (await readGroup(session, freshGroup)).openTransfers[0].id);
        const paidSettlements = await readPaidSettlements(freshGroup.id);

        await addSplitExpense(session, freshGroup, second);
        await changeAmount(expense, second.amount);
        await runService(session, deleteSplitExpense, expense.id);

        expect(await readPaidSettlements(freshGroup.id)).toEqual(paidSettlements);
      }),
      { numRuns: 15 }
    );
  });
});

describe('undoTransferPayment', () => {
  it('restores the plan exactly when no expense has changed', async () => {
    await addPizza();
    const overview = await readGroup(session, group);

    await runService(session, undoTransferPayment, await payTransfer(session, group, 'B', 'A'));

    expect(await readGroup(session, group)).toEqual(overview);
  });

  it('recomputes the plan when an expense has changed since the payment', async () => {
    const pizza = await addPizza();
    const id = await payTransfer(session, group, 'B', 'A');
    await changeAmount(pizza, 30);

    await runService(session, undoTransferPayment, id);

    expect(await readTransfers(session, group)).toEqual(['Me→A 10 open', 'B→A 10 open']);
  });
});

describe('after a change to a currency with fewer decimals', () => {
  it('keeps a settled group settled through the next recomputation', async () => {
    await addSplitExpense(session, group, { amount: 50, sharedBy: ['Me', 'A', 'B'] });
    await payTransfer(session, group, 'A', 'Me');
    await payTransfer(session, group, 'B', 'Me');
    await session.settingsStore.update({ currency: 'JPY' });

    await addSplitExpense(session, group, { amount: 100, payer: 'C', sharedBy: ['D'] });

    expect(await readTransfers(session, group)).toEqual(['D→C 100 open', 'A→Me 17 paid', 'B→Me 17 paid']);
  });

  it('shows a balance that equals the sum of the rounded transfers', async () => {
    await addSplitExpense(session, group, { amount: 50, sharedBy: ['Me', 'A', 'B'] });

    await session.settingsStore.update({ currency: 'JPY' });

    expect((await readGroup(session, group)).selfBalance).toBe(createAmount(17 + 17));
  });

  it('hides a transfer that rounds to 0 until the currency changes back', async () => {
    await addSplitExpense(session, group, { amount: 0.8, sharedBy: ['Me', 'A'] });

    await session.settingsStore.update({ currency: 'JPY' });
    expect(await readTransfers(session, group)).toEqual([]);

    await session.settingsStore.update({ currency: 'USD' });
    expect(await readTransfers(session, group)).toEqual(['A→Me 0.4 open']);
  });
});
