import type { Executor } from '../../../db/database';
import { findGroup, listGroups } from '../../../db/queries/groups';
import { findSettlement, listOpenSettlements, listSettlements } from '../../../db/queries/settlements';
import { findSplitExpense, listSplitExpenses } from '../../../db/queries/splitExpenses';
import type { GroupWithMembers, SettlementDetail, SplitExpense } from '../../../domain/group';
import {
  createGroupOverview,
  createGroupSummary,
  listSettlementDetails,
  type GroupOverview,
  type GroupSummary,
} from '../../../domain/groupOverview';

export interface SplitExpenseDetail {
  expense: SplitExpense;
  group: GroupWithMembers;
}

export async function loadGroupSummaries(executor: Executor, currency: string): Promise<GroupSummary[]> {
  const openSettlements = await listOpenSettlements(executor);
  return (await listGroups(executor)).map((group) => createGroupSummary(group, openSettlements, currency));
}

export async function loadGroupOverview(
  executor: Executor,
  groupId: string,
  currency: string
): Promise<GroupOverview | null> {
  const group = await findGroup(executor, groupId);
  if (group === null) return null;

  const settlements = await listSettlements(executor, groupId);
  return createGroupOverview(group, settlements, await listSplitExpenses(executor, groupId), currency);
}

export async function loadSplitExpenseDetail(executor: Executor, id: string): Promise<SplitExpenseDetail | null> {
  const expense = await findSplitExpense(executor, id);
  const group = expense && (await findGroup(executor, expense.groupId));
  return expense && group && { expense, group };
}

export async function loadSettlementDetail(
  executor: Executor,
  id: string,
  currency: string
): Promise<SettlementDetail | null> {
  const settlement = await findSettlement(executor, id);
  const group = settlement && (await findGroup(executor, settlement.groupId));
  return settlement && group && (listSettlementDetails(group, [settlement], currency)[0] ?? null);
}
