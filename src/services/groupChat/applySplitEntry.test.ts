import { insertChatMessage, listChatHistory } from '../../../db/queries/chatMessages';
import { listGroups } from '../../../db/queries/groups';
import { createAmount } from '../../../domain/money';
import { removeInvisibleCharacters } from '../../../domain/text';
import {
  addGroup,
  addSplitExpense,
  payTransfer,
  readGroup,
  readTransactions,
  readTransfers,
  runService,
} from '../../../tests/support/groupBuilders';
import { createTestSession, restartSession } from '../../../tests/support/testSession';
import { appendReply } from '../chat/replies';
import { deleteGroup } from '../groups/groups';
import { removeMember } from '../groups/members';
import { answerSplitQuestion } from './answerSplitQuestion';
import { applySplitEntry } from './applySplitEntry';

const ENTRY = {
  intent: 'split',
  amount: 60,
  category: 'dining',
  occurredAt: '2027-04-01T00:30:00+03:00',
  note: 'pizza',
  payer: 'Me',
  sharedBy: [],
  excludeNames: [],
  excluded: false,
  groupName: null,
};

let session;

beforeEach(async () => {
  ({ session } = await createTestSession());
});

async function readLastReply() {
  return (await session.database.read((executor) => listChatHistory(executor, 1)))[0].message;
}

/** Stores a user message, applies the entry as its parse result, and returns the stored reply. */
async function sendSplit(fields, language = 'en') {
  const messageId = session.dependencies.createId();
  const message = { id: messageId, role: 'user', text: 'split', language, mood: 'neutral', attachments: [] };
  await session.database.write(async (executor) => {
    await insertChatMessage(executor, { ...message, createdAt: ENTRY.occurredAt });
    const input = { entry: { ...ENTRY, ...fields }, categoryId: 'dining', messageId, language };
    await appendReply(session, executor, await applySplitEntry(session, executor, input), language);
  });
  return readLastReply();
}

/** Presses the first button that has all of `choiceFields`, and returns the last reply. */
async function answerQuestion(reply, choiceFields) {
  const choice = reply.attachments[0].choices.find((candidate) =>
    Object.entries(choiceFields).every(([key, value]) => candidate[key] === value)
  );
  await runService(session, answerSplitQuestion, { messageId: reply.id, attachmentIndex: 0, choice });
  return readLastReply();
}

async function readMemberNames(group) {
  return (await readGroup(session, group)).members.map(({ name }) => name);
}

describe('group selection', () => {
  it('uses the group that the sentence names', async () => {
    const flat = await addGroup(session, ['Sam'], 'Flat');
    await addGroup(session, ['Sam'], 'Trip');

    await sendSplit({ groupName: 'Flat' });

    expect(await readTransfers(session, flat)).toEqual(['Sam→Me 30 open']);
  });

  it('uses the only group that has all the names', async () => {
    const flat = await addGroup(session, ['Sam', 'Lina'], 'Flat');
    await addGroup(session, ['Sam'], 'Trip');

    await sendSplit({ payer: 'Sam', excludeNames: ['Lina'] });

    expect(await readTransfers(session, flat)).toEqual(['Me→Sam 30 open']);
  });

  it('logs only after the user selects one of two matching groups', async () => {
    const flat = await addGroup(session, ['Sam'], 'Flat');
    await addGroup(session, ['Sam'], 'Trip');

    const question = await sendSplit({ payer: 'Sam' });
    expect(question.text).toBe('Which group is this $60 for?');
    expect(await readTransactions(session)).toEqual([]);

    await answerQuestion(question, { groupName: 'Flat' });
    expect(await readTransfers(session, flat)).toEqual(['Me→Sam 30 open']);
  });

  it('creates the first group without the excluded name', async () => {
    const question = await sendSplit({ payer: 'Lina', excludeNames: ['Sam'] });

    await answerQuestion(question, { kind: 'createGroup' });

    const [group] = await session.database.read(listGroups);
    expect(await readMemberNames(group)).toEqual(['Me', 'Lina']);
    expect(await readTransfers(session, group)).toEqual(['Me→Lina 30 open']);
  });

  it('asks again when the selected group has been deleted', async () => {
    const flat = await addGroup(session, ['Sam'], 'Flat');
    await addGroup(session, ['Sam'], 'Trip');
    const question = await sendSplit({ payer: 'Sam' });
    await runService(session, deleteGroup, flat.id);

    const reply = await answerQuestion(question, { groupName: 'Flat' });

    expect(reply.text).toBe('Which group is this $60 for?');
  });
});

describe('in a group of Sarah and Omar', () => {
  let group;

  beforeEach(async () => {
    group = await addGroup(session, ['Sarah', 'Omar']);
  });

  it("logs the share on the entry's local date", async () => {
    const reply = await sendSplit({});

    expect(reply.text).toMatch(/\$20.* That’s your share of \$60 in Trip\./);
    expect(await readTransactions(session)).toMatchObject([{ amount: createAmount(20), localDate: '2027-04-01' }]);
  });

  it('offers a similar name first, and uses that member once confirmed', async () => {
    const question = await sendSplit({ payer: 'Sara', sharedBy: ['Me', 'Sara'] });
    expect(question.text).toBe('There’s no Sara in Trip. Did you mean Sarah?');

    await answerQuestion(question, { memberName: 'Sarah' });
    expect(await readTransfers(session, group)).toEqual(['Me→Sarah 30 open']);
  });

  it('includes a confirmed new payer in "everyone"', async () => {
    await answerQuestion(await sendSplit({ payer: 'Tom' }), { kind: 'addMembers' });

    expect(await readTransfers(session, group)).toEqual(['Me→Tom 15 open', 'Sarah→Tom 15 open', 'Omar→Tom 15 open']);
  });

  it('adds no confirmed member when a later question is cancelled', async () => {
    const question = await sendSplit({ payer: 'Tom', excludeNames: ['Zoe'] });

    await answerQuestion(await answerQuestion(question, { kind: 'addMembers' }), { kind: 'cancel' });

    expect(await readGroup(session, group)).toMatchObject({ members: group.members, expenses: [] });
  });

  it('never adds an unknown name after "except"', async () => {
    const question = await sendSplit({ excludeNames: ['Zoe'] });

    expect(question.attachments[0].choices.map(({ kind }) => kind)).toEqual(['ignoreExclusion', 'cancel']);
  });

  it('excludes the similar name that the user confirms', async () => {
    await answerQuestion(await sendSplit({ excludeNames: ['Omer'] }), { memberName: 'Omar' });

    expect(await readTransfers(session, group)).toEqual(['Sarah→Me 30 open']);
  });

  it('omits an archived member from "everyone"', async () => {
    await addSplitExpense(session, group, { amount: 10, sharedBy: ['Omar'] });
    await payTransfer(session, group, 'Omar', 'Me');
    await runService(session, removeMember, group.members[2].id);

    await sendSplit({});

    expect(await readTransfers(session, group)).toEqual(['Sarah→Me 30 open', 'Omar→Me 10 paid']);
  });

  it('accepts an answer after a later message and a restart', async () => {
    const question = await sendSplit({ sharedBy: ['Me', 'Tom'] });
    await sendSplit({ amount: 10, sharedBy: ['Me', 'Omar'] });
    session = await restartSession(session);

    await answerQuestion(question, { kind: 'addMembers' });

    expect(await readTransfers(session, group)).toEqual(['Tom→Me 30 open', 'Omar→Me 5 open']);
  });

  it('logs once when a button is pressed twice', async () => {
    const question = await sendSplit({ sharedBy: ['Me', 'Tom'] });

    await Promise.all([1, 2].map(() => answerQuestion(question, { kind: 'addMembers' })));

    expect(await readTransactions(session)).toHaveLength(1);
  });

  it("asks in the message's language", async () => {
    const question = await sendSplit({ payer: 'سارة' }, 'ar');

    expect(removeInvisibleCharacters(question.text)).toBe('لا أجد سارة في «Trip». هل تقصد Sarah؟');
  });

  it.each([
    ['everyone is excluded', { excludeNames: ['Me', 'Sarah', 'Omar'] }, 'nobody in Trip to split with'],
    ['only the payer is left', { excludeNames: ['Sarah', 'Omar'] }, 'nobody in Trip to split with'],
    ['a name has 31 characters', { payer: 'x'.repeat(31) }, 'couldn’t make out the names'],
    ['the amount rounds to 0', { amount: 0.004 }, 'too small to split'],
  ])('logs nothing when %s', async (_condition, fields, expectedText) => {
    expect((await sendSplit(fields)).text).toContain(expectedText);
    expect((await readGroup(session, group)).expenses).toEqual([]);
  });
});
