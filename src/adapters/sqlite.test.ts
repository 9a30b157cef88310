import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseFiles } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function openMockConnection() {
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync: async () => [] }),
    finalizeAsync: jest.fn(async () => {}),
  };
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: async () => {} };
  openDatabaseAsync.mockResolvedValue(database);
  return { statement, database, connection: await createDatabaseFiles().open('first') };
}

describe('createDatabaseFiles', () => {
  it('prepares a repeated statement once', async () => {
    const { database, connection } = await openMockConnection();

    await connection.executeStatement('select ?', [1]);
    await connection.executeStatement('select ?', [2]);

    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes each of 500 different statements once by the time it closes', async () => {
    const { statement, connection } = await openMockConnection();
    for (let index = 0; index < 500; index += 1) await connection.executeStatement(`select ${index}`, []);

    await connection.close();

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(500);
  });

  it('rejects with the error of the statement when finalizing fails too', async () => {
    const statement = {
      executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
      finalizeAsync: () => Promise.reject(new Error('finalize failed')),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    const connection = await createDatabaseFiles().open('first');

    await expect(connection.executeStatement('delete from transactions', [])).rejects.toThrow('disk is full');
  });

  it('leaves WAL mode and closes the database before deleting its file', async () => {
    const calls = [];
    openDatabaseAsync.mockResolvedValue({
      execAsync: async (sql) => calls.push(sql),
      closeAsync: async () => calls.push('close'),
    });
    deleteDatabaseAsync.mockImplementation(async (name) => calls.push(`delete ${name}`));

    await createDatabaseFiles().delete('first');

    expect(calls).toEqual(['PRAGMA journal_mode = DELETE', 'close', 'delete qirsh-first.db']);
  });
});
