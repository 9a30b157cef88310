import { createAmount } from '../../../domain/money';
import { addGroup } from '../../../tests/support/groupBuilders';
import {
  respondUnclear,
  respondWithAction,
  respondWithCorrection,
  respondWithEntries,
} from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';
import { updateTransaction } from '../transaction/writeTransaction';
import { restoreEntry } from './undoEntry';

const respondWithUndo = respondWithAction({ kind: 'undo' });

async function createChatWithEntries(...texts) {
  const chat = await createTestChat();
  for (const text of texts) await chat.send(text);
  return chat;
}

async function createChatWithSplit() {
  const chat = await createTestChat();
  await addGroup(chat.session, ['Sam']);
  await chat.send('pizza 40 split', respondWithEntries({ intent: 'split', amount: 40, payer: 'Me' }));
  return chat;
}

describe('a correction', () => {
  it('changes the amount of the last entry and shows its card', async () => {
    const chat = await createChatWithEntries('tea', 'taxi');

    const reply = await chat.send('make that 25', respondWithCorrection({ amount: 25 }));

    const [tea, taxi] = await chat.listTransactions();
    expect([tea.amount, taxi.amount]).toEqual([createAmount(10), createAmount(25)]);
    expect(reply.attachments).toEqual([{ kind: 'entry', transactionId: taxi.id }]);
  });

  it('moves the entry to another date and keeps its time of day', async () => {
    const chat = await createChatWithEntries('tea');

    await chat.send('that was yesterday', respondWithCorrection({ date: '2027-03-31' }));

    expect(await chat.listTransactions()).toMatchObject([
      { localDate: '2027-03-31', occurredAt: '2027-03-31T09:00:00.000Z' },
    ]);
  });

  it('turns an expense into income when the new category is for income', async () => {
    const chat = await createChatWithEntries('acme');

    await chat.send('that was salary', respondWithCorrection({ category: 'salary' }));

    expect(await chat.listTransactions()).toMatchObject([{ type: 'income', categoryId: 'salary' }]);
  });

  it.each([
    ['a question', respondWithAction({ kind: 'remainingQuery', period: 'today' })],
    ['a message that was not understood', respondUnclear('notUnderstood')],
  ])('reaches the last entry past %s', async (_description, respond) => {
    const chat = await createChatWithEntries('tea');
    await chat.send('other text', respond);

    await chat.send('make that 25', respondWithCorrection({ amount: 25 }));

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(25) }]);
  });

  it.each([
    ['a plan', respondUnclear('plan', 'laptop')],
    ['an affordability question', respondWithAction({ kind: 'affordabilityQuery', amount: 80 })],
    ['a mismatched repayment', respondWithAction({ kind: 'repayment', fromName: 'Sam', toName: 'Me', amount: 5 })],
    ['a refused split', respondWithEntries({ intent: 'split', payer: 'Me', excludeNames: ['Sam'] })],
  ])('keeps the earlier entry when it follows %s', async (_description, respond) => {
    const chat = await createChatWithSplit();
    await chat.send('other text', respond);

    await chat.send('make that 50', respondWithCorrection({ amount: 50 }));

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(20) }]);
  });

  it.each(['taxi 30', 'تاكسي ٣٠'])('keeps the earlier entry when "%s" was not understood', async (text) => {
    const chat = await createChatWithEntries('rent');
    await chat.send(text, respondUnclear('notUnderstood'));

    await chat.send('make that 35', respondWithCorrection({ amount: 35 }));

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(10) }]);
  });

  it('moves a recategorized share back to the category of its split', async () => {
    const chat = await createChatWithSplit();
    const [{ id }] = await chat.listTransactions();
    await chat.session.database.write((executor) =>
      updateTransaction(chat.session, executor, id, { categoryId: 'fun' })
    );

    await chat.send('that was dining', respondWithCorrection({ category: 'dining' }));

    expect(await chat.listTransactions()).toMatchObject([{ categoryId: 'dining' }]);
  });

  it('changes nothing in an empty chat', async () => {
    const chat = await createTestChat();

    const reply = await chat.send('make that 25', respondWithCorrection({ amount: 25 }));

    expect(reply.text).toContain('nothing changed');
  });

  it('changes the share when the last entry is a split', async () => {
    const chat = await createChatWithSplit();

    await chat.send('make that 50', respondWithCorrection({ amount: 50 }));

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(25), source: 'split' }]);
  });
});

describe('undo', () => {
  it('deletes only the last entry, also when it is sent twice', async () => {
    const chat = await createChatWithEntries('tea', 'taxi');

    await chat.send('undo', respondWithUndo);
    await chat.send('undo', respondWithUndo);

    expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
  });

  it('keeps the earlier entry when it follows a question about an unlogged one', async () => {
    const chat = await createChatWithEntries('tea');
    await chat.send('bought a charger', respondUnclear('missingAmount', 'charger'));

    await chat.send('undo', respondWithUndo);

    expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
  });

  it('deletes a split with its share', async () => {
    const chat = await createChatWithSplit();

    await chat.send('undo', respondWithUndo);

    expect(await chat.listTransactions()).toEqual([]);
  });

  it('restores every field once when Restore is pressed twice', async () => {
    const chat = await createChatWithEntries('tea');
    const expectedTransactions = await chat.listTransactions();
    const reply = await chat.send('undo', respondWithUndo);
    const input = { messageId: reply.id, attachmentIndex: 0, ...reply.attachments[0] };

    await chat.session.database.write((executor) => restoreEntry(chat.session, executor, input));
    await chat.session.database.write((executor) => restoreEntry(chat.session, executor, input));

    expect(await chat.listTransactions()).toEqual(expectedTransactions);
  });
});
