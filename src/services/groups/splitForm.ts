import type { Executor } from '../../../db/database';
import { findGroup } from '../../../db/queries/groups';
import type { GroupWithMembers, SplitExpense } from '../../../domain/group';
import { toSplitExpenseFields, type SplitFormOutput } from '../../../domain/splitForm';
import type { Session } from '../session';
import { loadSplitExpenseDetail } from './groupViews';
import { createSplitExpense, updateSplitExpense } from './splitExpenses';

export interface SplitFormData {
  group: GroupWithMembers;
  /** Null when the form adds an expense. */
  expense: SplitExpense | null;
}

export async function loadSplitFormData(
  executor: Executor,
  groupId: string,
  splitExpenseId: string | undefined
): Promise<SplitFormData | null> {
  if (splitExpenseId !== undefined) return loadSplitExpenseDetail(executor, splitExpenseId);
  const group = await findGroup(executor, groupId);
  return group && { group, expense: null };
}

export function saveSplitForm(
  session: Session,
  executor: Executor,
  { group, expense, output }: SplitFormData & { output: SplitFormOutput }
): Promise<SplitExpense | null> {
  const fields = toSplitExpenseFields(output, expense, session.dependencies.clock.getNow());
  return expense === null
    ? createSplitExpense(session, executor, { ...fields, groupId: group.id })
    : updateSplitExpense(session, executor, { id: expense.id, changes: fields });
}
