import { addGroup, addSplitExpense, readGroup } from '../../../tests/support/groupBuilders';
import { respondUnclear, respondWithAction, respondWithEntries } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';

const UNCLEAR = respondUnclear('notUnderstood');

let chat;
let group;

beforeEach(async () => {
  chat = await createTestChat();
  group = await addGroup(chat.session, ['Sarah']);
});

function sendSplit(fields) {
  return chat.send('dinner', respondWithEntries({ intent: 'split', amount: 60, payer: 'Me', ...fields }));
}

describe('a split question', () => {
  it.each(['yes', 'Yes, please.', 'إيه', 'Sarah.'])('accepts the suggested name on "%s"', async (text) => {
    await sendSplit({ payer: 'Sara' });

    await chat.send(text, UNCLEAR);

    expect(await chat.listTransactions()).toMatchObject([{ amount: 30_000, source: 'split' }]);
    expect((await chat.listRows())[1].message.attachments).toMatchObject([{ kind: 'splitAnswer' }]);
  });

  it('selects a group whose name also parses as an expense', async () => {
    await addGroup(chat.session, ['Sarah'], 'Flat 4');
    await sendSplit({ payer: 'Sarah' });

    const reply = await chat.send('flat 4', respondWithEntries({ amount: 4 }));

    expect(reply.text).toContain('in Flat 4');
    expect(await chat.listTransactions()).toMatchObject([{ source: 'split' }]);
  });

  it('cancels on "no" to adding a member', async () => {
    await sendSplit({ payer: 'Omar' });

    expect((await chat.send('no', UNCLEAR)).text).toBe('Okay, I didn’t log that split.');
  });

  it('stays open on "no" to a suggested name', async () => {
    await sendSplit({ payer: 'Sara' });

    expect((await chat.send('no', UNCLEAR)).text).toContain('buttons');
    expect((await chat.listRows())[1].message.attachments).toMatchObject([{ kind: 'splitQuestion' }]);
  });
});

describe('a transfer offer', () => {
  const REPAYMENT = respondWithAction({ kind: 'repayment', fromName: 'Sarah', toName: 'Me', amount: 15 });

  async function readTransferStatus() {
    return (await readGroup(chat.session, group)).transfers[0].status;
  }

  beforeEach(() => addSplitExpense(chat.session, group, { amount: 30 }));

  it.each([
    ['yes', 'paid'],
    ['no', 'open'],
    ['yes no', 'open'],
  ])('on "%s" leaves the transfer %s', async (text, expectedStatus) => {
    await chat.send('Sarah paid me back 15', REPAYMENT);

    await chat.send(text, UNCLEAR);

    expect(await readTransferStatus()).toBe(expectedStatus);
  });

  it('reopens the transfer on "undo"', async () => {
    await chat.send('Sarah paid me back 15', REPAYMENT);
    await chat.send('yes', UNCLEAR);

    await chat.send('undo', respondWithAction({ kind: 'undo' }));

    expect(await readTransferStatus()).toBe('open');
  });

  it('ignores "ok" after a later reply', async () => {
    await chat.send('Sarah paid me back 15', REPAYMENT);
    await chat.send('coffee');

    await chat.send('ok', UNCLEAR);

    expect(await readTransferStatus()).toBe('open');
  });

  it('ignores "ok" that was typed before the offer appeared', async () => {
    await chat.queueOffline('Sarah paid me back 15', 'ok');
    chat.parseMessage.mockImplementationOnce(REPAYMENT).mockImplementationOnce(UNCLEAR);

    await chat.send('coffee');

    expect(await readTransferStatus()).toBe('open');
  });
});
