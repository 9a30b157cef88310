import { parseText } from '../../../../tests/support/parseText';

describe('notes', () => {
  it.each([
    ['spent 20 on groceries', 'Groceries'],
    ['uber to the office 14', 'Uber to the office'],
    ['got 450 for the logo project yesterday', 'Logo project'],
    ['um so I bought milk and eggs for like 9 bucks', 'Milk and eggs'],
    ['iPhone 15 case 20', 'iPhone 15 case'],
    ['CAFÉ 4', 'CAFÉ'],
    ['groceries 86.20 at Trader Joes', 'Groceries at Trader Joes'],
    ['dinner 40 with Zed', 'Dinner with Zed'],
    ['parking 2 hours 6', 'Parking 2 hours'],
    ['1) milk 3', 'Milk'],
    ['spent 15', ''],
    ['دفعت 20 للبقالة', 'البقالة'],
    ['اشتريت خبز وحليب ب 30', 'خبز وحليب'],
    ['أجرة التاكسي ٢٠', 'أجرة التاكسي'],
    ['split 60 dinner with Omar and Lina', 'Dinner'],
  ])('notes "%s" as "%s"', (text, note) => {
    expect(parseText(text).note).toBe(note);
  });

  it('names the item when the amount is missing', () => {
    expect(parseText('bought a charger')).toMatchObject({ unclearReason: 'missingAmount', note: 'Charger' });
  });

  it('cuts a note to 200 characters', () => {
    expect(parseText(`spent 5 on ${'xy'.repeat(300)}`).note).toHaveLength(200);
  });
});
