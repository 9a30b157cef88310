import { respondUnclear } from '../../../tests/support/parseResults';
import { createTestChat } from '../../../tests/support/testChat';

it.each([
  ['haircut 3.500', 'Is that 3500 or 3.5?'],
  ['حلاق ١٢.٢٥٠', 'هل تقصد 12250 أم 12.25؟'],
  ['haircut 3.125', 'Is that thousands or decimals?'],
])('asks about the separator in "%s" with "%s"', async (text, expectedQuestion) => {
  const chat = await createTestChat();

  expect((await chat.send(text, respondUnclear('ambiguousSeparator'))).text).toContain(expectedQuestion);
});

it('names the currency in Arabic', async () => {
  const chat = await createTestChat();

  expect((await chat.send('دومين 12 يورو', respondUnclear('foreignCurrency'))).text).toContain('دولار أمريكي');
});
