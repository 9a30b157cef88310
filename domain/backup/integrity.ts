import { isSeededCategoryId, OTHER_CATEGORY_ID } from '../category';
import { BackupError, type BackupErrorCode } from './backupError';
import type { BackupTables } from './format';

type Row<Name extends keyof BackupTables> = BackupTables[Name][number];

/** Returns assertions over one table's rows. Each throws a `BackupError` for the first row that fails. */
function createRowAssertions<Name extends keyof BackupTables>(
  tables: BackupTables,
  tableName: Name
): {
  assertEach(code: BackupErrorCode, column: keyof Row<Name> & string, isValid: (row: Row<Name>) => boolean): void;
  assertUnique(column: keyof Row<Name> & string): Set<unknown>;
  assertReference(column: keyof Row<Name> & string, parentIds: Set<unknown>): void;
} {
  const rows: Row<Name>[] = tables[tableName];

  function assertEach(code: BackupErrorCode, column: string, isValid: (row: Row<Name>) => boolean): void {
    const index = rows.findIndex((row) => !isValid(row));
    if (index !== -1) throw new BackupError(code, `tables.${tableName}.${index}.${column}`);
  }

  return {
    assertEach,
    assertUnique(column) {
      const values = new Set<unknown>();
      assertEach('duplicateRow', column, (row) => {
        const isDuplicate = row[column] !== null && values.has(row[column]);
        values.add(row[column]);
        return !isDuplicate;
      });
      return values;
    },
    assertReference: (column, parentIds) =>
      assertEach('missingRow', column, (row) => row[column] === null || parentIds.has(row[column])),
  };
}

/** Returns the category ids. */
function assertCategoryIntegrity(tables: BackupTables): Set<unknown> {
  const categories = createRowAssertions(tables, 'categories');
  const categoryIds = categories.assertUnique('id');
  if (!categoryIds.has(OTHER_CATEGORY_ID)) throw new BackupError('missingRow', 'tables.categories');
  categories.assertEach('invalidValue', 'name', ({ id, name }) => name !== null || isSeededCategoryId(id));

  const overrides = createRowAssertions(tables, 'categoryOverrides');
  overrides.assertUnique('normalizedNote');
  overrides.assertReference('categoryId', categoryIds);
  return categoryIds;
}

/** Returns the message ids. Attachments are not followed, because a card outlives its deleted entry. */
function assertChatIntegrity(tables: BackupTables): Set<unknown> {
  const messages = createRowAssertions(tables, 'chatMessages');
  messages.assertUnique('sequence');
  const messageIds = messages.assertUnique('id');

  const queue = createRowAssertions(tables, 'queuedMessages');
  queue.assertUnique('sequence');
  queue.assertUnique('messageId');
  queue.assertReference('messageId', messageIds);
  return messageIds;
}

/** Returns the split expense ids. */
function assertGroupIntegrity(tables: BackupTables, categoryIds: Set<unknown>): Set<unknown> {
  const groups = createRowAssertions(tables, 'groups');
  const groupIds = groups.assertUnique('id');
  const groupIdsWithUser = new Set(tables.members.filter(({ isMe }) => isMe).map(({ groupId }) => groupId));
  groups.assertEach('missingRow', 'id', ({ id }) => groupIdsWithUser.has(id));

  const members = createRowAssertions(tables, 'members');
  members.assertUnique('id');
  members.assertReference('groupId', groupIds);
  const groupIdByMemberId = new Map(tables.members.map(({ id, groupId }) => [id, groupId]));

  function isMember(memberId: string, groupId: string): boolean {
    return groupIdByMemberId.get(memberId) === groupId;
  }

  const settlements = createRowAssertions(tables, 'settlements');
  settlements.assertUnique('id');
  settlements.assertEach('missingRow', 'fromMemberId', (row) => isMember(row.fromMemberId, row.groupId));
  settlements.assertEach('missingRow', 'toMemberId', (row) => isMember(row.toMemberId, row.groupId));

  const expenses = createRowAssertions(tables, 'splitExpenses');
  expenses.assertReference('categoryId', categoryIds);
  expenses.assertEach('missingRow', 'payerMemberId', (row) => isMember(row.payerMemberId, row.groupId));
  expenses.assertEach('missingRow', 'sharedBy', (row) => row.sharedBy.every((id) => isMember(id, row.groupId)));
  expenses.assertEach('invalidValue', 'sharedBy', ({ sharedBy }) => new Set(sharedBy).size === sharedBy.length);
  return expenses.assertUnique('id');
}

/** Checks the rules that span fields or rows, so that a damaged file is refused before the user is asked to restore it. */
export function assertBackupIntegrity(tables: BackupTables): void {
  const categoryIds = assertCategoryIntegrity(tables);
  const messageIds = assertChatIntegrity(tables);
  const splitExpenseIds = assertGroupIntegrity(tables, categoryIds);

  const transactions = createRowAssertions(tables, 'transactions');
  transactions.assertUnique('id');
  transactions.assertUnique('splitExpenseId');
  transactions.assertReference('categoryId', categoryIds);
  transactions.assertReference('messageId', messageIds);
  transactions.assertReference('splitExpenseId', splitExpenseIds);
  transactions.assertEach('invalidValue', 'savedPortion', ({ savedPortion, amount }) => savedPortion <= amount);
}
