import type { Split, Transfer } from './group';
import { roundAmount, sumAmounts, type Amount } from './money';
import { calculateMemberTotals } from './split';

/** The subset search visits 2^n subsets of the non-zero balances. */
const MAX_SUBSET_SEARCH_SIZE = 12;

/** Positive when the member is owed money. */
interface Balance {
  memberId: string;
  amount: Amount;
}

/** Returns what `transfers` pay to the member, minus what the member pays. */
export function calculateNetReceipt(transfers: readonly Transfer[], memberId: string): Amount {
  const incoming = transfers.filter((transfer) => transfer.toMemberId === memberId);
  const outgoing = transfers.filter((transfer) => transfer.fromMemberId === memberId);
  return sumAmounts(incoming.map(({ amount }) => amount)) - sumAmounts(outgoing.map(({ amount }) => amount));
}

/** Returns the balances in `memberIds` order. They sum to 0. */
export function calculateBalances(
  memberIds: readonly string[],
  splits: readonly Split[],
  paidTransfers: readonly Transfer[]
): Balance[] {
  return Array.from(calculateMemberTotals(memberIds, splits), ([memberId, { paid, share }]) => ({
    memberId,
    amount: paid - share - calculateNetReceipt(paidTransfers, memberId),
  }));
}

/** Repeatedly matches the largest debtor with the largest creditor. The earlier balance wins a tie. */
function matchGreedily(balances: readonly Balance[]): Transfer[] {
  const remaining = balances.map((balance) => ({ ...balance }));
  const transfers: Transfer[] = [];
  while (remaining.some(({ amount }) => amount !== 0)) {
    const debtor = remaining.reduce((lowest, balance) => (balance.amount < lowest.amount ? balance : lowest));
    const creditor = remaining.reduce((highest, balance) => (balance.amount > highest.amount ? balance : highest));
    const amount = Math.min(-debtor.amount, creditor.amount);
    transfers.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amount });
    debtor.amount += amount;
    creditor.amount -= amount;
  }
  return transfers;
}

/** Bit i of a mask selects `balances[i]`. The masks are in ascending order, without the empty one. */
function listZeroSumMasks(balances: readonly Balance[]): number[] {
  const sumByMask = balances.reduce((sums, { amount }) => sums.concat(sums.map((sum) => sum + amount)), [0]);
  return sumByMask.flatMap((sum, mask) => (sum === 0 && mask !== 0 ? [mask] : []));
}

/** A zero-sum subset of k balances settles in k - 1 transfers, so the most subsets give the fewest transfers. */
function partitionIntoZeroSumSubsets(balances: readonly Balance[]): Balance[][] {
  const zeroSumMasks = listZeroSumMasks(balances);
  const partitionByMask = new Map<number, number[]>([[0, []]]);

  function findLargestPartition(mask: number): number[] {
    const cachedPartition = partitionByMask.get(mask);
    if (cachedPartition !== undefined) return cachedPartition;

    // Some subset must hold the first balance, so only those subsets are tried.
    const lowestBit = mask & -mask;
    const partition = zeroSumMasks
      .filter((subset) => (subset & mask) === subset && (subset & lowestBit) !== 0)
      .map((subset) => [subset, ...findLargestPartition(mask ^ subset)])
      .reduce((largest, candidate) => (candidate.length > largest.length ? candidate : largest));
    partitionByMask.set(mask, partition);
    return partition;
  }

  return findLargestPartition(2 ** balances.length - 1).map((subset) =>
    balances.filter((_, index) => (subset & (1 << index)) !== 0)
  );
}

/** Returns transfers that clear `balances`, which are in member order. The count is minimal up to 12 non-zero balances. */
export function calculateTransfers(balances: readonly Balance[]): Transfer[] {
  const total = sumAmounts(balances.map(({ amount }) => amount));
  if (total !== 0) throw new RangeError(`balances sum to ${total}, expected 0`);

  const nonZeroBalances = balances.filter(({ amount }) => amount !== 0);
  const greedyPlan = matchGreedily(nonZeroBalances);
  if (nonZeroBalances.length > MAX_SUBSET_SEARCH_SIZE) return greedyPlan;

  const subsetPlan = partitionIntoZeroSumSubsets(nonZeroBalances).flatMap(matchGreedily);
  return subsetPlan.length < greedyPlan.length ? subsetPlan : greedyPlan;
}

export function isSameTransfer(first: Transfer, second: Transfer): boolean {
  return (
    first.fromMemberId === second.fromMemberId &&
    first.toMemberId === second.toMemberId &&
    first.amount === second.amount
  );
}

/**
 * Rounds each amount to the currency and omits those that round to 0. This changes something only after a switch to a
 * currency with fewer decimals.
 */
export function roundTransfers<Item extends Transfer>(transfers: readonly Item[], currency: string): Item[] {
  return transfers
    .map((transfer) => ({ ...transfer, amount: roundAmount(transfer.amount, currency) }))
    .filter(({ amount }) => amount > 0);
}
