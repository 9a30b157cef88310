import { parseText } from '../../../../tests/support/parseText';

const MEMBERS = { memberNames: ['Me', 'Sarah', 'Mike', 'Jess', 'سارة', 'خالد'] };

describe('a cost that was paid for one person', () => {
  it.each([
    ['Jess paid 30 for my lunch', 'Jess', 'Me'],
    ['Jess paid 30 for me', 'Jess', 'Me'],
    ['سارة دفعت 30 عني', 'سارة', 'Me'],
    ['خالد دفع تذكرتي 30', 'خالد', 'Me'],
    ["I paid 25 for Sarah's ticket, she owes me", 'Me', 'Sarah'],
  ])('reads "%s" as paid by %s and shared by %s only', (text, payer, sharer) => {
    expect(parseText(text, MEMBERS)).toMatchObject({ intent: 'split', payer, sharedBy: [sharer] });
  });

  it.each(["I paid 25 for Sarah's ticket", 'دفعت 25 عن سارة'])('asks about "%s", which may be a gift', (text) => {
    expect(parseText(text, MEMBERS)).toMatchObject({ unclearReason: 'unclearParticipants' });
  });

  it('is not split in half by an answer with one name', () => {
    const previousMessage = { text: "I paid 25 for Sarah's ticket", nowIso: '2027-01-13T14:29:00+03:00' };
    expect(parseText('Sarah', { ...MEMBERS, previousMessage }).intent).toBe('unclear');
  });

  it.each(['Mike bought himself a hat for 15', 'Mike paid 15 for his lunch', 'خالد اشترى لنفسه طاقية ب 15'])(
    'logs nothing for "%s", which the payer keeps',
    (text) => {
      expect(parseText(text, MEMBERS).intent).toBe('unclear');
    }
  );

  it("is the user's expense when it is a gift", () => {
    expect(parseText("paid 25 for Sarah's birthday gift", MEMBERS).intent).toBe('expense');
  });
});

it('asks about a cost that was paid for the user and someone else', () => {
  expect(parseText("Jess paid 30 for my lunch and Mike's", MEMBERS).intent).toBe('unclear');
});
