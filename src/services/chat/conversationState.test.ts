import { UNCLEAR_REASONS } from '../../../domain/api/parseMessage';
import { createAmount } from '../../../domain/money';
import {
  respondUnclear,
  respondWithAction,
  respondWithCorrection,
  respondWithEntries,
  respondWithFailure,
} from '../../../tests/support/parseResults';
import { respondWithRules } from '../../../tests/support/respondWithRules';
import { createTestChat, waitForMicrotasks } from '../../../tests/support/testChat';

const respondWithAmountQuestion = respondUnclear('missingAmount', 'charger');
const respondWithOutage = respondWithFailure('modelUnavailable');

function getPreviousMessage(chat) {
  return chat.parseMessage.mock.lastCall[0].previousMessage;
}

async function listAmountsByNote(chat) {
  return Object.fromEntries((await chat.listTransactions()).map(({ note, amount }) => [note, amount]));
}

afterEach(() => jest.useRealTimers());

describe('a clarifying reply', () => {
  it('has its own text for each reason and logs nothing', async () => {
    const chat = await createTestChat();
    const texts = new Set();

    for (const reason of UNCLEAR_REASONS) texts.add((await chat.send('text', respondUnclear(reason))).text);

    expect(texts.size).toBe(UNCLEAR_REASONS.length);
    expect(await chat.listTransactions()).toEqual([]);
  });

  it('names the item whose amount is missing', async () => {
    const chat = await createTestChat();

    expect((await chat.send('bought a charger', respondWithAmountQuestion)).text).toBe(
      'Charger, got it. How much was it?'
    );
  });
});

it('says that the other entries of a message wait for the missing amount', async () => {
  const chat = await createTestChat();

  const reply = await chat.send('coffee 4, lunch, taxi 9', respondUnclear('missingAmount', 'lunch'));

  expect(reply.text).toBe('Lunch: how much was it? I’ll log the whole message once I know.');
});

describe('while the question about a split is open', () => {
  async function createChatWithOpenSplit() {
    const chat = await createTestChat();
    chat.parseMessage.mockImplementation(respondWithRules);
    await chat.send('I paid 60 for dinner, split with Sam and Lina');
    return chat;
  }

  it('logs no repayment by one of its people, also when it is repeated', async () => {
    const chat = await createChatWithOpenSplit();
    await chat.send('Sam paid me back 20');

    const reply = await chat.send('Sam paid me back 20');

    expect(reply.text).toContain('Answer my question');
    expect(await chat.listTransactions()).toEqual([]);
  });

  it('logs a repayment by someone else as income', async () => {
    const chat = await createChatWithOpenSplit();

    await chat.send('Omar paid me back 20');

    expect(await chat.listTransactions()).toMatchObject([{ type: 'income' }]);
  });
});

describe('the previous message of a request', () => {
  it('is the unclear message, with the instant at which it was typed', async () => {
    const chat = await createTestChat();
    await chat.send('bought a charger', respondWithAmountQuestion);
    chat.dependencies.clock.setNow('2027-04-02T08:00:00+03:00');

    await chat.send('45');

    expect(getPreviousMessage(chat)).toEqual({ text: 'bought a charger', nowIso: '2027-04-01T09:00:00.000Z' });
  });

  it('is the unclear message when both were typed offline', async () => {
    const chat = await createTestChat();
    await chat.queueOffline('bought a charger', '45');
    chat.parseMessage.mockImplementationOnce(respondWithAmountQuestion);

    await chat.queue.flush();

    expect(getPreviousMessage(chat).text).toBe('bought a charger');
  });

  it('stays the message that named the item after an unclear answer', async () => {
    const chat = await createTestChat();
    await chat.send('bought a charger', respondWithAmountQuestion);
    await chat.send('1.250', respondUnclear('ambiguousSeparator', 'charger'));

    await chat.send('1250');

    expect(getPreviousMessage(chat).text).toBe('bought a charger');
  });

  it('is absent once the question is answered', async () => {
    const chat = await createTestChat();
    await chat.send('bought a charger', respondWithAmountQuestion);
    await chat.send('45');

    await chat.send('12');

    expect(getPreviousMessage(chat)).toBeUndefined();
  });

  it('is absent after a plan', async () => {
    const chat = await createTestChat();
    await chat.send('I will buy a laptop', respondUnclear('plan', 'laptop'));

    await chat.send('45');

    expect(getPreviousMessage(chat)).toBeUndefined();
  });

  it('is an older message whose late question is the last reply', async () => {
    const chat = await createTestChat();
    await chat.send('bought a charger', respondWithOutage);
    await chat.send('tea');
    chat.parseMessage.mockImplementationOnce(respondWithAmountQuestion);
    await chat.queue.flush();

    await chat.send('45');

    expect(getPreviousMessage(chat).text).toBe('bought a charger');
  });
});

describe('after a message is left pending by a 503', () => {
  it('logs a later entry without sending the pending message again', async () => {
    const chat = await createTestChat();
    await chat.send('gadget', respondWithOutage);

    await chat.send('tea');

    expect(chat.listRequestTexts()).toEqual(['gadget', 'tea']);
    expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
  });

  it('quotes the message in its late reply', async () => {
    const chat = await createTestChat();
    await chat.send('gadget', respondWithOutage);
    await chat.send('tea');

    await chat.queue.flush();

    expect((await chat.listRows()).map(({ quotedText }) => quotedText)).toEqual([null, null, null, 'gadget']);
  });

  it('defers a correction and applies it to that message', async () => {
    const chat = await createTestChat();
    await chat.send('tea');
    await chat.send('gadget', respondWithOutage);
    await chat.send('make that 25', respondWithCorrection({ amount: 25 }));
    chat.parseMessage
      .mockImplementationOnce(respondWithEntries({}))
      .mockImplementationOnce(respondWithCorrection({ amount: 25 }));

    await chat.queue.flush();

    expect(await listAmountsByNote(chat)).toEqual({ tea: createAmount(10), gadget: createAmount(25) });
  });

  it('keeps the earlier entry when that message is discarded behind a deferred undo', async () => {
    const chat = await createTestChat();
    await chat.send('tea');
    const message = await chat.send('gadget', respondWithOutage);
    chat.parseMessage.mockImplementation(respondWithAction({ kind: 'undo' }));
    await chat.send('undo');

    await chat.queue.discard(message.id);
    await chat.queue.flush();

    expect((await chat.listRows()).at(-1).message.text).toContain('nothing changed');
    expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
  });

  it('defers a short answer and sends it again with that message', async () => {
    const chat = await createTestChat();
    await chat.send('bought a charger', respondWithOutage);
    await chat.send('45', respondWithEntries({ amount: 45, note: '', category: 'other' }));
    chat.parseMessage
      .mockImplementationOnce(respondWithAmountQuestion)
      .mockImplementationOnce(respondWithEntries({ amount: 45, note: 'charger' }));

    await chat.queue.flush();

    expect(getPreviousMessage(chat).text).toBe('bought a charger');
    expect(await listAmountsByNote(chat)).toEqual({ charger: createAmount(45) });
  });

  it('defers a repayment, which may settle that message', async () => {
    const chat = await createTestChat();
    await chat.send('Sam paid 40 for pizza, split between everyone', respondWithOutage);
    const repayment = { kind: 'repayment', fromName: 'Me', toName: 'Sam', amount: 20, date: null };

    await chat.send('I paid Sam back 20', respondWithAction(repayment));

    expect((await chat.listRows()).map(({ queueStatus }) => queueStatus)).toEqual(['pending', 'pending']);
  });

  it('corrects the entry that was on screen, not the one that is logged meanwhile', async () => {
    const chat = await createTestChat();
    await chat.send('gadget', respondWithOutage);
    await chat.send('tea');
    await chat.queueOffline('make that 25');
    chat.parseMessage
      .mockImplementationOnce(respondWithEntries({}))
      .mockImplementationOnce(respondWithCorrection({ amount: 25 }));

    await chat.queue.flush();

    expect(await listAmountsByNote(chat)).toEqual({ tea: createAmount(25), gadget: createAmount(10) });
  });
});

it.each(['invalidInput', 'timeout'])('keeps the earlier entry when undo follows failure %s', async (failure) => {
  const chat = await createTestChat();
  await chat.send('tea');
  await chat.send('gadget', respondWithFailure(failure));

  const reply = await chat.send('undo', respondWithAction({ kind: 'undo' }));

  expect(reply.text).toContain('nothing changed');
  expect(await chat.listTransactions()).toMatchObject([{ note: 'tea' }]);
});

it('applies a correction on the retry timer when the message that it waits for is queued after it', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const chat = await createTestChat();
  const timeoutReply = await chat.send('gadget', respondWithFailure('timeout'));
  await chat.queueOffline('make that 25');
  chat.parseMessage.mockImplementation((request) =>
    (request.text === 'gadget' ? respondWithEntries({}) : respondWithCorrection({ amount: 25 }))(request)
  );
  chat.dependencies.isOnline.setValue(false);
  const stopQueue = chat.queue.start();
  await chat.queue.retry(timeoutReply.id);
  await waitForMicrotasks();
  chat.dependencies.isOnline.setValue(true);
  await waitForMicrotasks();

  jest.advanceTimersByTime(5000);
  await waitForMicrotasks();
  stopQueue();

  expect(await listAmountsByNote(chat)).toEqual({ gadget: createAmount(25) });
});
