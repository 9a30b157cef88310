import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupTables } from '../../domain/backup/format';
import type { RowCounts } from '../../domain/backup/summary';
import type { Executor } from '../database';
import { categories, categoryOverrides } from '../schema/categories';
import { chatMessages, queuedMessages } from '../schema/chat';
import { groups, members, settlements, splitExpenses } from '../schema/groups';
import { transactions } from '../schema/transactions';

// SQLite converts between rows and JSON here, so a statement passes one string across the native bridge. Binding or
// mapping each of a large history's million values in JavaScript would take many times longer.

const INSERT_BATCH_SIZE = 2000;

/** A parent table precedes the tables that refer to it. */
const TABLE_BY_NAME = {
  categories,
  categoryOverrides,
  chatMessages,
  queuedMessages,
  groups,
  members,
  splitExpenses,
  settlements,
  transactions,
} satisfies Record<keyof BackupTables, SQLiteTable>;
const TABLE_NAMES = Object.keys(TABLE_BY_NAME) as (keyof BackupTables)[];

/** Compiles only while the backup format has every column of every table. */
type TableRows = { [Name in keyof BackupTables]: (typeof TABLE_BY_NAME)[Name]['$inferSelect'][] };

function selectJsonValue(column: SQLiteColumn): SQL {
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`;
  return column.dataType === 'json' ? sql`json(${column})` : sql`${column}`;
}

/** Keeps insertion order, which queries use to break ties. */
async function serializeTable(executor: Executor, table: SQLiteTable): Promise<string> {
  const fields = Object.entries(getTableColumns(table)).map(([key, column]) => sql`${key}, ${selectJsonValue(column)}`);
  const [json] = await executor.get<[string]>(
    sql`select json_group_array(json_object(${sql.join(fields, sql`, `)}) order by rowid) from ${table}`
  );
  return json;
}

/** Returns the JSON text of a `BackupTables` value. */
export async function serializeTables(executor: Executor): Promise<string> {
  const fields: string[] = [];
  for (const name of TABLE_NAMES) fields.push(`"${name}":${await serializeTable(executor, TABLE_BY_NAME[name])}`);
  return `{${fields.join(',')}}`;
}

/** The batch is materialized as JSONB, because json_each would render and parse `value` again for every column. */
async function insertRows(executor: Executor, table: SQLiteTable, rows: Record<string, unknown>[]): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const columnValues = sql.raw(keys.map((_, index) => `fields ->> ${index}`).join(', '));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE).map((row) => keys.map((key) => row[key]));
    const batchQuery = sql`select jsonb(value) as fields from json_each(${JSON.stringify(batch)})`;
    await executor
      .insert(table)
      .select(sql`with batch as materialized (${batchQuery}) select ${columnValues} from batch`);
  }
}

export async function replaceTables(executor: Executor, tables: TableRows): Promise<void> {
  for (const name of [...TABLE_NAMES].reverse()) await executor.delete(TABLE_BY_NAME[name]);
  for (const name of TABLE_NAMES) await insertRows(executor, TABLE_BY_NAME[name], tables[name]);
}

export async function countRows(executor: Executor): Promise<RowCounts> {
  return {
    transactionCount: await executor.$count(transactions),
    messageCount: await executor.$count(chatMessages),
    groupCount: await executor.$count(groups),
  };
}
