import { addGroup, addSplitExpense, readGroup, runService } from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { applyRepayment } from './applyRepayment';

let session, group;

beforeEach(async () => {
  ({ session } = await createTestSession());
  group = await addGroup(session, ['Sam', 'Lina', 'Omar']);
  await addSplitExpense(session, group, { amount: 30, sharedBy: ['Me', 'Sam'] });
});

function reportRepayment(fromName, toName, amount) {
  const action = { kind: 'repayment', fromName, toName, amount };
  return runService(session, applyRepayment, { action, language: 'en' });
}

it.each([15, null])('offers the open transfer, without paying it, for amount=%s', async (amount) => {
  const { attachments } = await reportRepayment('Sam', 'Me', amount);

  const [{ id }] = (await readGroup(session, group)).openTransfers;
  expect(attachments).toEqual([{ kind: 'transferOffer', settlementId: id }]);
});

it.each([
  ['the amount differs', 'Sam', 'Me', 10],
  ['the direction is reversed', 'Me', 'Sam', 15],
])('states the open amount when %s', async (_condition, fromName, toName, amount) => {
  const reply = await reportRepayment(fromName, toName, amount);

  expect(reply.text).toContain('so I changed nothing. Tell me once it’s paid in full.\n\nIn Trip:\nSam owes you $15.');
  expect(reply.attachments).toEqual([{ kind: 'groupLink', groupId: group.id }]);
});

it('states the open transfer of a member who owes someone else', async () => {
  await addSplitExpense(session, group, { amount: 8, payer: 'Omar', sharedBy: ['Lina'] });

  expect((await reportRepayment('Lina', 'Me', 8)).text).toContain('Lina owes Omar $8.');
});

it('returns null for a payment to the user from a member with no open transfer', async () => {
  expect(await reportRepayment('Lina', 'Me', 15)).toBeNull();
});

it('reports that nothing is open between two other members', async () => {
  expect((await reportRepayment('Lina', 'Omar', 15)).text).toContain('Nothing is open between Lina and Omar');
});
