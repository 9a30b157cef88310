import { and, desc, eq } from 'drizzle-orm';

import type { Settlement } from '../../domain/group';
import type { Executor } from '../database';
import { settlements } from '../schema/groups';

/** The latest plan comes first. Status is no sort key, so a row keeps its position when it is marked paid. */
const PLAN_ORDER = [desc(settlements.planVersion), settlements.sortOrder];

export async function findSettlement(executor: Executor, id: string): Promise<Settlement | null> {
  return (await executor.select().from(settlements).where(eq(settlements.id, id)).get()) ?? null;
}

export function listSettlements(executor: Executor, groupId: string): Promise<Settlement[]> {
  return executor
    .select()
    .from(settlements)
    .where(eq(settlements.groupId, groupId))
    .orderBy(...PLAN_ORDER);
}

/** Returns the open settlements of every group. */
export function listOpenSettlements(executor: Executor): Promise<Settlement[]> {
  return executor
    .select()
    .from(settlements)
    .where(eq(settlements.status, 'open'))
    .orderBy(...PLAN_ORDER);
}

export async function replaceOpenSettlements(executor: Executor, groupId: string, rows: Settlement[]): Promise<void> {
  await executor.delete(settlements).where(and(eq(settlements.groupId, groupId), eq(settlements.status, 'open')));
  if (rows.length > 0) await executor.insert(settlements).values(rows);
}

export async function updateSettlementStatus(
  executor: Executor,
  id: string,
  changes: Pick<Settlement, 'status' | 'paidAt'>
): Promise<void> {
  await executor.update(settlements).set(changes).where(eq(settlements.id, id));
}
