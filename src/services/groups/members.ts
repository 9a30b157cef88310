import type { Executor } from '../../../db/database';
import { deleteMember, findMember, insertMember, listMembers, updateMember } from '../../../db/queries/groups';
import { listSettlements } from '../../../db/queries/settlements';
import { listSplits } from '../../../db/queries/splitExpenses';
import { listActiveMembers, type Member } from '../../../domain/group';
import { findByName, findMemberNameError } from '../../../domain/groupNames';
import { collapseWhitespace } from '../../../domain/text';
import { calculateNetReceipt, roundTransfers } from '../../../domain/settlement';
import type { Session } from '../session';

export type MemberRemoval = 'deleted' | 'archived' | 'hasBalance';

function assertValidMemberName(name: string, otherMembers: readonly Member[]): void {
  const otherNames = otherMembers.map((member) => member.name);
  const error = findMemberNameError(name, otherNames);
  if (error !== null) throw new RangeError(`Member name is invalid: error=${error}`);
}

export async function restoreMember(_session: Session, executor: Executor, id: string): Promise<void> {
  await updateMember(executor, id, { isArchived: false });
}

/** The name of an archived member restores that member. */
export async function addMember(
  session: Session,
  executor: Executor,
  { groupId, name }: { groupId: string; name: string }
): Promise<Member> {
  const members = await listMembers(executor, groupId);
  assertValidMemberName(name, listActiveMembers(members));

  const archivedMember = findByName(members, name);
  if (archivedMember !== undefined) {
    await restoreMember(session, executor, archivedMember.id);
    return { ...archivedMember, isArchived: false };
  }

  const member = {
    id: session.dependencies.createId(),
    groupId,
    name: collapseWhitespace(name),
    isMe: false,
    isArchived: false,
    sortOrder: Math.max(...members.map(({ sortOrder }) => sortOrder)) + 1,
  };
  await insertMember(executor, member);
  return member;
}

async function findEditableMember(executor: Executor, id: string): Promise<Member | null> {
  const member = await findMember(executor, id);
  if (member?.isMe) throw new RangeError(`memberId=${id} has isMe=true and cannot be renamed or removed`);
  return member;
}

export async function renameMember(
  _session: Session,
  executor: Executor,
  { id, name }: { id: string; name: string }
): Promise<void> {
  const member = await findEditableMember(executor, id);
  if (member === null) return;

  const otherMembers = (await listMembers(executor, member.groupId)).filter((other) => other.id !== id);
  assertValidMemberName(name, otherMembers);
  await updateMember(executor, id, { name: collapseWhitespace(name) });
}

/** Refuses while the member has a balance, and archives a member who appears in an expense or a transfer. */
export async function removeMember(session: Session, executor: Executor, id: string): Promise<MemberRemoval> {
  const member = await findEditableMember(executor, id);
  if (member === null) return 'deleted';

  const settlements = await listSettlements(executor, member.groupId);
  const openSettlements = settlements.filter(({ status }) => status === 'open');
  const { currency } = session.settingsStore.getState();
  if (calculateNetReceipt(roundTransfers(openSettlements, currency), id) !== 0) return 'hasBalance';

  const splits = await listSplits(executor, member.groupId);
  const isReferenced =
    splits.some(({ payerMemberId, sharedBy }) => payerMemberId === id || sharedBy.includes(id)) ||
    settlements.some(({ fromMemberId, toMemberId }) => fromMemberId === id || toMemberId === id);
  if (isReferenced) {
    await updateMember(executor, id, { isArchived: true });
    return 'archived';
  }
  await deleteMember(executor, id);
  return 'deleted';
}
