import { parseText } from '../../../../tests/support/parseText';

describe('seeded categories', () => {
  it.each([
    ['uber eats 26', 'dining'],
    ['uber to the gym 14', 'transport'],
    ['gym shoes 60', 'shopping'],
    ['vitamins from amazon 20', 'health'],
    ['chicken at KFC 9', 'dining'],
    ['coffee from Aldi 9', 'groceries'],
    ['lunhc 11', 'dining'],
    ['grocieres 27', 'groceries'],
    ['فاتورة الكهرباء 120', 'bills'],
    ['دفعت 90 للصيدلية', 'health'],
    ['قهوووة 15', 'dining'],
    ['مطغم 72', 'dining'],
    ['بِنْزِين بـ٥٠', 'transport'],
  ])('files "%s" under %s', (text, category) => {
    expect(parseText(text).category).toBe(category);
  });
});

describe('custom categories', () => {
  const categoryNames = ['Pets', 'Coffee', 'Side work', 'الأولاد'];

  it.each([
    ['pet insurance 20', 'Pets'],
    ['coffee 4', 'Coffee'],
    ['got 500 from side work', 'Side work'],
    ['ملابس للأولاد 200', 'الأولاد'],
    ['taxi 9', 'transport'],
  ])('files "%s" under %s', (text, category) => {
    expect(parseText(text, { categoryNames }).category).toBe(category);
  });
});
