import type { Executor } from '../../../db/database';
import { findGroup, updateGroup } from '../../../db/queries/groups';
import {
  findSettlement,
  listSettlements,
  replaceOpenSettlements,
  updateSettlementStatus,
} from '../../../db/queries/settlements';
import { listSplits } from '../../../db/queries/splitExpenses';
import type { Settlement } from '../../../domain/group';
import { calculateBalances, calculateTransfers, isSameTransfer } from '../../../domain/settlement';
import type { Session } from '../session';

/** Replaces the group's open transfers with a plan that clears the balances left after its paid transfers. */
export async function recomputeTransfers(session: Session, executor: Executor, groupId: string): Promise<void> {
  const group = await findGroup(executor, groupId);
  if (group === null) throw new RangeError(`groupId=${groupId} does not exist`);

  const settlements = await listSettlements(executor, groupId);
  const openSettlements = settlements.filter(({ status }) => status === 'open');
  const balances = calculateBalances(
    group.members.map(({ id }) => id),
    await listSplits(executor, groupId),
    settlements.filter(({ status }) => status === 'paid')
  );

  const planVersion = group.planVersion + 1;
  const plan = calculateTransfers(balances).map((transfer, sortOrder): Settlement => ({
    ...transfer,
    // An unchanged transfer keeps its id, so an offer in the chat to mark it paid stays valid.
    id: openSettlements.find((open) => isSameTransfer(open, transfer))?.id ?? session.dependencies.createId(),
    groupId,
    status: 'open',
    paidAt: null,
    planVersion,
    sortOrder,
  }));
  await replaceOpenSettlements(executor, groupId, plan);
  await updateGroup(executor, groupId, { planVersion });
}

/** Changes no other transfer. Does nothing unless the transfer is open. */
export async function markTransferPaid(session: Session, executor: Executor, id: string): Promise<void> {
  const settlement = await findSettlement(executor, id);
  if (settlement?.status !== 'open') return;

  const paidAt = session.dependencies.clock.getNow().toISOString();
  await updateSettlementStatus(executor, id, { status: 'paid', paidAt });
}

/** Reopens a transfer of the current plan. One of an earlier plan no longer fits, so the plan is recomputed. */
export async function undoTransferPayment(session: Session, executor: Executor, id: string): Promise<void> {
  const settlement = await findSettlement(executor, id);
  if (settlement?.status !== 'paid') return;

  await updateSettlementStatus(executor, id, { status: 'open', paidAt: null });
  const group = await findGroup(executor, settlement.groupId);
  if (group?.planVersion !== settlement.planVersion) await recomputeTransfers(session, executor, settlement.groupId);
}
