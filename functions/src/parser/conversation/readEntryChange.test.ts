import { parseText } from '../../../../tests/support/parseText';

const EMPTY_CORRECTION = {
  kind: 'correction',
  note: null,
  amount: null,
  date: null,
  time: null,
  category: null,
  excluded: null,
};

function parseAction(text) {
  return parseText(text, { memberNames: ['Me', 'Sam'], categoryNames: ['Pets'] }).action;
}

describe('changes to the last entry', () => {
  it.each(['undo', 'delete the last one', 'تراجع', 'امسح آخر عملية'])('reads "%s" as undo', (text) => {
    expect(parseAction(text)).toEqual({ kind: 'undo', note: null });
  });

  it.each([
    ['make that 25', { amount: 25 }],
    ['25 not 20', { amount: 25 }],
    ['خليها ٢٥', { amount: 25 }],
    ['that was yesterday', { date: '2027-01-12' }],
    ['كانت أمس', { date: '2027-01-12' }],
    ['actually that was on Monday at 3pm', { date: '2027-01-11', time: '15:00' }],
    ['put that under pets', { category: 'Pets' }],
    ['حطها في المواصلات', { category: 'transport' }],
    ['that was for work', { excluded: true }],
    ["it's not for work", { excluded: false }],
  ])('reads "%s" as a correction of %j', (text, changes) => {
    expect(parseAction(text)).toEqual({ ...EMPTY_CORRECTION, ...changes });
  });

  it.each([
    'cancel netflix',
    'delete my account',
    'remove Sam',
    'no coffee today',
    'امسح كل شي',
    "it's Friday",
    "don't delete it",
    'it was 25 for lunch',
  ])('does not change the last entry for "%s"', (text) => {
    expect(parseAction(text)).toBeUndefined();
  });
});

describe('changes to a named entry', () => {
  it.each([
    ['undo the coffee', 'coffee'],
    ['شيل القهوة', 'القهوة'],
  ])('reads "%s" as an undo of "%s"', (text, note) => {
    expect(parseAction(text)).toEqual({ kind: 'undo', note });
  });

  it.each([
    ['make the coffee 5', { note: 'coffee', amount: 5 }],
    ['change lunch to 15', { note: 'lunch', amount: 15 }],
    ['coffee should be 5', { note: 'coffee', amount: 5 }],
    ['the coffee was 5 not 4', { note: 'coffee', amount: 5 }],
    ['actually the uber was 16', { note: 'uber', amount: 16 }],
    ['actually the uber was yesterday', { note: 'uber', date: '2027-01-12' }],
    ['change the coffee to groceries', { note: 'coffee', category: 'groceries' }],
    ['خلي القهوة ٢', { note: 'القهوة', amount: 2 }],
    ['لا الاوبر كان 16', { note: 'الاوبر', amount: 16 }],
  ])('reads "%s" as a correction of %j', (text, changes) => {
    expect(parseAction(text)).toEqual({ ...EMPTY_CORRECTION, ...changes });
  });

  it.each([
    'coffee 4, make that 5',
    'coffee was 4, no sorry, 5',
    'sorry, coffee 5',
    'oops forgot, parking was 5',
    'phone update 5',
  ])('logs "%s" as a new entry', (text) => {
    expect(parseText(text)).toMatchObject({ intent: 'expense', amount: 5 });
  });

  it.each(['make the coffee 5 and the uber 16', 'change the coffee from 4 to 5', 'undo that, taxi 12'])(
    'logs no second entry for "%s"',
    (text) => {
      expect(parseText(text)).toMatchObject({ unclearReason: 'notUnderstood' });
    }
  );
});

describe('"غير"', () => {
  it('corrects a named entry as the first word', () => {
    expect(parseText('غير القهوة الى 5').action).toMatchObject({ kind: 'correction', note: 'القهوة', amount: 5 });
  });

  it('corrects nothing as "except"', () => {
    expect(parseText('ما صرفت غير 20 على القهوة')).toMatchObject({ intent: 'expense', amount: 20 });
  });
});

describe('a change that names both an item and an amount', () => {
  it.each(['delete coffee 4', 'احذف القهوة 15'])('does not log "%s" as a new entry', (text) => {
    expect(parseText(text).intent).toBe('unclear');
  });

  it('reads a definite item with a rejected amount as a correction', () => {
    expect(parseText('القهوة 20 مو 15').action).toMatchObject({ kind: 'correction', note: 'القهوة', amount: 20 });
  });
});
