import { parseText } from '../../../../tests/support/parseText';

describe('verbs that do not give the direction', () => {
  it.each([
    ['another earner', 'the conductor collected 300'],
    ['an arrival', 'child support came 275'],
    ['an unknown verb with "me"', 'uncle zorbed me 50 for lunch'],
    ['a found offer', 'found a flight for 230'],
    ['a distant transfer verb', 'my wife sent me to the store for milk and I walked out of there 63 dollars later'],
  ])('asks about %s', (_, text) => {
    expect(parseText(text)).toMatchObject({ intent: 'unclear', unclearReason: 'unclearDirection' });
  });

  it.each([
    ['salary hit 3000', 'income'],
    ['رجعو لي التأمين 500', 'income'],
    ['فاتورة الكهربا نزلت 300', 'expense'],
    ['zorbs and blorps for Maya 48', 'expense'],
  ])('reads "%s" as %s', (text, intent) => {
    expect(parseText(text)).toMatchObject({ intent });
  });
});
