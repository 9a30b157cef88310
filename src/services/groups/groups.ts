import type { Executor } from '../../../db/database';
import { deleteGroupRows, insertGroup, insertMember, listGroups, updateGroup } from '../../../db/queries/groups';
import { detachShareTransactions } from '../../../db/queries/splitExpenses';
import { SELF_NAME } from '../../../domain/api/parseMessage';
import type { GroupWithMembers, Member } from '../../../domain/group';
import { findGroupNameError } from '../../../domain/groupNames';
import { collapseWhitespace } from '../../../domain/text';
import type { Session } from '../session';
import { addMember } from './members';

async function assertValidGroupName(executor: Executor, id: string, name: string): Promise<void> {
  const otherNames = (await listGroups(executor)).filter((group) => group.id !== id).map((group) => group.name);
  const error = findGroupNameError(name, otherNames);
  if (error !== null) throw new RangeError(`Group name is invalid: error=${error}`);
}

/** The user is the first member, followed by `memberNames`. */
export async function createGroup(
  session: Session,
  executor: Executor,
  { name, memberNames }: { name: string; memberNames: readonly string[] }
): Promise<GroupWithMembers> {
  const { createId, clock } = session.dependencies;
  const group = {
    id: createId(),
    name: collapseWhitespace(name),
    createdAt: clock.getNow().toISOString(),
    planVersion: 0,
  };
  await assertValidGroupName(executor, group.id, name);
  await insertGroup(executor, group);

  const self = { id: createId(), groupId: group.id, name: SELF_NAME, isMe: true, isArchived: false, sortOrder: 0 };
  await insertMember(executor, self);
  const members: Member[] = [self];
  for (const memberName of memberNames) {
    members.push(await addMember(session, executor, { groupId: group.id, name: memberName }));
  }
  return { ...group, members };
}

export async function renameGroup(
  _session: Session,
  executor: Executor,
  { id, name }: { id: string; name: string }
): Promise<void> {
  await assertValidGroupName(executor, id, name);
  await updateGroup(executor, id, { name: collapseWhitespace(name) });
}

/** The user's shares were real spending, so they stay as ordinary transactions. */
export async function deleteGroup(_session: Session, executor: Executor, id: string): Promise<void> {
  await detachShareTransactions(executor, id);
  await deleteGroupRows(executor, id);
}
