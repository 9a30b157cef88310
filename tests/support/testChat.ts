import { transactions } from '../../db/schema/transactions';
import { loadChatPage } from '../../src/services/chat/chatPage';
import { createMessageQueue } from '../../src/services/chat/messageQueue';
import { respondWithEntries } from './parseResults';
import { createTestSession } from './testSession';

/** The fakes resolve within microtasks, so this outlasts any flush that no delayed response holds. */
export function waitForMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A message queue and readers for the session's chat. Its retry timer runs only after `queue.start()`. */
export function openTestChat(session) {
  const { dependencies } = session;
  const { parseMessage } = dependencies.functionsClient;
  const queue = createMessageQueue(session);
  const listRows = async () => (await session.database.read((executor) => loadChatPage(executor, 1000))).rows;

  return {
    session,
    dependencies,
    parseMessage,
    queue,
    listRows,
    /** In insertion order. */
    listTransactions: () => session.database.read((executor) => executor.select().from(transactions)),
    listRequestTexts: () => parseMessage.mock.calls.map(([request]) => request.text),
    /** Sends a message, answers it with `respond`, and returns the last message of the chat. */
    async send(text, respond?) {
      if (respond) parseMessage.mockImplementationOnce(respond);
      await queue.send({ text });
      await waitForMicrotasks();
      return (await listRows()).at(-1).message;
    },
    /** Queues the messages without a connection, and reconnects without flushing. */
    async queueOffline(...texts) {
      dependencies.isOnline.setValue(false);
      const messageIds = [];
      for (const text of texts) messageIds.push(await queue.send({ text }));
      await waitForMicrotasks();
      dependencies.isOnline.setValue(true);
      return messageIds;
    },
  };
}

/** By default the server parses each message as an expense of 10 whose note is the text. */
export async function createTestChat(options = {}) {
  const functionsClient = { parseMessage: jest.fn(respondWithEntries({})) };
  const { session } = await createTestSession({ ...options, dependencies: { functionsClient } });
  return openTestChat(session);
}
