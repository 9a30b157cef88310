import { parseBackup } from '../../../domain/backup/parseBackup';
import { addSettledPizza } from '../../../tests/support/everyTable';
import { createDelayedResponse, respondWithEntries } from '../../../tests/support/parseResults';
import { respondWithRules } from '../../../tests/support/respondWithRules';
import { createTestChat, waitForMicrotasks } from '../../../tests/support/testChat';
import { createTestSession } from '../../../tests/support/testSession';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

const MESSAGES = [
  'coffee 4 and taxi 12 yesterday',
  'undo',
  'بنزين ٦٫٧٥',
  `spent 5 on ${'very long words '.repeat(40)}`,
  'A paid 30 for fuel, split between everyone',
  'undo',
  'I paid A back 15',
  'who owes me?',
  'can I afford 80?',
  'Sam paid 20 for snacks, split between everyone',
  'bought a charger',
];

it('restores everything that a conversation with the real parser writes', async () => {
  const chat = await createTestChat();
  await addSettledPizza(chat.session);
  for (const text of MESSAGES) await chat.send(text, respondWithRules);
  const { session: target } = await createTestSession();
  const backup = parseBackup(await createBackup(chat.session));

  await restoreBackup(target, backup);

  const attachmentKinds = backup.tables.chatMessages.flatMap(({ attachments }) => attachments.map(({ kind }) => kind));
  expect(attachmentKinds).toEqual(expect.arrayContaining(['entry', 'splitExpense', 'splitQuestion', 'transferOffer']));
  expect(JSON.parse(await createBackup(target))).toEqual(JSON.parse(await createBackup(chat.session)));
});

describe('a response that arrives after a restore', () => {
  it('logs nothing when the backup lacks its message', async () => {
    const chat = await createTestChat();
    const backup = parseBackup(await createBackup(chat.session));
    const response = createDelayedResponse(respondWithEntries({}));
    await chat.send('tea', response.respond);

    await restoreBackup(chat.session, backup);
    response.release();
    await waitForMicrotasks();

    expect(await chat.listTransactions()).toEqual([]);
  });

  it('logs one entry when the backup holds its message as pending', async () => {
    const chat = await createTestChat();
    const response = createDelayedResponse(respondWithEntries({}));
    await chat.send('tea', response.respond);

    await restoreBackup(chat.session, parseBackup(await createBackup(chat.session)));
    response.release();
    await chat.queue.flush();

    expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
  });
});
