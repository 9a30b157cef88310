import { createStubModelClient } from '../../../dev/functions/stubModelClient';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { resolveMessage } from '../../../functions/src/resolveMessage';
import { addSettledPizza } from '../../../tests/support/everyTable';
import { createTestChat } from '../../../tests/support/testChat';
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
  'Sam paid 20 for snacks, split between everyone',
  'bought a charger',
];

async function respondWithParser(request) {
  return { isOk: true, response: await resolveMessage(request, { modelClient: createStubModelClient() }) };
}

it('restores everything that a conversation with the real parser writes', async () => {
  const chat = await createTestChat();
  await addSettledPizza(chat.session);
  for (const text of MESSAGES) await chat.send(text, respondWithParser);
  const { session: target } = await createTestSession();
  const backup = parseBackup(await createBackup(chat.session));

  await restoreBackup(target, backup);

  const attachmentKinds = backup.tables.chatMessages.flatMap(({ attachments }) => attachments.map(({ kind }) => kind));
  expect(attachmentKinds).toEqual(expect.arrayContaining(['entry', 'splitExpense', 'splitQuestion', 'transferOffer']));
  expect(JSON.parse(await createBackup(target))).toEqual(JSON.parse(await createBackup(chat.session)));
});
