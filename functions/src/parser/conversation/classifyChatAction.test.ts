import { parseText } from '../../../../tests/support/parseText';

function parseAction(text) {
  return parseText(text, { memberNames: ['Me', 'Sam', 'Lina', 'كريم'], categoryNames: ['Pets'] }).action;
}

describe('questions', () => {
  it.each([
    ["What's left today?", 'today'],
    ['how much can I spend', 'today'],
    ['كم باقي من ميزانية الشهر', 'month'],
    ['what is my budget?', 'month'],
    ['am I over budget?', 'month'],
    ['هل تجاوزت الميزانية؟', 'month'],
    ["what's my daily budget", 'today'],
    ['whats my budget tomorrow', 'tomorrow'],
    ['how much can I spend tomorrow', 'tomorrow'],
    ['كم أقدر أصرف غدًا؟', 'tomorrow'],
    ['اصرف كام بكرة', 'tomorrow'],
  ])('reads "%s" as the amount remaining for %s', (text, period) => {
    expect(parseAction(text)).toEqual({ kind: 'remainingQuery', period });
  });

  it.each([
    ['how much on dining this month?', 'expense', 'dining', 'month'],
    ['how much did I spend last week', 'expense', null, 'lastWeek'],
    ['how much did I earn last month', 'income', null, 'lastMonth'],
    ['صرفت كام امبارح', 'expense', null, 'yesterday'],
    ['كم صرفت على المطاعم هالأسبوع؟', 'expense', 'dining', 'week'],
  ])('reads "%s" as a total', (text, type, category, period) => {
    expect(parseAction(text)).toEqual({ kind: 'totalQuery', type, category, period });
  });

  it.each([
    ['how much did I spend on coffee last month', 'coffee'],
    ['how much did I spend at chipotle', 'chipotle'],
    ['كم صرفت على القهوة', 'القهوة'],
  ])('filters the total of "%s" by note', (text, note) => {
    expect(parseAction(text)).toMatchObject({ kind: 'totalQuery', category: 'dining', note });
  });

  it.each([
    'how much did we spend on the Lisbon trip?',
    'whats my biggest expense',
    'what was my last expense',
    'how much on coffee and taxis',
    'وش اكثر شي صرفت عليه',
  ])('gives no total for "%s", which a sum does not answer', (text) => {
    expect(parseAction(text)).toBeUndefined();
  });

  it('gives no total for a period that the app cannot answer', () => {
    expect(parseAction('how much did I spend in December')).toBeUndefined();
  });

  it.each(['can I afford 80?', 'أقدر أصرف ثمانين؟'])('reads "%s" as an affordability query', (text) => {
    expect(parseAction(text)).toEqual({ kind: 'affordabilityQuery', amount: 80 });
  });

  it.each([
    ['how much have I saved', 'month'],
    ['how much did I save last month?', 'lastMonth'],
    ['حوشت كام', 'month'],
    ['قديش وفرت هالأسبوع', 'week'],
  ])('reads "%s" as a savings query for %s', (text, period) => {
    expect(parseAction(text)).toEqual({ kind: 'savingsQuery', period });
  });

  it.each(['Who owes me?', 'مين عليه فلوس'])('reads "%s" as a debt query', (text) => {
    expect(parseAction(text)).toEqual({ kind: 'debtQuery' });
  });
});

describe('budget changes', () => {
  it.each([
    'set my budget to 60',
    'change my budget to 60',
    'how do I change my budget',
    'خلي ميزانيتي 60',
    'ميزانيتي 3000',
  ])('reads "%s" as a budget change', (text) => {
    expect(parseAction(text)).toEqual({ kind: 'budgetChange' });
  });

  it('reads "is my budget set?" as a question', () => {
    expect(parseAction('is my budget set?')).toMatchObject({ kind: 'remainingQuery' });
  });

  it('logs an entry that mentions the budget', () => {
    expect(parseText('spent 80 on a budget hotel').amount).toBe(80);
  });
});

describe('repayments', () => {
  it.each([
    ['Sam paid me back 15', 'Sam', 'Me', 15],
    ['got 15 back from Sam', 'Sam', 'Me', 15],
    ['I paid Sam back', 'Me', 'Sam', null],
    ['Sam repaid Lina 10', 'Sam', 'Lina', 10],
    ['Sam sent me 30', 'Sam', 'Me', 30],
    ['I sent Sam 30', 'Me', 'Sam', 30],
    ['كريم رجعلي 50', 'كريم', 'Me', 50],
    ['رجعت لكريم 50', 'Me', 'كريم', 50],
  ])('reads "%s" as from %s to %s', (text, fromName, toName, amount) => {
    expect(parseAction(text)).toEqual({ kind: 'repayment', fromName, toName, amount, date: '2027-01-13' });
  });

  it('keeps the stated date', () => {
    expect(parseAction('Sam paid me back 15 yesterday').date).toBe('2027-01-12');
  });

  it('logs money back from someone who is not a member as income', () => {
    expect(parseText('Tom paid me back 15').intent).toBe('income');
  });
});

describe('small talk', () => {
  it.each([
    ['good morning!', 'greeting'],
    ['السلام عليكم', 'greeting'],
    ['ألف شكر', 'thanks'],
    ['what can you do?', 'help'],
  ])('reads "%s" as %s', (text, topic) => {
    expect(parseAction(text)).toEqual({ kind: 'smallTalk', topic });
  });

  it('logs an entry that starts with a greeting', () => {
    expect(parseText('hi, coffee 4').amount).toBe(4);
  });
});
