import { listCategories } from '../../../db/queries/categories';
import { findCategoryOverride, saveCategoryOverride } from '../../../db/queries/categoryOverrides';
import { listLatestTransactions } from '../../../db/queries/transactions';
import { splitExpenses } from '../../../db/schema/groups';
import { addTransaction } from '../../../tests/support/builders';
import { addSettledPizza } from '../../../tests/support/everyTable';
import { createTestSession } from '../../../tests/support/testSession';
import { MAX_CATEGORY_COUNT } from './categoryRules';
import { addCategory, removeCategory, updateCategory } from './editCategories';

const APPEARANCE = { icon: 'paw', color: '#0284C7' };

let session;

beforeEach(async () => {
  ({ session } = await createTestSession());
});

function runWrite(service, input) {
  return session.database.write((executor) => service(session, executor, input));
}

function addNamedCategory(name) {
  return runWrite(addCategory, { name, kind: 'expense', ...APPEARANCE });
}

async function findCategory(id) {
  return (await session.database.read(listCategories)).find((category) => category.id === id);
}

describe('addCategory', () => {
  it('lists the new category before "other", with its spacing cleaned', async () => {
    await addNamedCategory('  Pet   food\u200f ');

    const categories = await session.database.read(listCategories);

    expect(categories.slice(-2)).toMatchObject([{ name: 'Pet food', ...APPEARANCE }, { id: 'other' }]);
  });

  it.each([
    ['', 'empty'],
    [' \u200f ', 'empty'],
    ['x'.repeat(31), 'tooLong'],
    ['CAFE', 'duplicate'],
    ['groceries', 'duplicate'],
    ['بقاله', 'duplicate'],
  ])('rejects the name %j as %s', async (name, error) => {
    await addNamedCategory('Café');

    await expect(addNamedCategory(name)).rejects.toThrow(`error=${error}`);
  });

  it('rejects category 101', async () => {
    for (let count = 9; count < MAX_CATEGORY_COUNT; count += 1) await addNamedCategory(`Category ${count}`);

    await expect(addNamedCategory('One more')).rejects.toThrow('MAX_CATEGORY_COUNT=100');
  });
});

describe('updateCategory', () => {
  it('renames a seeded category', async () => {
    await runWrite(updateCategory, { id: 'dining', name: 'Eating out', ...APPEARANCE });

    expect(await findCategory('dining')).toMatchObject({ name: 'Eating out', kind: 'expense' });
  });

  it('keeps a seeded name translated when only the icon changes', async () => {
    await runWrite(updateCategory, { id: 'dining', name: 'مطاعم', ...APPEARANCE });

    expect(await findCategory('dining')).toMatchObject({ name: null, icon: 'paw' });
  });

  it("rejects another category's name", async () => {
    await expect(runWrite(updateCategory, { id: 'dining', name: 'Fun', ...APPEARANCE })).rejects.toThrow('duplicate');
  });
});

describe('removeCategory', () => {
  it('moves only its own entries to "other"', async () => {
    await addTransaction(session, { categoryId: 'dining' });
    await addTransaction(session, { categoryId: 'fun' });

    await runWrite(removeCategory, 'dining');

    const transactions = await session.database.read((executor) => listLatestTransactions(executor, 5));
    expect(transactions.map(({ categoryId }) => categoryId)).toEqual(['fun', 'other']);
    expect(await findCategory('dining')).toBeUndefined();
  });

  it('moves its split expenses to "other"', async () => {
    await addSettledPizza(session, 'dining');

    await runWrite(removeCategory, 'dining');

    const expenses = await session.database.read((executor) => executor.select().from(splitExpenses));
    expect(expenses).toMatchObject([{ categoryId: 'other' }]);
  });

  it('deletes its overrides', async () => {
    await session.database.write((executor) => saveCategoryOverride(executor, 'tea', 'dining'));

    await runWrite(removeCategory, 'dining');

    expect(await session.database.read((executor) => findCategoryOverride(executor, 'tea'))).toBeNull();
  });

  it('rejects "other"', async () => {
    await expect(runWrite(removeCategory, 'other')).rejects.toThrow('cannot be removed');
  });
});
