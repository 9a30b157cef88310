import { desc, eq, sql } from 'drizzle-orm';

import type { Group, GroupWithMembers, Member } from '../../domain/group';
import type { Executor } from '../database';
import { groups, members, settlements, splitExpenses } from '../schema/groups';

export function listMembers(executor: Executor, groupId: string): Promise<Member[]> {
  return executor.select().from(members).where(eq(members.groupId, groupId)).orderBy(members.sortOrder);
}

export async function findGroup(executor: Executor, id: string): Promise<GroupWithMembers | null> {
  const group = await executor.select().from(groups).where(eq(groups.id, id)).get();
  return group === undefined ? null : { ...group, members: await listMembers(executor, id) };
}

/** Returns the groups newest first. */
export async function listGroups(executor: Executor): Promise<GroupWithMembers[]> {
  const allGroups = await executor
    .select()
    .from(groups)
    .orderBy(desc(groups.createdAt), desc(sql`rowid`));
  const allMembers = await executor.select().from(members).orderBy(members.sortOrder);
  return allGroups.map((group) => ({ ...group, members: allMembers.filter(({ groupId }) => groupId === group.id) }));
}

export async function insertGroup(executor: Executor, group: Group): Promise<void> {
  await executor.insert(groups).values(group);
}

export async function updateGroup(
  executor: Executor,
  id: string,
  changes: Partial<Pick<Group, 'name' | 'planVersion'>>
): Promise<void> {
  await executor.update(groups).set(changes).where(eq(groups.id, id));
}

/** Also deletes the group's members, expenses and settlements, and the transactions that still reference an expense. */
export async function deleteGroupRows(executor: Executor, id: string): Promise<void> {
  await executor.delete(settlements).where(eq(settlements.groupId, id));
  await executor.delete(splitExpenses).where(eq(splitExpenses.groupId, id));
  await executor.delete(groups).where(eq(groups.id, id));
}

export async function findMember(executor: Executor, id: string): Promise<Member | null> {
  return (await executor.select().from(members).where(eq(members.id, id)).get()) ?? null;
}

export async function insertMember(executor: Executor, member: Member): Promise<void> {
  await executor.insert(members).values(member);
}

export async function updateMember(
  executor: Executor,
  id: string,
  changes: Partial<Pick<Member, 'name' | 'isArchived'>>
): Promise<void> {
  await executor.update(members).set(changes).where(eq(members.id, id));
}

export async function deleteMember(executor: Executor, id: string): Promise<void> {
  await executor.delete(members).where(eq(members.id, id));
}
