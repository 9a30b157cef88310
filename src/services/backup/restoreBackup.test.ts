import fc from 'fast-check';

import { listLatestTransactions } from '../../../db/queries/transactions';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { MAX_AMOUNT } from '../../../domain/money';
import { addTransaction } from '../../../tests/support/builders';
import { loadSchemaTables, readEveryTable, seedEveryTable } from '../../../tests/support/everyTable';
import { createTestSession, openTestSession, restartSession } from '../../../tests/support/testSession';
import { enqueueMessage } from '../chat/enqueueMessage';
import { updateSettings } from '../updateSettings';
import { loadGroupOverview } from '../groups/groupViews';
import { createBackup, shareBackup } from './createBackup';
import { pickBackup, restoreBackup } from './restoreBackup';

const SOURCE_SETTINGS = { currency: 'KWD', language: 'ar', budget: { mode: 'auto', spendablePct: 60 } };

async function createSource() {
  const { session } = await createTestSession({ settings: SOURCE_SETTINGS });
  const group = await seedEveryTable(session);
  return { source: session, group, backup: parseBackup(await createBackup(session)) };
}

async function createTarget() {
  const { session } = await createTestSession();
  await addTransaction(session, { note: 'from before the restore' });
  return session;
}

async function readState(session) {
  return { tables: await readEveryTable(session), settings: session.settingsStore.getState() };
}

describe('createBackup', () => {
  it('holds rows of every table of the schema except the undo log', async () => {
    const { backup } = await createSource();
    const { settingsUndoLog, ...dataTables } = loadSchemaTables();

    const populatedTableNames = Object.keys(backup.tables).filter((name) => backup.tables[name].length > 0);

    expect(populatedTableNames.sort()).toEqual(Object.keys(dataTables).sort());
  });

  it('is shared as one JSON file named after the date', async () => {
    const { session, dependencies } = await createTestSession();

    await shareBackup(session);

    expect(dependencies.fileExchange.sharedFiles).toEqual([
      { name: 'qirsh-backup-2027-04-01.json', mimeType: 'application/json', text: await createBackup(session) },
    ]);
  });
});

describe('pickBackup', () => {
  it('returns null when the picker is cancelled', async () => {
    const { session } = await createTestSession();

    expect(await pickBackup(session)).toBeNull();
  });

  it.each(['tooLarge', 'unreadable'])('rejects with code %s when the picker reports it', async (status) => {
    const { session, dependencies } = await createTestSession();
    dependencies.fileExchange.pickResult = { status };

    await expect(pickBackup(session)).rejects.toMatchObject({ code: status });
  });
});

describe('restoreBackup', () => {
  it('restores an Arabic note, an excluded entry and a paid transfer twice, with equal fields and no duplicates', async () => {
    const { source, backup } = await createSource();
    const target = await createTarget();

    await restoreBackup(target, backup);
    await restoreBackup(target, backup);

    expect(await readState(await restartSession(target))).toEqual(await readState(source));
  });

  it('restores a group with its balances and transfers', async () => {
    const { source, group, backup } = await createSource();
    const target = await createTarget();
    const loadOverview = (executor) => loadGroupOverview(executor, group.id, 'KWD');

    await restoreBackup(target, backup);

    const overview = await target.database.read(loadOverview);
    expect(overview).not.toBeNull();
    expect(overview).toEqual(await source.database.read(loadOverview));
  });

  it('preserves any note and amount', async () => {
    const notes = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('null', '007', '[1]', '{"a":1}', "'; --\n")
    );
    const fieldsList = fc.sample(fc.record({ note: notes, amount: fc.integer({ min: 1, max: MAX_AMOUNT }) }), 100);
    const { session: source } = await createTestSession();
    for (const fields of fieldsList) await addTransaction(source, fields);
    const target = await createTarget();

    await restoreBackup(target, parseBackup(await createBackup(source)));

    const transactions = await target.database.read((executor) => listLatestTransactions(executor, 200));
    expect(transactions.reverse()).toMatchObject(fieldsList);
  });

  it('restores 4,001 rows, which take three batches, in order', async () => {
    const { backup } = await createSource();
    const template = backup.tables.transactions[1];
    backup.tables.transactions = Array.from({ length: 4001 }, (_, index) => ({ ...template, id: `id-${index}` }));
    const target = await createTarget();

    await restoreBackup(target, backup);

    expect(parseBackup(await createBackup(target)).tables.transactions).toEqual(backup.tables.transactions);
  });

  it('orders a new chat message after the restored ones', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    await restoreBackup(target, backup);

    await enqueueMessage(target, { text: 'coffee 4' });

    expect(parseBackup(await createBackup(target)).tables.chatMessages.at(-1).text).toBe('coffee 4');
  });

  it('changes nothing when the settings cannot be written', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    const expectedState = await readState(target);
    jest.spyOn(target.dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

    await expect(restoreBackup(target, backup)).rejects.toThrow('disk is full');

    expect(await readState(target)).toEqual(expectedState);
  });

  it('keeps a setting that is changed after a restore failed on a disk that stayed full', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    const setItem = jest.spyOn(target.dependencies.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    await expect(restoreBackup(target, backup)).rejects.toThrow('disk is full');
    setItem.mockRestore();

    await target.settingsStore.update({ currency: 'EUR' });

    expect((await restartSession(target)).settingsStore.getState().currency).toBe('EUR');
  });

  it('keeps a setting that is changed after a restore could neither commit nor clear its undo log', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    const unsubscribe = target.settingsStore.subscribe(() => target.dependencies.databaseFiles.failNextWrite());
    await expect(restoreBackup(target, backup)).rejects.toThrow('disk is full');
    unsubscribe();

    await updateSettings(target, { currency: 'EUR' });

    expect((await restartSession(target)).settingsStore.getState().currency).toBe('EUR');
  });

  it('changes nothing when the commit fails after the settings were written', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    const expectedState = await readState(target);
    const unsubscribe = target.settingsStore.subscribe(() => {
      unsubscribe();
      target.dependencies.databaseFiles.failNextWrite();
    });

    await expect(restoreBackup(target, backup)).rejects.toThrow('disk is full');

    expect(await readState(target)).toEqual(expectedState);
  });

  it('changes nothing when the app stops between the settings write and the commit', async () => {
    const { backup } = await createSource();
    const target = await createTarget();
    const expectedState = await readState(target);
    const { dependencies, user, settingsStore } = target;
    await new Promise((reportStop) => {
      const updateAndStop = (changes) => settingsStore.update(changes).then(() => new Promise(reportStop));
      void restoreBackup({ ...target, settingsStore: { ...settingsStore, update: updateAndStop } }, backup);
    });

    // SQLite discards the open transaction of a process that has stopped.
    await (await dependencies.databaseFiles.open(user.uid)).executeScript('ROLLBACK');

    expect(await readState(await openTestSession(dependencies))).toEqual(expectedState);
  });
});
