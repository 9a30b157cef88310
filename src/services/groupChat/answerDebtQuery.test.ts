import { addGroup, addSplitExpense, payTransfer, runService } from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { answerDebtQuery } from './answerDebtQuery';

let session;

beforeEach(async () => {
  ({ session } = await createTestSession());
});

async function readAnswer() {
  return (await runService(session, answerDebtQuery, 'en')).text;
}

it("lists credits before debts across groups, and omits other people's transfers", async () => {
  await addSplitExpense(session, await addGroup(session, ['Sam'], 'Flat'), { amount: 30 });
  await addSplitExpense(session, await addGroup(session, ['Lina', 'Omar'], 'Trip'), { amount: 60, payer: 'Lina' });

  expect(await readAnswer()).toBe(
    'You’re owed $15, and you owe $20.\n\nIn Flat:\nSam owes you $15.\n\nIn Trip:\nYou owe Lina $20.'
  );
});

it('omits paid transfers', async () => {
  const group = await addGroup(session, ['Sam']);
  await addSplitExpense(session, group, { amount: 30 });
  await payTransfer(session, group, 'Sam', 'Me');

  expect(await readAnswer()).toContain('Nobody owes you, and you owe nobody.');
});

it('suggests a split sentence when there is no group', async () => {
  expect(await readAnswer()).toContain('split with Sam');
});
