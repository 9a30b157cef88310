import { getMemberByName } from '../../../domain/group';
import { createAmount } from '../../../domain/money';
import { addGroup, addSplitExpense, payTransfer, readGroup, runService } from '../../../tests/support/groupBuilders';
import { createTestSession } from '../../../tests/support/testSession';
import { addMember, removeMember, renameMember } from './members';
import { undoTransferPayment } from './transfers';

let session, group, memberB;

beforeEach(async () => {
  ({ session } = await createTestSession());
  group = await addGroup(session, ['A', 'B']);
  memberB = getMemberByName(group.members, 'B');
});

async function archiveMemberB() {
  await addSplitExpense(session, group, { amount: 90 });
  const settlementId = await payTransfer(session, group, 'B', 'Me');
  return { settlementId, removal: await runService(session, removeMember, memberB.id) };
}

describe('removeMember', () => {
  it('deletes a member who appears in no expense', async () => {
    await runService(session, removeMember, memberB.id);

    expect((await readGroup(session, group)).members.map(({ name }) => name)).toEqual(['Me', 'A']);
  });

  it('refuses while the member owes 30', async () => {
    await addSplitExpense(session, group, { amount: 90 });

    expect(await runService(session, removeMember, memberB.id)).toBe('hasBalance');
    expect((await readGroup(session, group)).members).toEqual(group.members);
  });

  it('archives the member once paid, and every share stays 30', async () => {
    const { removal } = await archiveMemberB();

    expect(removal).toBe('archived');
    const { breakdowns } = await readGroup(session, group);
    expect(breakdowns.map(({ share }) => share)).toEqual([30, 30, 30].map(createAmount));
  });

  it("shows an archived member's debt again when their payment is undone", async () => {
    const { settlementId } = await archiveMemberB();

    await runService(session, undoTransferPayment, settlementId);

    const { breakdowns } = await readGroup(session, group);
    expect(breakdowns[2]).toMatchObject({ member: { name: 'B', isArchived: true }, balance: createAmount(-30) });
  });

  it('throws for the user', async () => {
    await expect(runService(session, removeMember, group.members[0].id)).rejects.toThrow('isMe=true');
  });
});

describe('addMember', () => {
  it('rejects a duplicate name', async () => {
    await expect(runService(session, addMember, { groupId: group.id, name: ' b ' })).rejects.toThrow('duplicate');
  });

  it('restores the archived member of the same name', async () => {
    await archiveMemberB();

    await runService(session, addMember, { groupId: group.id, name: 'b' });

    expect((await readGroup(session, group)).members).toEqual(group.members);
  });
});

describe('renameMember', () => {
  it("accepts a change of case in the member's own name", async () => {
    await runService(session, renameMember, { id: memberB.id, name: 'b' });

    expect((await readGroup(session, group)).members[2].name).toBe('b');
  });

  it("rejects another member's name", async () => {
    await expect(runService(session, renameMember, { id: memberB.id, name: 'A' })).rejects.toThrow('duplicate');
  });
});
