import { deleteTransaction } from '../../../db/queries/transactions';
import { respondWithCorrection, respondWithEntries } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';
import { updateTransaction } from '../transaction/writeTransaction';
import { CHAT_PAGE_SIZE, loadChatPage, loadGrowingChatPage } from './chatPage';

it('returns the newest rows, oldest first, and reports that older ones exist', async () => {
  const chat = await createTestChat();
  await chat.queueOffline('first', 'second', 'third');

  const page = await chat.session.database.read((executor) => loadChatPage(executor, 2));

  expect(page.rows.map(({ message }) => message.text)).toEqual(['second', 'third']);
  expect(page.hasOlderRows).toBe(true);
});

it('puts a separator on the first message of each local day', async () => {
  const chat = await createTestChat({ now: '2027-04-01T23:59:00+03:00' });
  await chat.send('tea');
  chat.dependencies.clock.setNow('2027-04-02T00:01:00+03:00');
  await chat.send('taxi');

  expect((await chat.listRows()).map(({ separatorDate }) => separatorDate)).toEqual([
    '2027-04-01',
    null,
    '2027-04-02',
    null,
  ]);
});

it('puts no separator around a voice note from an earlier day', async () => {
  const chat = await createTestChat({ now: '2027-04-02T10:00:00+03:00' });
  await chat.send('tea');

  await chat.queue.send({ text: 'taxi', audioDurationSec: 3, sentAt: new Date('2027-04-01T10:00:00+03:00') });
  await chat.queue.flush();

  expect((await chat.listRows()).map(({ separatorDate }) => separatorDate)).toEqual(['2027-04-02', null, null, null]);
});

it('shows an entry as it is after an edit', async () => {
  const chat = await createTestChat();
  const [{ transactionId }] = (await chat.send('tea')).attachments;

  await chat.session.database.write((executor) =>
    updateTransaction(chat.session, executor, transactionId, { amount: 7000 })
  );

  expect((await chat.listRows())[1].entries).toMatchObject([{ transaction: { amount: 7000 } }]);
});

it('omits an entry after it is deleted', async () => {
  const chat = await createTestChat();
  const [{ transactionId }] = (await chat.send('tea')).attachments;

  await chat.session.database.write((executor) => deleteTransaction(executor, transactionId));

  expect((await chat.listRows())[1].entries).toEqual([]);
});

it('marks only the corrected card as superseded', async () => {
  const chat = await createTestChat();
  await chat.send('tea and taxi', respondWithEntries({ note: 'tea' }, { note: 'taxi' }));

  await chat.send('make that 25', respondWithCorrection({ amount: 25 }));

  expect((await chat.listRows()).map(({ supersededIndexes }) => supersededIndexes)).toEqual([[], [1], [], []]);
});

describe('loadGrowingChatPage', () => {
  async function loadPageTexts(messageCount) {
    const chat = await createTestChat();
    await chat.queueOffline(...Array.from({ length: messageCount }, (_, index) => `message ${index + 1}`));
    const { rows } = await chat.session.database.read((executor) => loadGrowingChatPage(executor, CHAT_PAGE_SIZE));
    return rows.map(({ message }) => message.text);
  }

  it('keeps the same first row when a message is added', async () => {
    const texts = await loadPageTexts(65);

    expect(await loadPageTexts(66)).toEqual([...texts, 'message 66']);
  });

  it('returns to its minimum length at a multiple of the page size', async () => {
    expect(await loadPageTexts(3 * CHAT_PAGE_SIZE)).toHaveLength(CHAT_PAGE_SIZE);
  });
});
