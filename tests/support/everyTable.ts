import { getTableName, is, Table } from 'drizzle-orm';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { saveCategoryOverride } from '../../db/queries/categoryOverrides';
import { listSettlements } from '../../db/queries/settlements';
import { createAmount } from '../../domain/money';
import { addCategory } from '../../src/services/categories/editCategories';
import { enqueueMessage } from '../../src/services/chat/enqueueMessage';
import { appendReply } from '../../src/services/chat/replies';
import { createGroup } from '../../src/services/groups/groups';
import { createSplitExpense } from '../../src/services/groups/splitExpenses';
import { markTransferPaid } from '../../src/services/groups/transfers';
import { addTransaction } from './builders';

const SCHEMA_DIRECTORY = join(__dirname, '../../db/schema');

/** Returns every table that db/schema exports, by its export name. */
export function loadSchemaTables() {
  const schemaExports = readdirSync(SCHEMA_DIRECTORY).flatMap((fileName) =>
    Object.entries(jest.requireActual(join(SCHEMA_DIRECTORY, fileName)))
  );
  return Object.fromEntries(schemaExports.filter(([, value]) => is(value, Table)));
}

/** Returns the raw column values of every table, in insertion order. */
export function readEveryTable(session) {
  return session.database.read(async (executor) => {
    const rowsByTableName = {};
    for (const tableName of Object.values(loadSchemaTables()).map(getTableName)) {
      rowsByTableName[tableName] = await executor.values(`select * from "${tableName}" order by rowid`);
    }
    return rowsByTableName;
  });
}

/** Adds a group in which A paid 45 for Me, A and B, and B has paid A back. */
export function addSettledPizza(session, categoryId = 'dining') {
  return session.database.write(async (executor) => {
    const group = await createGroup(session, executor, { name: 'Trip', memberNames: ['A', 'B'] });
    const [, memberA, memberB] = group.members;
    await createSplitExpense(session, executor, {
      groupId: group.id,
      payerMemberId: memberA.id,
      amount: createAmount(45),
      description: 'pizza',
      categoryId,
      sharedBy: group.members.map(({ id }) => id),
      occurredAt: '2027-04-01T08:00:00.000Z',
      localDate: '2027-04-01',
    });
    const settlements = await listSettlements(executor, group.id);
    await markTransferPaid(session, executor, settlements.find(({ fromMemberId }) => fromMemberId === memberB.id).id);
    return group;
  });
}

/** Puts rows into every table that a backup holds, through the app's own services. */
export async function seedEveryTable(session) {
  const category = await session.database.write((executor) =>
    addCategory(session, executor, { name: 'قهوة', kind: 'expense', icon: 'cafe', color: '#EA580C' })
  );
  const messageId = await enqueueMessage(session, { text: 'شاي ١٢٫٥', audioDurationSec: 3 });
  const tea = await addTransaction(session, {
    amount: createAmount(12.5),
    categoryId: category.id,
    note: 'شاي, "كبير" ☕',
    source: 'voice',
    messageId,
  });
  await addTransaction(session, { amount: createAmount(80), note: 'client taxi', excluded: true });
  await addTransaction(session, { type: 'income', amount: createAmount(3000), categoryId: 'salary' });
  await session.database.write(async (executor) => {
    await saveCategoryOverride(executor, 'شاي', category.id);
    const attachments = [{ kind: 'entry', transactionId: tea.id }];
    await appendReply(session, executor, { text: 'بالعافية', mood: 'happy', attachments }, 'ar', messageId);
  });
  return addSettledPizza(session);
}
