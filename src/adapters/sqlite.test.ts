import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseFiles } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

describe('createDatabaseFiles', () => {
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
