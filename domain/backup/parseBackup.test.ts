import { createBackup } from '../../src/services/backup/createBackup';
import { seedEveryTable } from '../../tests/support/everyTable';
import { createTestSession } from '../../tests/support/testSession';
import { MAX_AMOUNT } from '../money';
import { parseBackup } from './parseBackup';

let backupText;

beforeAll(async () => {
  const { session } = await createTestSession();
  await seedEveryTable(session);
  backupText = await createBackup(session);
});

function catchRefusal(text) {
  try {
    parseBackup(text);
  } catch ({ code, path }) {
    return { code, path };
  }
}

function editBackup(edit) {
  const backup = JSON.parse(backupText);
  edit(backup);
  return JSON.stringify(backup);
}

function replaceValue(path, value) {
  const keys = path.split('.');
  return editBackup((backup) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], backup)[keys.at(-1)] = value;
  });
}

describe('parseBackup', () => {
  it('reads a file that an editor saved with a byte order mark, indentation and CRLF', () => {
    const editedText = `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}\r\n`;

    expect(parseBackup(editedText)).toEqual(parseBackup(backupText));
  });

  it.each([
    ['an empty file', '', 'empty'],
    ['a CSV export', 'Date,Time,Type\r\n2027-04-01,12:00,Expense', 'foreign'],
    ['the JSON of another app', '{"version":1,"transactions":[]}', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['a newer version with other fields', '{"format":"qirsh-backup","version":2}', 'newerVersion'],
  ])('refuses %s', (_, text, code) => {
    expect(catchRefusal(text)).toMatchObject({ code });
  });

  it('reports a file cut at any index after its format name as truncated', () => {
    const codes = new Set();
    for (let length = 24; length < backupText.length; length += 7) {
      codes.add(catchRefusal(backupText.slice(0, length)).code);
    }

    expect([...codes]).toEqual(['truncated']);
  });

  it.each([
    ['settings.currency', 'ZZZ'],
    ['tables.settlements', undefined],
    ['tables.transactions.0.amount', 12.5],
    ['tables.transactions.0.amount', 0],
    ['tables.transactions.0.amount', '12500'],
    ['tables.transactions.0.amount', MAX_AMOUNT + 1],
    ['tables.transactions.0.savedPortion', 12_501],
    ['tables.transactions.0.localDate', '2027-02-30'],
    ['tables.splitExpenses.0.sharedBy', []],
    ['tables.chatMessages.1.attachments.0', { kind: 'video' }],
    ['tables.categories.9.name', null],
  ])('names the path of the invalid value %s = %j', (path, value) => {
    expect(catchRefusal(replaceValue(path, value))).toEqual({ code: 'invalidValue', path });
  });

  it.each([
    ['tables.transactions.0.categoryId', 'absent'],
    ['tables.transactions.0.messageId', 'absent'],
    ['tables.transactions.0.splitExpenseId', 'absent'],
    ['tables.categoryOverrides.0.categoryId', 'absent'],
    ['tables.queuedMessages.0.messageId', 'absent'],
    ['tables.members.1.groupId', 'absent'],
    ['tables.splitExpenses.0.payerMemberId', 'absent'],
    ['tables.splitExpenses.0.sharedBy', ['absent']],
    ['tables.settlements.0.toMemberId', 'absent'],
  ])('names the path of the broken reference %s', (path, value) => {
    expect(catchRefusal(replaceValue(path, value))).toEqual({ code: 'missingRow', path });
  });

  it('refuses a transaction id that occurs twice', () => {
    const text = editBackup(({ tables }) => tables.transactions.unshift(tables.transactions[0]));

    expect(catchRefusal(text)).toEqual({ code: 'duplicateRow', path: 'tables.transactions.1.id' });
  });

  it('refuses a file without the category "other"', () => {
    const text = editBackup(({ tables }) => tables.categories.splice(8, 1));

    expect(catchRefusal(text)).toEqual({ code: 'missingRow', path: 'tables.categories' });
  });

  it('refuses a group without the user', () => {
    expect(catchRefusal(replaceValue('tables.members.0.isMe', false))).toMatchObject({ code: 'missingRow' });
  });

  it('accepts a chat card whose entry was deleted', () => {
    expect(catchRefusal(editBackup(({ tables }) => tables.transactions.shift()))).toBeUndefined();
  });
});
