import {
  getMember,
  getSelfMember,
  type GroupWithMembers,
  type Member,
  type Settlement,
  type SettlementDetail,
  type SplitExpense,
} from './group';
import { sumAmounts, type Amount } from './money';
import { calculateNetReceipt, roundTransfers } from './settlement';
import { calculateMemberShare, calculateMemberTotals, type MemberTotals } from './split';

/**
 * The open transfers clear every balance, so a displayed balance is the net of the member's rounded open transfers.
 * Balances and transfers then agree in any currency, and a summary needs no expense rows.
 */
export interface GroupSummary extends GroupWithMembers {
  openTransfers: SettlementDetail[];
  /** Positive when the user is owed money. */
  selfBalance: Amount;
}

export interface MemberBreakdown extends MemberTotals {
  member: Member;
  /** Paid transfers from the member, minus paid transfers to the member. */
  repaid: Amount;
  balance: Amount;
}

export interface GroupOverview extends GroupSummary {
  /** Open and paid. */
  transfers: SettlementDetail[];
  expenses: SplitExpense[];
  totalSpent: Amount;
  /** The number of expenses that logged a share transaction. */
  selfShareCount: number;
  /** In member order, archived members included. */
  breakdowns: MemberBreakdown[];
}

/** Returns the group's own settlements, rounded to `currency`. */
export function listSettlementDetails(
  group: GroupWithMembers,
  settlements: readonly Settlement[],
  currency: string
): SettlementDetail[] {
  const ownSettlements = settlements.filter(({ groupId }) => groupId === group.id);
  return roundTransfers(ownSettlements, currency).map((settlement) => ({
    ...settlement,
    groupName: group.name,
    fromMember: getMember(group.members, settlement.fromMemberId),
    toMember: getMember(group.members, settlement.toMemberId),
  }));
}

export function createGroupSummary(
  group: GroupWithMembers,
  settlements: readonly Settlement[],
  currency: string
): GroupSummary {
  const openTransfers = listSettlementDetails(group, settlements, currency).filter(({ status }) => status === 'open');
  return { ...group, openTransfers, selfBalance: calculateNetReceipt(openTransfers, getSelfMember(group.members).id) };
}

export function createGroupOverview(
  group: GroupWithMembers,
  settlements: readonly Settlement[],
  expenses: SplitExpense[],
  currency: string
): GroupOverview {
  const summary = createGroupSummary(group, settlements, currency);
  const transfers = listSettlementDetails(group, settlements, currency);
  const paidTransfers = transfers.filter(({ status }) => status === 'paid');
  const memberIds = group.members.map(({ id }) => id);
  const breakdowns = Array.from(calculateMemberTotals(memberIds, expenses), ([memberId, totals]) => ({
    ...totals,
    member: getMember(group.members, memberId),
    repaid: 0 - calculateNetReceipt(paidTransfers, memberId),
    balance: calculateNetReceipt(summary.openTransfers, memberId),
  }));
  const selfId = getSelfMember(group.members).id;
  return {
    ...summary,
    transfers,
    expenses,
    breakdowns,
    selfShareCount: expenses.filter((expense) => calculateMemberShare(expense, selfId) > 0).length,
    totalSpent: sumAmounts(expenses.map(({ amount }) => amount)),
  };
}

/** Both totals are non-negative. Groups are not netted against each other. */
export function sumSelfBalances(summaries: readonly GroupSummary[]): { credit: Amount; debt: Amount } {
  return {
    credit: sumAmounts(summaries.map(({ selfBalance }) => Math.max(selfBalance, 0))),
    debt: sumAmounts(summaries.map(({ selfBalance }) => Math.max(-selfBalance, 0))),
  };
}
