import { categories } from '../../../db/schema/categories';
import { createAmount } from '../../../domain/money';
import { createDailyCapSettings } from '../../../tests/support/builders';
import { respondWithAction, respondWithEntries } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';
import { enReplyTemplates } from '../../locales/replies/en';
import { createGroup } from '../groups/groups';
import { updateTransaction } from '../transaction/writeTransaction';

const PETS_CATEGORY = { id: 'pets-id', name: 'Pets', kind: 'expense', icon: 'paw', color: '#000000', sortOrder: 20 };

it('replies to 20 on groceries with a happy card and the 30 left today', async () => {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });

  const reply = await chat.send('groceries 20', respondWithEntries({ amount: 20, category: 'groceries' }));

  const [transaction] = await chat.listTransactions();
  expect(transaction).toMatchObject({ amount: createAmount(20), source: 'text', messageId: reply.replyToId });
  expect(reply).toMatchObject({ mood: 'happy', attachments: [{ kind: 'entry', transactionId: transaction.id }] });
  expect(reply.text).toMatch(/\$30 left today\.$/);
});

it('says that a refund leaves a daily cap unchanged', async () => {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });

  const reply = await chat.send('refund 100', respondWithEntries({ intent: 'income', category: 'other' }));

  expect(reply.text).toMatch(/Your daily cap stays the same\.$/);
});

it('gives each of 3 entries its own card, in text order, equal entries included', async () => {
  const chat = await createTestChat();
  const entries = [{ note: 'tea' }, { note: 'tea' }, { note: 'gift', intent: 'income', category: 'other' }];

  const reply = await chat.send('tea 10, tea 10, gift 10', respondWithEntries(...entries));

  const transactions = await chat.listTransactions();
  expect(transactions.map(({ note }) => note)).toEqual(['tea', 'tea', 'gift']);
  expect(reply.attachments.map(({ transactionId }) => transactionId)).toEqual(transactions.map(({ id }) => id));
  expect(reply.text).toContain('3 entries logged.');
});

it('logs a personal entry and a split from one message', async () => {
  const chat = await createTestChat();
  await chat.session.database.write((executor) =>
    createGroup(chat.session, executor, { name: 'Flat', memberNames: ['Sam'] })
  );

  const reply = await chat.send(
    'tea 10, pizza 40 split',
    respondWithEntries({}, { intent: 'split', amount: 40, payer: 'Me' })
  );

  expect(reply.attachments.map(({ kind }) => kind)).toEqual(['entry', 'splitExpense']);
  expect((await chat.listTransactions()).map(({ amount }) => amount)).toEqual([createAmount(10), createAmount(20)]);
});

it('marks an entry from a transcript with source voice', async () => {
  const chat = await createTestChat();

  await chat.queue.send({ text: 'coffee ten', audioDurationSec: 3 });
  await chat.queue.flush();

  expect(await chat.listTransactions()).toMatchObject([{ source: 'voice' }]);
});

it('uses a line without teasing for a health cost that exceeds the allowance', async () => {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });

  const reply = await chat.send('dentist', respondWithEntries({ amount: 200, category: 'health' }));

  const healthTexts = enReplyTemplates.health.map((template) => template({ amount: '$200', item: 'Dentist' }));
  expect(healthTexts.map((text) => `${text} $150 over for today.`)).toContain(reply.text);
  expect(reply.mood).toBe('concerned');
});

it('replies in Arabic to an Arabic message under an English interface', async () => {
  const chat = await createTestChat();

  const reply = await chat.send('قهوة 10');

  expect(reply.language).toBe('ar');
  expect(reply.text).not.toMatch(/[a-z]/i);
});

it('replies to a bare number in the language of the conversation', async () => {
  const chat = await createTestChat();
  await chat.send('اشتريت شاحن');

  expect((await chat.send('45')).language).toBe('ar');
});

it('sends custom category names and logs the entry under the one that is returned', async () => {
  const chat = await createTestChat();
  await chat.session.database.write((executor) => executor.insert(categories).values(PETS_CATEGORY));

  await chat.send('vet 10 pets', respondWithEntries({ category: 'Pets' }));

  expect(chat.parseMessage.mock.calls[0][0].categoryNames).toEqual(['Pets']);
  expect(await chat.listTransactions()).toMatchObject([{ categoryId: 'pets-id' }]);
});

it.each([
  ['does not exist', 'Boats'],
  ['is for income', 'salary'],
])('logs an expense under other when its category %s', async (_description, category) => {
  const chat = await createTestChat();

  await chat.send('rope 10', respondWithEntries({ category }));

  expect(await chat.listTransactions()).toMatchObject([{ categoryId: 'other' }]);
});

it('applies a corrected category to the next entry with the same note', async () => {
  const chat = await createTestChat();
  await chat.send('Padel');
  const [{ id }] = await chat.listTransactions();
  await chat.session.database.write((executor) => updateTransaction(chat.session, executor, id, { categoryId: 'fun' }));

  await chat.send('padel');

  expect(await chat.listTransactions()).toMatchObject([{ categoryId: 'fun' }, { categoryId: 'fun' }]);
});

it('logs nothing when one amount rounds to 0', async () => {
  const chat = await createTestChat();

  const reply = await chat.send('tea 10, gum 0.0001', respondWithEntries({}, { amount: 0.0001 }));

  expect(await chat.listTransactions()).toEqual([]);
  expect(reply.text).toContain('above zero');
});

it('logs a repayment from someone without an open transfer as income', async () => {
  const chat = await createTestChat();

  await chat.send(
    'Sam paid me back 15',
    respondWithAction({ kind: 'repayment', fromName: 'Sam', toName: 'Me', amount: 15 })
  );

  expect(await chat.listTransactions()).toMatchObject([
    { type: 'income', amount: createAmount(15), localDate: '2027-04-01' },
  ]);
});

it('logs a repayment without an open transfer on the date that the message states', async () => {
  const chat = await createTestChat();
  const action = { kind: 'repayment', fromName: 'Sam', toName: 'Me', amount: 15, date: '2027-03-31' };

  await chat.send('Sam paid me back 15 yesterday', respondWithAction(action));

  expect(await chat.listTransactions()).toMatchObject([
    { localDate: '2027-03-31', occurredAt: '2027-03-31T09:00:00.000Z' },
  ]);
});
