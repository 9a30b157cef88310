import { findCategoryOverride } from '../../../db/queries/categoryOverrides';
import { createAmount } from '../../../domain/money';
import { addTransaction } from '../../../tests/support/builders';
import { createTestSession } from '../../../tests/support/testSession';
import { updateTransaction } from './writeTransaction';

const SALARY = { type: 'income', amount: createAmount(3000), categoryId: 'salary' };
const SPENDABLE_60 = { settings: { budget: { mode: 'auto', spendablePct: 60 } } };

function editTransaction(session, id, changes) {
  return session.database.write((executor) => updateTransaction(session, executor, id, changes));
}

describe('createTransaction', () => {
  it('records a savedPortion of 1200 for an income of 3000 at 60%', async () => {
    const { session } = await createTestSession(SPENDABLE_60);

    expect((await addTransaction(session, SALARY)).savedPortion).toBe(createAmount(1200));
  });

  it('records no savedPortion for excluded income', async () => {
    const { session } = await createTestSession(SPENDABLE_60);

    expect((await addTransaction(session, { ...SALARY, excluded: true })).savedPortion).toBe(0);
  });
});

describe('updateTransaction', () => {
  it('keeps the percentage that the entry was logged with', async () => {
    const { session } = await createTestSession(SPENDABLE_60);
    const { id } = await addTransaction(session, SALARY);
    await session.settingsStore.update({ budget: { ...session.settingsStore.getState().budget, spendablePct: 90 } });

    const updated = await editTransaction(session, id, { amount: createAmount(1000) });

    expect(updated.savedPortion).toBe(createAmount(400));
  });

  it('remembers a changed category for the normalized note', async () => {
    const { session } = await createTestSession();
    const { id } = await addTransaction(session, { note: 'Café' });

    await editTransaction(session, id, { categoryId: 'fun' });

    expect(await session.database.read((executor) => findCategoryOverride(executor, 'CAFE'))).toBe('fun');
  });

  it('returns null for an unknown id', async () => {
    const { session } = await createTestSession();

    expect(await editTransaction(session, 'missing', { note: 'Tea' })).toBeNull();
  });
});
