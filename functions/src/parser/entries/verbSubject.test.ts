import { parseEntries, parseText } from '../../../../tests/support/parseText';

describe("another person's transaction", () => {
  it.each([
    ['an unknown name', 'dave bought a bike for 900'],
    ['a pronoun before "got"', 'she got new shoes for 120'],
    ['a sale', 'my brother sold his car for 5000'],
    ['a loss', 'my dad lost 100 at poker'],
    ['a transfer to someone else', 'mom sent my brother 200'],
    ['a payer after the amount', 'lunch 12 sara paid'],
    ['a payer after "paid by"', 'lunch 15 paid by my boss'],
    ['a salary', 'راتب اخوي 12000'],
    ['an Arabic verb that is only third-person', 'اشترى محمد لابتوب ب 4000'],
    ['an Arabic name before a masculine verb', 'فهد صرف 300 على الغدا'],
    ['a feminine name before a verb that is also first-person', 'نورة صرفت 700 في السوق'],
    ['goods that a person took', 'اخوي اخذ سيارة ب 60000'],
  ])('logs nothing for %s', (_, text) => {
    expect(parseEntries(text)).toEqual([]);
  });

  it.each([
    'me and dave bought pizza for 20',
    'stupidly spent 40 on candy',
    'zorba spent 45',
    'boiler got fixed 180',
    'lunch 15 paid by card',
    'the landlord charged 50',
    'رحت اشتري خبز ب 5',
    'حجز فندق 600',
    'بالغلط دفعت 50 للموقف',
  ])('still logs "%s" as an expense', (text) => {
    expect(parseText(text).intent).toBe('expense');
  });

  it('makes an unknown subject the payer of a split', () => {
    expect(parseText('Dave bought pizza for 30, split between us')).toMatchObject({ intent: 'split', payer: 'Dave' });
  });
});
