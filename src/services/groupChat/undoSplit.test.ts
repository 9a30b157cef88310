import { listChatHistory } from '../../../db/queries/chatMessages';
import { createAmount } from '../../../domain/money';
import {
  addGroup,
  addSplitExpense,
  readTransactions,
  readTransfers,
  runService,
} from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { appendReply } from '../chat/replies';
import { removeMember } from '../groups/members';
import { updateTransaction } from '../transaction/writeTransaction';
import { restoreSplit, undoSplit } from './undoSplit';

let session, group, location;

async function undoNewSplit(amount, shareChanges = {}) {
  const { id: splitExpenseId } = await addSplitExpense(session, group, { amount, excluded: true });
  const [share] = await readTransactions(session);
  await session.database.write((executor) => updateTransaction(session, executor, share.id, shareChanges));
  const reply = { text: 'Split', mood: 'happy', attachments: [{ kind: 'splitExpense', splitExpenseId }] };
  await session.database.write((executor) => appendReply(session, executor, reply, 'en'));
  const [{ message }] = await session.database.read((executor) => listChatHistory(executor, 1));
  location = { messageId: message.id, attachmentIndex: 0 };
  await runService(session, undoSplit, { ...location, splitExpenseId });
}

beforeEach(async () => {
  ({ session } = await createTestSession());
  group = await addGroup(session, ['Sam']);
  await undoNewSplit(30);
});

it('removes the share and the transfers on undo', async () => {
  expect(await readTransactions(session)).toEqual([]);
  expect(await readTransfers(session, group)).toEqual([]);
});

it('restores the share and the transfers once when called twice', async () => {
  await Promise.all([1, 2].map(() => runService(session, restoreSplit, location)));

  expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(15), excluded: true }]);
  expect(await readTransfers(session, group)).toEqual(['Sam→Me 15 open']);
});

it('restores shares of 15.25 after a change to a currency without decimals', async () => {
  await undoNewSplit(30.5);
  await session.settingsStore.update({ currency: 'JPY' });

  await runService(session, restoreSplit, location);

  expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(15.25) }]);
});

it('restores the category that the user gave the share', async () => {
  await undoNewSplit(30, { categoryId: 'fun' });

  await runService(session, restoreSplit, location);

  expect(await readTransactions(session)).toMatchObject([{ categoryId: 'fun' }]);
});

it('refuses to restore after a participant is deleted', async () => {
  await runService(session, removeMember, group.members[1].id);

  expect(await runService(session, restoreSplit, location)).toBe('membersMissing');
});
