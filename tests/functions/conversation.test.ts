import { createAmount } from '../../domain/money';
import { addGroup } from '../support/groupBuilders';
import { respondWithRules } from '../support/respondWithRules';
import { createTestChat } from '../support/testChat';

/** Sends each text through the real queue and the real rule parser, and returns the resulting entries. */
async function logMessages(texts, currency = 'USD') {
  const chat = await createTestChat({ settings: { currency } });
  for (const text of texts) await chat.send(text, respondWithRules);
  return chat.listTransactions();
}

it.each([
  ['KWD', ['parking 0.375', 'tea 1.125'], [375, 1125]],
  ['EUR', ['bakery 7,40'], [7400]],
  ['KWD', ['بنزين ٦٫٧٥٠'], [6750]],
])('stores exact thousandths in %s for %j', async (currency, texts, expectedAmounts) => {
  expect((await logMessages(texts, currency)).map(({ amount }) => amount)).toEqual(expectedAmounts);
});

it.each([
  ['bought a charger', '45', 'Charger'],
  ['اشتريت شاحن', '٤٥', 'شاحن'],
])('completes "%s" with the answer "%s"', async (text, answer, note) => {
  expect(await logMessages([text, answer])).toMatchObject([{ amount: createAmount(45), note }]);
});

it.each([[['taxi 20', 'make that 25', 'that was yesterday']], [['تاكسي 20', 'خليها 25', 'كانت امبارح']]])(
  'corrects the amount and the date in %j',
  async (texts) => {
    expect(await logMessages(texts)).toMatchObject([{ amount: createAmount(25), localDate: '2027-03-31' }]);
  }
);

it.each([[['taxi 20', 'undo']], [['تاكسي 20', 'تراجع']]])('leaves no entry after %j', async (texts) => {
  expect(await logMessages(texts)).toEqual([]);
});

describe('a change that names an item', () => {
  it.each([[['coffee 4 and uber home 18', 'make the coffee 5']], [['قهوة 4', 'اوبر 18', 'خلي القهوة ٥']]])(
    'corrects the entry with that note in %j',
    async (texts) => {
      expect(await logMessages(texts)).toMatchObject([{ amount: createAmount(5) }, { amount: createAmount(18) }]);
    }
  );

  it('undoes only the last matching entry, however often it is repeated', async () => {
    const texts = ['coffee 3', 'coffee 4', 'taxi 9', 'undo the coffee', 'undo the coffee'];

    expect(await logMessages(texts)).toMatchObject([{ amount: createAmount(3) }, { amount: createAmount(9) }]);
  });

  it('changes nothing and names the item when no note matches', async () => {
    const chat = await createTestChat();
    await chat.send('steak 30', respondWithRules);

    const reply = await chat.send('make the tea 5', respondWithRules);

    expect(reply.text).toContain('I found no “tea”');
    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(30) }]);
  });

  it('leaves an entry of the previous day unchanged', async () => {
    const chat = await createTestChat();
    await chat.send('lunch 12', respondWithRules);
    chat.dependencies.clock.setNow('2027-04-02T13:00:00+03:00');

    await chat.send('sorry, lunch was 13', respondWithRules);

    expect(await chat.listTransactions()).toMatchObject([{ amount: createAmount(12) }]);
  });
});

it('completes a repayment with a short answer, on the date that it states', async () => {
  const chat = await createTestChat();
  await addGroup(chat.session, ['Sam']);

  for (const text of ['Sam paid me back yesterday', '15']) await chat.send(text, respondWithRules);

  expect(await chat.listTransactions()).toMatchObject([
    { type: 'income', amount: createAmount(15), localDate: '2027-03-31' },
  ]);
});

it('totals KWD 0.375 and 1.125 as 1.500', async () => {
  const chat = await createTestChat({ settings: { currency: 'KWD' } });
  for (const text of ['parking 0.375', 'tea 1.125']) await chat.send(text, respondWithRules);

  expect((await chat.send('how much did I spend today?', respondWithRules)).text).toContain('1.500');
});
