import type { Executor } from '../../db/database';
import { listMembers } from '../../db/queries/groups';
import { listLatestTransactions } from '../../db/queries/transactions';
import { toLocalDate } from '../../domain/calendar';
import {
  getMemberByName,
  listActiveMembers,
  type Group,
  type SettlementDetail,
  type SplitExpenseFields,
} from '../../domain/group';
import { createAmount, toMajorUnits } from '../../domain/money';
import { createGroup } from '../../src/services/groups/groups';
import { loadGroupOverview } from '../../src/services/groups/groupViews';
import { createSplitExpense } from '../../src/services/groups/splitExpenses';
import { markTransferPaid } from '../../src/services/groups/transfers';
import type { Session } from '../../src/services/session';

interface ExpenseOptions extends Partial<SplitExpenseFields> {
  /** In major units. */
  amount: number;
  /** A member name, as are the elements of `sharedBy`. */
  payer?: string;
  excluded?: boolean;
}

/** Runs a `(session, executor, input)` service in its own database transaction. */
export function runService<Input, Result>(
  session: Session,
  service: (session: Session, executor: Executor, input: Input) => Promise<Result>,
  input: Input
) {
  return session.database.write((executor) => service(session, executor, input));
}

export function addGroup(session: Session, memberNames: readonly string[], name = 'Trip') {
  return runService(session, createGroup, { name, memberNames });
}

/** By default the user pays for everyone, now. */
export async function addSplitExpense(session: Session, group: Group, options: ExpenseOptions) {
  const { amount, payer = 'Me', sharedBy, ...fields } = options;
  const members = await session.database.read((executor) => listMembers(executor, group.id));
  const participants = sharedBy?.map((name) => getMemberByName(members, name)) ?? listActiveMembers(members);
  const occurredAt = new Date(fields.occurredAt ?? session.dependencies.clock.getNow());
  return runService(session, createSplitExpense, {
    groupId: group.id,
    amount: createAmount(amount),
    payerMemberId: getMemberByName(members, payer).id,
    sharedBy: participants.map(({ id }) => id),
    description: 'pizza',
    categoryId: 'dining',
    ...fields,
    occurredAt: occurredAt.toISOString(),
    localDate: toLocalDate(occurredAt),
  });
}

export function readGroup(session: Session, group: Group) {
  const { currency } = session.settingsStore.getState();
  return session.database.read((executor) => loadGroupOverview(executor, group.id, currency));
}

export function readTransactions(session: Session) {
  return session.database.read((executor) => listLatestTransactions(executor, 100));
}

/** Returns text such as "B→A 15 open". */
function describeTransfer({ fromMember, toMember, amount, status }: SettlementDetail) {
  return `${fromMember.name}→${toMember.name} ${toMajorUnits(amount)} ${status}`;
}

export async function readTransfers(session: Session, group: Group) {
  return (await readGroup(session, group))?.transfers.map(describeTransfer);
}

/** Marks the open transfer between two names paid, and returns its id. */
export async function payTransfer(session: Session, group: Group, fromName: string, toName: string) {
  const transfer = (await readGroup(session, group))?.openTransfers.find(
    ({ fromMember, toMember }) => fromMember.name === fromName && toMember.name === toName
  );
  if (transfer === undefined) throw new Error(`No open transfer has fromName=${fromName} and toName=${toName}`);
  await runService(session, markTransferPaid, transfer.id);
  return transfer.id;
}
