import { parseEntries, parseText } from '../../../../tests/support/parseText';

const ENGLISH_MEMBERS = { memberNames: ['Me', 'Sam', 'Will', 'Mary Ann'], groupNames: ['Ski trip'] };
const ARABIC_MEMBERS = { memberNames: ['Me', 'علي', 'منى', 'كريم', 'عبد الله'] };

describe('participants', () => {
  it.each([['Me', 'A', 'B', 'C'], []].map((names) => [names]))(
    'reads initials as names with the members %j',
    (memberNames) => {
      expect(parseText('A paid 45 for pizza, split between everyone except C', { memberNames })).toMatchObject({
        intent: 'split',
        amount: 45,
        category: 'dining',
        note: 'Pizza',
        payer: 'A',
        sharedBy: [],
        excludeNames: ['C'],
      });
    }
  );

  it.each([
    ['split 36 uber with sam', 'Me', ['Me', 'Sam'], []],
    ['Lunch at Harbour House came to 69, split with Sam', 'Me', ['Me', 'Sam'], []],
    ['Mary Ann bought $112 of groceries, split evenly', 'Mary Ann', [], []],
    ['Will paid 60 for gas, split between him and me', 'Will', ['Will', 'Me'], []],
    ['Sam and I split a 40 pizza, he paid', 'Sam', ['Sam', 'Me'], []],
    ['I paid 90 for me, Sam and Will', 'Me', ['Me', 'Sam', 'Will'], []],
    ['split a 40 uber between everybody except Sam I paid', 'Me', [], ['Sam']],
    ['Sam paid 50 for a taxi for everyone but me', 'Sam', [], ['Me']],
    ["I paid 60 for drinks, Sam wasn't there, split it", 'Me', [], ['Sam']],
    ['Tom paid 90 for dinner, split between me, Tom and Sara Lee', 'Tom', ['Me', 'Tom', 'Sara Lee'], []],
  ])('reads "%s"', (text, payer, sharedBy, excludeNames) => {
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ intent: 'split', payer, sharedBy, excludeNames });
  });

  it.each([
    ['علي دفع 300 على العشا قسمها على الكل ما عدا منى', 'علي', [], ['منى']],
    ['دفع كريم 300 للعشا والقسمة بيني وبينه', 'كريم', ['Me', 'كريم'], []],
    ['عبدالله دفع 24 حق السينما قسمها علينا كلنا', 'عبد الله', [], []],
    ['دفعت 300 بيتزا قسمها بيني وبين سارة وهاني', 'Me', ['Me', 'سارة', 'هاني'], []],
  ])('reads "%s"', (text, payer, sharedBy, excludeNames) => {
    expect(parseText(text, ARABIC_MEMBERS)).toMatchObject({ intent: 'split', payer, sharedBy, excludeNames });
  });

  it.each([
    ['دفعت 60 عشاء بيني وبين سامي', ['Me', 'سامي']],
    ['زياد دفع 90 بيتزا بيني وبينه', ['Me', 'زياد']],
    ['dinner 60 between me and Tom', ['Me', 'Tom']],
    ['me and Tom split a 30 cab', ['Me', 'Tom']],
  ])('reads "%s" as a split before any group exists', (text, sharedBy) => {
    expect(parseText(text, { memberNames: ['Me'] })).toMatchObject({ intent: 'split', sharedBy });
  });

  it('keeps a new name that is also an ordinary word', () => {
    const { sharedBy } = parseText('دفعت 60 للعشاء، قسّمها مع لينا وكريم وعلي', { memberNames: ['Me'] });
    expect(sharedBy).toEqual(['Me', 'لينا', 'كريم', 'علي']);
  });

  it.each(['ski trip: gas 60, split', 'hotel 300 for Ski trip'])('returns the group that "%s" names', (text) => {
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ groupName: 'Ski trip' });
  });

  it('gives each payer a split', () => {
    const entries = parseEntries('Sam paid 30 for pizza and Will paid 20 for drinks, split evenly', ENGLISH_MEMBERS);
    expect(entries.map(({ payer, amount }) => [payer, amount])).toEqual([
      ['Sam', 30],
      ['Will', 20],
    ]);
  });
});

describe('messages that are not splits', () => {
  it.each(['lunch with Sam 30', 'gift for Sam 30', 'banana split 6', 'train between London and Leeds 40'])(
    'logs "%s" as an expense',
    (text) => {
      expect(parseText(text, ENGLISH_MEMBERS).intent).toBe('expense');
    }
  );

  it('reads a member name that is also a merchant as the merchant outside a list', () => {
    expect(parseText('اخدت كريم ب 80', ARABIC_MEMBERS)).toMatchObject({ intent: 'expense', category: 'transport' });
  });
});

describe('splits that log nothing', () => {
  it.each([
    ['dinner 90 split with Sam, I had 30 of it', 'unequalSplit'],
    ['دفعت 90 عشا وانا اكلت ب 30 منها', 'unequalSplit'],
    ['dinner 100 split 60/40 with Sam', 'unequalSplit'],
    ['dinner 100 split with Sam, he owes 70', 'unequalSplit'],
    ['dinner 90 split 3 ways', 'unclearParticipants'],
    ['split 40 with my cousin', 'unclearParticipants'],
    ['Split a bill', 'unclearParticipants'],
    ['قسّم فاتورة', 'unclearParticipants'],
  ])('answers "%s" with %s', (text, unclearReason) => {
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ unclearReason });
  });
});

describe('a corrected payer', () => {
  it.each([
    ['Sam paid for sushi, no sorry Mary Ann paid, 90, split between everyone', 'Mary Ann'],
    ['Sam paid 90 for sushi, sorry it was Mary Ann, split between everyone', 'Mary Ann'],
    ['Sam paid 90 for sushi no wait I paid, split between everyone', 'Me'],
    ['Sam paid 90 for sushi, no Mary Ann, split between everyone', 'Sam'],
  ])('reads the payer of "%s" as %s', (text, payer) => {
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ intent: 'split', payer });
  });

  it('is read in Arabic', () => {
    const text = 'كريم دفع لا لا عبد الله اللي دفع 90 للعشا وقسمها على الجميع';
    expect(parseText(text, ARABIC_MEMBERS)).toMatchObject({ intent: 'split', payer: 'عبد الله' });
  });

  it('does not make the first name a sharer', () => {
    const text = 'Sam paid no sorry Mary Ann paid 90 for sushi, split with me';
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ sharedBy: ['Mary Ann', 'Me'] });
  });
});

describe('name lists', () => {
  it('end at a subject pronoun', () => {
    const text = 'dinner 90 paid by Mary Ann, split among all except Sam he left early';
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ excludeNames: ['Sam'] });
  });

  it("match a member's possessive with no apostrophe", () => {
    const text = 'split 24 for me and sams taxi';
    expect(parseText(text, ENGLISH_MEMBERS)).toMatchObject({ sharedBy: ['Me', 'Sam'] });
  });

  it('keep a new name that ends in s', () => {
    const response = parseText('split 24 taxi with Lucas', { memberNames: ['Me', 'Luca'] });
    expect(response).toMatchObject({ sharedBy: ['Me', 'Lucas'] });
  });
});

describe('two payers', () => {
  it.each([
    ['Sam and Mary Ann paid 80 for dinner', ENGLISH_MEMBERS],
    ['Sam and I paid 80 for dinner', ENGLISH_MEMBERS],
    ['dinner 80 paid by Sam and Mary Ann', ENGLISH_MEMBERS],
    ['عبدالله ومنى دفعوا 80 عشا', ARABIC_MEMBERS],
  ])('asks about "%s"', (text, members) => {
    expect(parseText(text, members)).toMatchObject({ unclearReason: 'unclearParticipants' });
  });
});

describe('a corrected sharer', () => {
  it.each([
    ['dinner 40 split with Sam, sorry, Jun', ENGLISH_MEMBERS, 'Jun'],
    ['عشا 40 قسمها مع عبدالله، قصدي منى', ARABIC_MEMBERS, 'منى'],
  ])('replaces the first name of "%s"', (text, members, name) => {
    expect(parseText(text, members)).toMatchObject({ sharedBy: ['Me', name] });
  });

  it('is not a name that is added with "too"', () => {
    const { sharedBy } = parseText('dinner 40 split with Sam, actually Mary Ann too', ENGLISH_MEMBERS);
    expect(sharedBy).toEqual(['Me', 'Sam', 'Mary Ann']);
  });
});
