import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBackup } from '../domain/backup/parseBackup';
import { createBackup } from '../src/services/backup/createBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { openSession } from '../src/services/session';
import { createTestDependencies } from './support/testDependencies';
import { createTestSession } from './support/testSession';

// These files stand for what is on users' phones. Never edit them: a release that cannot open them needs a migration.
function readFixture(fileName, encoding?) {
  return readFileSync(join(__dirname, 'fixtures/format-v1', fileName), encoding);
}

const BACKUP_TEXT = readFixture('backup.json', 'utf8');
const { settings: expectedSettings, tables: expectedTables } = JSON.parse(BACKUP_TEXT);
const USER = { uid: 'fixture', email: 'user@qirsh.test' };

async function readTables(session) {
  return parseBackup(await createBackup(session)).tables;
}

describe('format version 1', () => {
  it('has sample rows in every table', () => {
    const emptyTableNames = Object.keys(expectedTables).filter((name) => expectedTables[name].length === 0);

    expect(emptyTableNames).toEqual([]);
  });

  it('opens the stored settings with every field', async () => {
    const dependencies = createTestDependencies();
    await dependencies.storage.setItem('qirsh.user.fixture.settings', readFixture('settings.json', 'utf8'));

    const session = await openSession(dependencies, USER, 'en');

    expect(session.settingsStore.getState()).toMatchObject(expectedSettings);
  });

  it('opens the database with every field of every row', async () => {
    const dependencies = createTestDependencies();
    await dependencies.databaseFiles.importFile(USER.uid, readFixture('database.sqlite'));

    const session = await openSession(dependencies, USER, 'en');

    expect(await readTables(session)).toMatchObject(expectedTables);
  });

  it('restores the backup with every setting and every field of every row', async () => {
    const { session } = await createTestSession();

    await restoreBackup(session, parseBackup(BACKUP_TEXT));

    expect(session.settingsStore.getState()).toMatchObject(expectedSettings);
    expect(await readTables(session)).toMatchObject(expectedTables);
  });

  it('reads amounts as thousandths, with an Arabic note, an excluded entry and a saved portion', () => {
    expect(parseBackup(BACKUP_TEXT).tables.transactions).toMatchObject([
      { amount: 12_500, note: 'شاي, "كبير" ☕', source: 'voice' },
      { amount: 80_000, excluded: true },
      { type: 'income', amount: 3_000_000, savedPortion: 1_200_000 },
      { amount: 15_000, source: 'split' },
    ]);
  });
});
