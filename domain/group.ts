import type { LocalDate } from './calendar';
import { findByName } from './groupNames';
import type { Amount } from './money';

export const SETTLEMENT_STATUSES = ['open', 'paid'] as const;

export interface Group {
  id: string;
  name: string;
  createdAt: string;
  /** Incremented each time the open transfers are recomputed. */
  planVersion: number;
}

export interface Member {
  id: string;
  groupId: string;
  /** `SELF_NAME` for the user. */
  name: string;
  isMe: boolean;
  /** An archived member stays on earlier expenses and transfers, and is not part of "everyone". */
  isArchived: boolean;
  sortOrder: number;
}

export interface GroupWithMembers extends Group {
  /** In member order, archived members included. */
  members: Member[];
}

/** The fields that determine each member's share. */
export interface Split {
  payerMemberId: string;
  amount: Amount;
  /** The currency when the amount was entered. Shares round to its exponent, so a currency change moves no balance. */
  currency: string;
  /** Member ids. */
  sharedBy: string[];
}

export interface SplitExpense extends Split {
  id: string;
  groupId: string;
  description: string;
  categoryId: string;
  /** An ISO instant in UTC. */
  occurredAt: string;
  localDate: LocalDate;
}

/** The fields that a user can edit. */
export type SplitExpenseFields = Omit<SplitExpense, 'id' | 'groupId' | 'currency'>;

export interface Transfer {
  fromMemberId: string;
  toMemberId: string;
  amount: Amount;
}

/** A stored transfer. */
export interface Settlement extends Transfer {
  id: string;
  groupId: string;
  status: (typeof SETTLEMENT_STATUSES)[number];
  paidAt: string | null;
  /** The group's `planVersion` when the transfer was computed. */
  planVersion: number;
  /** The index within its plan. */
  sortOrder: number;
}

/** A settlement with the rows that it references. */
export interface SettlementDetail extends Settlement {
  groupName: string;
  fromMember: Member;
  toMember: Member;
}

export function listActiveMembers(members: readonly Member[]): Member[] {
  return members.filter((member) => !member.isArchived);
}

export function getMember(members: readonly Member[], id: string): Member {
  const member = members.find((candidate) => candidate.id === id);
  if (member === undefined) throw new RangeError(`memberId=${id} is not a member of the group`);
  return member;
}

export function getMemberByName(members: readonly Member[], name: string): Member {
  const member = findByName(members, name);
  if (member === undefined) throw new RangeError(`name=${name} is not a member of the group`);
  return member;
}

export function getSelfMember(members: readonly Member[]): Member {
  const member = members.find((candidate) => candidate.isMe);
  if (member === undefined) throw new RangeError('members has no member with isMe=true');
  return member;
}
