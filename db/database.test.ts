import { addTransaction } from '../tests/support/builders';
import { createSqlJsDatabaseFiles } from '../tests/support/sqlJsDatabaseFiles';
import { createTestSession, restartSession } from '../tests/support/testSession';
import { SEEDED_CATEGORY_IDS } from '../domain/category';
import { openDatabase } from './database';
import { listCategories } from './queries/categories';
import { deleteTransaction, findTransaction, listLatestTransactions } from './queries/transactions';

function listAllTransactions(session) {
  return session.database.read((executor) => listLatestTransactions(executor, 100));
}

describe('openDatabase', () => {
  it('seeds the default categories once', async () => {
    const { session } = await createTestSession();

    const categories = await (await restartSession(session)).database.read(listCategories);

    expect(categories.map(({ id }) => id)).toEqual(SEEDED_CATEGORY_IDS);
  });

  it('rejects a database that a newer release migrated', async () => {
    const connection = await createSqlJsDatabaseFiles().open('user');
    await connection.executeScript('PRAGMA user_version = 999');

    await expect(openDatabase(connection)).rejects.toThrow('user_version=999');
  });

  it('leaves the bytes of a database unchanged when it cannot be opened', async () => {
    const { session } = await createTestSession();
    const { databaseFiles } = session.dependencies;
    await addTransaction(session);
    const connection = await databaseFiles.open(session.user.uid);
    await connection.executeScript('PRAGMA user_version = 999');
    const expectedBytes = await databaseFiles.exportFile(session.user.uid);

    await expect(restartSession(session)).rejects.toThrow();

    expect(await databaseFiles.exportFile(session.user.uid)).toEqual(expectedBytes);
  });

  it('enforces foreign keys', async () => {
    const { session } = await createTestSession();

    await expect(addTransaction(session, { categoryId: 'missing' })).rejects.toThrow();
  });
});

describe('write', () => {
  it('rolls back every statement when the operation throws', async () => {
    const { session } = await createTestSession();
    const transaction = await addTransaction(session);

    const write = session.database.write(async (executor) => {
      await deleteTransaction(executor, transaction.id);
      throw new Error('operation failed');
    });

    await expect(write).rejects.toThrow('operation failed');
    expect(await session.database.read((executor) => findTransaction(executor, transaction.id))).toEqual(transaction);
  });

  it('reports the disk error when SQLite has already rolled back', async () => {
    const { session, dependencies } = await createTestSession();
    dependencies.databaseFiles.failNextWrite();

    await expect(addTransaction(session)).rejects.toThrow('disk is full');
  });

  it('commits a concurrent write when another one fails', async () => {
    const { session } = await createTestSession();

    await Promise.allSettled([addTransaction(session, { amount: 0 }), addTransaction(session, { note: 'Valid' })]);

    expect(await listAllTransactions(session)).toMatchObject([{ note: 'Valid' }]);
  });

  it('notifies subscribers of commits only', async () => {
    const { session } = await createTestSession();
    const onCommit = jest.fn();
    session.database.subscribe(onCommit);

    await Promise.allSettled([addTransaction(session, { amount: 0 }), addTransaction(session)]);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });
});

describe('close', () => {
  it('finishes a write that was already queued', async () => {
    const { session } = await createTestSession();
    void addTransaction(session);

    expect(await listAllTransactions(await restartSession(session))).toHaveLength(1);
  });

  it('rejects a later write', async () => {
    const { session } = await createTestSession();
    await session.close();

    await expect(addTransaction(session)).rejects.toThrow('closed');
  });
});
