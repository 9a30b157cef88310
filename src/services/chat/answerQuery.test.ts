import { createAmount } from '../../../domain/money';
import { addTransaction, createDailyCapSettings } from '../../../tests/support/builders';
import { runService } from '../../../tests/support/groupBuilders';
import { respondWithAction, respondWithCorrection } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';
import { removeCategory } from '../categories/editCategories';

/** Returns the answer on day 1 of a 30-day month with a daily cap of 50. */
async function askAfterSpending(spentAmount, action) {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });
  await addTransaction(chat.session, { amount: createAmount(spentAmount) });
  return (await chat.send('question', respondWithAction(action))).text;
}

it.each([
  [20, 'today', 'You have $30 left today, out of $50.'],
  [20, 'month', 'You have $1,480 left this month, out of $1,500.'],
  [200, 'tomorrow', 'Spend nothing more today and you’ll have $44.83 tomorrow.'],
  [1600, 'tomorrow', 'This month is over budget by $100. Time to float for a while.'],
  [200, 'today', 'Stop spending for today: you’re $150 over. The month still has $1,300.'],
  [1600, 'today', 'This month is over budget by $100. Time to float for a while.'],
])('after spending %d, answers what is left for period %s', async (spentAmount, period, expectedText) => {
  expect(await askAfterSpending(spentAmount, { kind: 'remainingQuery', period })).toBe(expectedText);
});

it.each([
  [30, 'Yes. After $30 you’d still have $0 today.'],
  [80, 'Not from today’s allowance: it’s $50 too much. The month would have $1,400 left.'],
  [2000, 'I wouldn’t. $2,000 would leave this month over budget by $520.'],
])('with 30 left today, answers whether %d is affordable', async (amount, expectedText) => {
  expect(await askAfterSpending(20, { kind: 'affordabilityQuery', amount })).toBe(expectedText);
});

it('says that no budget is set instead of giving a figure', async () => {
  const chat = await createTestChat();

  const reply = await chat.send('what is left', respondWithAction({ kind: 'remainingQuery', period: 'today' }));

  expect(reply.text).toContain('no budget yet');
});

it("gives no figure for tomorrow on the month's last day", async () => {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });
  chat.dependencies.clock.setNow('2027-04-30T09:00:00Z');

  const reply = await chat.send('budget tomorrow', respondWithAction({ kind: 'remainingQuery', period: 'tomorrow' }));

  expect(reply.text).toBe('Today is the last day of the month. Tomorrow you get a fresh budget.');
});

describe('savings', () => {
  it.each([
    ['the saved portion of income', 80, 1000, '$200 of your income went to savings this month.'],
    ['unspent income when no portion is saved', 100, 1000, 'You received $700 more than you spent this month.'],
    ['no negative figure', 100, 250, 'Nothing saved this month: your spending used up all that came in.'],
  ])('answers with %s', async (_, spendablePct, income, expectedText) => {
    const chat = await createTestChat({ settings: { budget: { mode: 'auto', spendablePct } } });
    await addTransaction(chat.session, { type: 'income', amount: createAmount(income) });
    await addTransaction(chat.session, { amount: createAmount(300) });

    const reply = await chat.send('my savings?', respondWithAction({ kind: 'savingsQuery', period: 'month' }));

    expect(reply.text).toBe(expectedText);
  });

  it('says so when the period has no income', async () => {
    expect(await askAfterSpending(20, { kind: 'savingsQuery', period: 'month' })).toContain('No income logged');
  });
});

describe('a request to change the budget', () => {
  it.each([
    ['set my budget to 60', 'Settings, under Budget'],
    ['خلي ميزانيتي 60', '«الإعدادات»'],
  ])('answers "%s" with where to set it', async (text, expectedText) => {
    const chat = await createTestChat();

    expect((await chat.send(text, respondWithAction({ kind: 'budgetChange' }))).text).toContain(expectedText);
  });

  it('keeps a following correction from changing the entry before it', async () => {
    const chat = await createTestChat();
    await chat.send('coffee 10');
    await chat.send('set my budget to 60', respondWithAction({ kind: 'budgetChange' }));

    await chat.send('make that 70', respondWithCorrection({ amount: 70 }));

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(10) }]);
  });
});

it('totals one category over one month', async () => {
  const chat = await createTestChat();
  await addTransaction(chat.session, { categoryId: 'dining', amount: createAmount(12.5) });
  await addTransaction(chat.session, { categoryId: 'dining', localDate: '2027-03-31' });
  await addTransaction(chat.session, { categoryId: 'fun' });

  const action = { kind: 'totalQuery', type: 'expense', category: 'dining', period: 'month' };
  const reply = await chat.send('how much on dining', respondWithAction(action));

  expect(reply.text).toBe('You spent $12.50 on Dining this month.');
});

it('totals "other", which holds its entries, when the category was removed', async () => {
  const chat = await createTestChat();
  await addTransaction(chat.session, { categoryId: 'dining', amount: createAmount(12.5) });
  await addTransaction(chat.session, { categoryId: 'fun' });
  await runService(chat.session, removeCategory, 'dining');

  const action = { kind: 'totalQuery', type: 'expense', category: 'dining', period: 'month' };
  const reply = await chat.send('how much on dining', respondWithAction(action));

  expect(reply.text).toBe('You spent $12.50 on Other this month.');
});

describe('a total with a note', () => {
  const action = { kind: 'totalQuery', type: 'expense', category: 'dining', note: 'coffee', period: 'month' };

  it('sums the entries of every category that mention it', async () => {
    const chat = await createTestChat();
    await addTransaction(chat.session, { categoryId: 'dining', note: 'Iced coffee', amount: createAmount(4) });
    await addTransaction(chat.session, { categoryId: 'groceries', note: 'Coffee', amount: createAmount(9) });
    await addTransaction(chat.session, { categoryId: 'dining', note: 'Lunch' });

    const reply = await chat.send('how much on coffee', respondWithAction(action));

    expect(reply.text).toBe('You spent $13 this month on entries that mention “coffee”.');
  });

  it('gives no figure when no entry mentions it', async () => {
    expect(await askAfterSpending(20, action)).toContain('I found nothing that mentions “coffee”');
  });
});

it('sends no ledger data with a question', async () => {
  const chat = await createTestChat({ settings: createDailyCapSettings(50) });
  await addTransaction(chat.session, { note: 'private' });

  await chat.send('what is left', respondWithAction({ kind: 'remainingQuery', period: 'today' }));

  expect(chat.parseMessage.mock.calls[0][0]).toEqual({
    text: 'what is left',
    nowIso: '2027-04-01T09:00:00.000Z',
    tz: 'Asia/Riyadh',
    currency: 'USD',
    memberNames: ['Me'],
    groupNames: [],
    categoryNames: [],
  });
});
