import type { Split, SplitExpense } from './group';
import { getMinorUnit, roundAmount, type Amount } from './money';

interface Share {
  memberId: string;
  amount: Amount;
}

export interface MemberTotals {
  paid: Amount;
  /** Includes the remainders that the member absorbed as a payer who did not share. */
  share: Amount;
}

/** Rounds the equal share down to the currency's exponent. `amount` must be a multiple of the minor unit. */
export function divideEqually({ amount, currency, sharedBy }: Split): { equalShare: Amount; remainder: Amount } {
  if (sharedBy.length === 0) throw new RangeError('sharedBy must hold at least 1 member id');
  const remainder = amount % (sharedBy.length * getMinorUnit(currency));
  return { equalShare: (amount - remainder) / sharedBy.length, remainder };
}

/** The payer's share includes the remainder. Returns 0 for a member who does not share. */
export function calculateMemberShare(split: Split, memberId: string): Amount {
  if (!split.sharedBy.includes(memberId)) return 0;
  const { equalShare, remainder } = divideEqually(split);
  return memberId === split.payerMemberId ? equalShare + remainder : equalShare;
}

/** Returns the shares in `sharedBy` order. */
export function calculateShares(split: Split): Share[] {
  return split.sharedBy.map((memberId) => ({ memberId, amount: calculateMemberShare(split, memberId) }));
}

/** A new amount is rounded to `currency` and split in it. The amount of `previous` keeps its own currency. */
export function resolveSplitAmount(
  amount: Amount,
  currency: string,
  previous: SplitExpense | null
): Pick<Split, 'amount' | 'currency'> {
  if (previous?.amount === amount) return { amount, currency: previous.currency };
  return { amount: roundAmount(amount, currency), currency };
}

export function isSameSplit(first: Split, second: Split): boolean {
  return (
    first.amount === second.amount &&
    first.currency === second.currency &&
    first.payerMemberId === second.payerMemberId &&
    first.sharedBy.length === second.sharedBy.length &&
    first.sharedBy.every((memberId) => second.sharedBy.includes(memberId))
  );
}

/** The result has one entry for each of `memberIds`, in the same order. */
export function calculateMemberTotals(
  memberIds: readonly string[],
  splits: readonly Split[]
): Map<string, MemberTotals> {
  const totalsByMemberId = new Map(memberIds.map((memberId) => [memberId, { paid: 0, share: 0 }]));

  function getTotals(memberId: string): MemberTotals {
    const totals = totalsByMemberId.get(memberId);
    if (totals === undefined) throw new RangeError(`memberId=${memberId} is not in memberIds`);
    return totals;
  }

  for (const split of splits) {
    const { equalShare, remainder } = divideEqually(split);
    const payerTotals = getTotals(split.payerMemberId);
    payerTotals.paid += split.amount;
    payerTotals.share += remainder;
    for (const memberId of split.sharedBy) getTotals(memberId).share += equalShare;
  }
  return totalsByMemberId;
}
