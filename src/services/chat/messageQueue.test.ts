import { createDelayedResponse, respondWithEntries, respondWithFailure } from '../../../tests/support/parseResults';
import { createTestChat, waitForMicrotasks } from '../../../tests/support/testChat';

async function listQueueStatuses(chat) {
  return (await chat.listRows()).map(({ queueStatus }) => queueStatus);
}

async function createStartedChat() {
  const chat = await createTestChat();
  chat.queue.start();
  await waitForMicrotasks();
  return chat;
}

async function advanceSeconds(seconds) {
  jest.advanceTimersByTime(seconds * 1000);
  await waitForMicrotasks();
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it('rejects text that has no visible character', async () => {
  const chat = await createTestChat();

  await expect(chat.queue.send({ text: ' \u200f\n' })).rejects.toThrow(RangeError);
});

it('sends no request while offline and logs the message on reconnect', async () => {
  const chat = await createStartedChat();
  chat.dependencies.isOnline.setValue(false);
  await chat.send('tea');
  expect(chat.parseMessage).not.toHaveBeenCalled();

  chat.dependencies.isOnline.setValue(true);
  await waitForMicrotasks();

  expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
});

it('retries when the app returns to the foreground', async () => {
  const chat = await createStartedChat();
  await chat.send('tea', respondWithFailure('unreachable'));

  chat.dependencies.isForeground.setValue(false);
  chat.dependencies.isForeground.setValue(true);
  await waitForMicrotasks();

  expect(await chat.listTransactions()).toHaveLength(1);
});

it.each(['unreachable', 'rateLimited', 'serverError', 'unauthenticated'])(
  'keeps a message and those after it pending on failure %s',
  async (failure) => {
    const chat = await createTestChat();
    await chat.queueOffline('tea', 'taxi');
    chat.parseMessage.mockImplementationOnce(respondWithFailure(failure));

    await chat.queue.flush();

    expect(await listQueueStatuses(chat)).toEqual(['pending', 'pending']);
    expect(chat.queue.store.getState().failure).toBe('server');
  }
);

it('asks to rephrase when the response does not match the schema', async () => {
  const chat = await createTestChat();

  expect((await chat.send('tea', respondWithFailure('invalidResponse'))).text).toContain('rephrase');
});

it('notifies a listener after the reply is committed', async () => {
  const chat = await createTestChat();
  const listener = jest.fn();
  chat.queue.subscribeToReplies(listener);

  const { text } = await chat.send('tea');

  expect(listener.mock.calls).toEqual([[{ isVoice: false, text, language: 'en', mood: 'happy' }]]);
});

describe('backoff', () => {
  it('retries after 5, 10 and 20 seconds', async () => {
    const chat = await createStartedChat();
    chat.parseMessage.mockImplementation(respondWithFailure('serverError'));
    await chat.send('tea');
    const attemptCounts = [];

    for (const seconds of [4, 1, 9, 1, 19, 1]) {
      await advanceSeconds(seconds);
      attemptCounts.push(chat.parseMessage.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  it('waits for a Retry-After of 60 seconds', async () => {
    const chat = await createStartedChat();
    await chat.send('tea', respondWithFailure('rateLimited', 60));

    await advanceSeconds(59);
    expect(await chat.listTransactions()).toHaveLength(0);
    await advanceSeconds(1);
    expect(await chat.listTransactions()).toHaveLength(1);
  });

  it('retries a message that got a 503 and then clears the timer', async () => {
    const chat = await createStartedChat();
    await chat.send('gadget', respondWithFailure('modelUnavailable'));

    await advanceSeconds(5);

    expect(await chat.listTransactions()).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a timeout', () => {
  it('of the first live attempt gets a reply with Retry', async () => {
    const chat = await createTestChat();

    const reply = await chat.send('tea', respondWithFailure('timeout'));

    expect(reply.attachments).toEqual([{ kind: 'retry', tz: 'Asia/Riyadh' }]);
    expect(await listQueueStatuses(chat)).toEqual([null, null]);
  });

  it('of a message typed offline leaves it pending', async () => {
    const chat = await createTestChat();
    await chat.queueOffline('tea');
    chat.parseMessage.mockImplementationOnce(respondWithFailure('timeout'));

    await chat.queue.flush();

    expect(await listQueueStatuses(chat)).toEqual(['pending']);
  });

  it('of a second attempt leaves the message pending', async () => {
    const chat = await createTestChat();
    await chat.send('tea', respondWithFailure('unreachable'));
    chat.parseMessage.mockImplementationOnce(respondWithFailure('timeout'));

    await chat.queue.flush();

    expect(await listQueueStatuses(chat)).toEqual(['pending']);
  });

  it('retried twice on the next day logs one entry, dated when it was typed', async () => {
    const chat = await createTestChat();
    const reply = await chat.send('tea', respondWithFailure('timeout'));
    chat.dependencies.clock.setNow('2027-04-02T08:00:00+03:00');

    await Promise.all([chat.queue.retry(reply.id), chat.queue.retry(reply.id)]);
    await waitForMicrotasks();

    expect(await chat.listTransactions()).toMatchObject([{ localDate: '2027-04-01' }]);
    expect(await chat.listRows()).toHaveLength(2);
  });
});

describe.each(['invalidInput', 'tooLarge'])('a message refused with %s', (failure) => {
  it('is marked failed and does not block the next', async () => {
    const chat = await createTestChat();
    await chat.send('gadget', respondWithFailure(failure));

    await chat.send('tea');

    expect(await listQueueStatuses(chat)).toEqual(['failed', null, null]);
  });

  it('is logged after Retry', async () => {
    const chat = await createTestChat();
    const message = await chat.send('gadget', respondWithFailure(failure));

    await chat.queue.retry(message.id);
    await waitForMicrotasks();

    expect(await chat.listTransactions()).toMatchObject([{ note: 'gadget' }]);
  });

  it('is removed by Discard', async () => {
    const chat = await createTestChat();
    const message = await chat.send('gadget', respondWithFailure(failure));

    await chat.queue.discard(message.id);

    expect(await chat.listRows()).toEqual([]);
  });
});

it('logs nothing for a message that is discarded during its request', async () => {
  const chat = await createTestChat();
  const response = createDelayedResponse(respondWithEntries({}));
  const message = await chat.send('tea', response.respond);

  await chat.queue.discard(message.id);
  response.release();
  await waitForMicrotasks();

  expect(await chat.listRows()).toEqual([]);
  expect(await chat.listTransactions()).toEqual([]);
});
