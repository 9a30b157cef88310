import { createDelayedResponse, respondWithEntries, respondWithFailure } from '../../../tests/support/parseResults';
import { createTestChat, openTestChat, waitForMicrotasks } from '../../../tests/support/testChat';
import { openTestSession, restartSession } from '../../../tests/support/testSession';
import { createFunctionsClient } from '../../adapters/functionsClient';
import { enqueueMessage } from './enqueueMessage';

async function restartChat(chat) {
  const restartedChat = openTestChat(await restartSession(chat.session));
  const stopQueue = restartedChat.queue.start();
  await waitForMicrotasks();
  stopQueue();
  return restartedChat;
}

async function countRows(chat) {
  return { messageCount: (await chat.listRows()).length, entryCount: (await chat.listTransactions()).length };
}

describe('when the app stops', () => {
  it('after the message is committed, logs it at the next start', async () => {
    const chat = await createTestChat();
    await enqueueMessage(chat.session, { text: 'tea' });

    expect(await countRows(await restartChat(chat))).toEqual({ messageCount: 2, entryCount: 1 });
  });

  it('during the request, logs it once although both responses arrive', async () => {
    const chat = await createTestChat();
    const response = createDelayedResponse(respondWithEntries({}));
    await chat.send('tea', response.respond);

    const restartedChat = await restartChat(chat);
    response.release();
    await waitForMicrotasks();

    expect(await countRows(restartedChat)).toEqual({ messageCount: 2, entryCount: 1 });
  });

  it('between the 2 entries of one message, logs both once at the next start', async () => {
    const chat = await createTestChat();
    chat.parseMessage.mockImplementation(respondWithEntries({ note: 'tea' }, { note: 'taxi' }));
    await chat.queueOffline('tea and taxi');
    jest
      .spyOn(chat.dependencies, 'createId')
      .mockReturnValueOnce('first-entry')
      .mockImplementationOnce(() => {
        throw new Error('process stopped');
      });
    await chat.queue.flush();
    expect(await countRows(chat)).toEqual({ messageCount: 1, entryCount: 0 });

    expect(await countRows(await restartChat(chat))).toEqual({ messageCount: 2, entryCount: 2 });
  });

  it('after the reply is committed, sends nothing at the next start', async () => {
    const chat = await createTestChat();
    await chat.send('tea');

    await restartChat(chat);

    expect(chat.listRequestTexts()).toEqual(['tea']);
  });
});

describe('when the disk is full', () => {
  it('rejects the message and sends nothing', async () => {
    const chat = await createTestChat();
    chat.dependencies.databaseFiles.failNextWrite();

    await expect(chat.queue.send({ text: 'tea' })).rejects.toThrow('disk is full');

    expect(await chat.listRows()).toEqual([]);
    expect(chat.parseMessage).not.toHaveBeenCalled();
  });

  it('keeps a parsed message pending, reports the cause and logs it once later', async () => {
    const chat = await createTestChat();
    const listener = jest.fn();
    chat.queue.subscribeToReplies(listener);
    await chat.queueOffline('tea');
    chat.dependencies.databaseFiles.failNextWrite();
    await chat.queue.flush();
    expect(chat.queue.store.getState().failure).toBe('storage');

    await chat.queue.flush();

    expect(await countRows(chat)).toEqual({ messageCount: 2, entryCount: 1 });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('through the HTTP client', () => {
  /** The first request gets `firstResponse`, and later ones succeed. */
  async function createHttpChat(firstResponse) {
    const chat = await createTestChat();
    const auth = { getIdToken: async (_uid, forceRefresh) => (forceRefresh ? 'fresh-token' : 'cached-token') };
    chat.parseMessage.mockImplementation(createFunctionsClient({ baseUrl: 'http://127.0.0.1', auth }).parseMessage);
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (_url, { body }) =>
        Response.json((await respondWithEntries({})(JSON.parse(body))).response)
      )
      .mockResolvedValueOnce(firstResponse);
    await chat.queueOffline('tea');
    return { chat, fetchMock };
  }

  function createErrorResponse(status, code) {
    return Response.json({ error: { code, message: code } }, { status });
  }

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['status 429', createErrorResponse(429, 'quota_exceeded')],
    ['status 500', createErrorResponse(500, 'internal')],
    ['an HTML page with status 200', new Response('<html></html>')],
    ['an HTML page with status 400', new Response('<html></html>', { status: 400 })],
  ])('keeps a message pending after %s and logs it once later', async (_description, response) => {
    const { chat } = await createHttpChat(response);
    await chat.queue.flush();
    expect(await chat.listRows()).toMatchObject([{ queueStatus: 'pending' }]);

    await chat.queue.flush();

    expect(await countRows(chat)).toEqual({ messageCount: 2, entryCount: 1 });
  });

  it('logs a message once with a refreshed token when the cached one has expired', async () => {
    const { chat, fetchMock } = await createHttpChat(createErrorResponse(401, 'unauthenticated'));

    await chat.queue.flush();

    expect(fetchMock.mock.lastCall[1].headers.Authorization).toBe('Bearer fresh-token');
    expect(await countRows(chat)).toEqual({ messageCount: 2, entryCount: 1 });
  });
});

it('logs one entry when two queues receive a response to the same message', async () => {
  const chat = await createTestChat();
  await chat.queueOffline('tea');

  await Promise.all([chat.queue.flush(), openTestChat(chat.session).queue.flush()]);

  expect(chat.listRequestTexts()).toEqual(['tea', 'tea']);
  expect(await countRows(chat)).toEqual({ messageCount: 2, entryCount: 1 });
});

it('logs 200 messages once each and in order while the connection flaps', async () => {
  const chat = await createTestChat();
  const { isOnline, getRandom } = chat.dependencies;
  const texts = Array.from({ length: 200 }, (_, index) => `item ${index}`);
  await chat.queueOffline(...texts);
  chat.parseMessage.mockImplementation((request) => {
    if (getRandom() < 0.3) isOnline.setValue(false);
    if (getRandom() < 0.3) isOnline.setValue(true);
    return getRandom() < 0.3 ? respondWithFailure('unreachable')() : respondWithEntries({})(request);
  });

  const stopQueue = chat.queue.start();
  for (let reconnectCount = 0; reconnectCount < 200; reconnectCount += 1) {
    await waitForMicrotasks();
    isOnline.setValue(false);
    isOnline.setValue(true);
  }
  await waitForMicrotasks();
  stopQueue();

  expect((await chat.listTransactions()).map(({ note }) => note)).toEqual(texts);
  expect(chat.parseMessage.mock.calls.length).toBeGreaterThan(200);
});

it('keeps a message with its own user when the account changes during the request', async () => {
  const chat = await createTestChat();
  const response = createDelayedResponse(respondWithEntries({}));
  await chat.send('tea', response.respond);

  await chat.session.close();
  const user = { uid: 'other-user', email: 'other@qirsh.test' };
  const otherChat = openTestChat(await openTestSession(chat.dependencies, { user }));
  response.release();
  await otherChat.queue.flush();

  expect(chat.parseMessage.mock.calls).toMatchObject([
    [{ text: 'tea' }, { uid: 'test-user', signal: { aborted: true } }],
  ]);
  expect(await countRows(otherChat)).toEqual({ messageCount: 0, entryCount: 0 });
  expect(await countRows(await restartChat(chat))).toEqual({ messageCount: 2, entryCount: 1 });
});

it('dates a message by the day and time zone in which it was typed', async () => {
  const chat = await createTestChat({ now: '2027-04-01T23:30:00-07:00' });
  chat.dependencies.clock.setTimeZone('America/Los_Angeles');
  await chat.queueOffline('tea');
  chat.dependencies.clock.setTimeZone('Asia/Riyadh');
  chat.dependencies.clock.setNow('2027-04-03T10:00:00+03:00');

  await chat.queue.flush();

  expect(await chat.listTransactions()).toMatchObject([
    { localDate: '2027-04-01', occurredAt: '2027-04-02T06:30:00.000Z' },
  ]);
});

it('keeps the typing order when the clock moves back between two messages', async () => {
  const chat = await createTestChat();
  await chat.queueOffline('tea');
  chat.dependencies.clock.setNow('2027-03-20T10:00:00+03:00');
  await chat.queueOffline('taxi');

  await chat.queue.flush();

  expect(chat.listRequestTexts()).toEqual(['tea', 'taxi']);
});
