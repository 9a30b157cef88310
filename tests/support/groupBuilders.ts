import { listMembers } from '../../db/queries/groups';
import { listLatestTransactions } from '../../db/queries/transactions';
import { toLocalDate } from '../../domain/calendar';
import { getMemberByName, listActiveMembers } from '../../domain/group';
import { createAmount, toMajorUnits } from '../../domain/money';
import { createGroup } from '../../src/services/groups/groups';
import { loadGroupOverview } from '../../src/services/groups/groupViews';
import { createSplitExpense } from '../../src/services/groups/splitExpenses';
import { markTransferPaid } from '../../src/services/groups/transfers';

/** Runs a `(session, executor, input)` service in its own database transaction. */
export function runService(session, service, input) {
  return session.database.write((executor) => service(session, executor, input));
}

export function addGroup(session, memberNames, name = 'Trip') {
  return runService(session, createGroup, { name, memberNames });
}

/** `payer` and `sharedBy` are names, and `amount` is in major units. By default the user pays for everyone, now. */
export async function addSplitExpense(session, group, options) {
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

export function readGroup(session, group) {
  const { currency } = session.settingsStore.getState();
  return session.database.read((executor) => loadGroupOverview(executor, group.id, currency));
}

export function readTransactions(session) {
  return session.database.read((executor) => listLatestTransactions(executor, 100));
}

/** Returns text such as "B→A 15 open". */
export function describeTransfer({ fromMember, toMember, amount, status }) {
  return `${fromMember.name}→${toMember.name} ${toMajorUnits(amount)} ${status}`;
}

export async function readTransfers(session, group) {
  return (await readGroup(session, group)).transfers.map(describeTransfer);
}

/** Marks the open transfer between two names paid, and returns its id. */
export async function payTransfer(session, group, fromName, toName) {
  const { openTransfers } = await readGroup(session, group);
  const { id } = openTransfers.find(
    ({ fromMember, toMember }) => fromMember.name === fromName && toMember.name === toName
  );
  await runService(session, markTransferPaid, id);
  return id;
}
