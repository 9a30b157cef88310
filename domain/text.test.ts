import { detectLanguage, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['CAFÉ', 'cafe'],
    ['أجرة', 'اجره'],
    ['قَهْـوَة', 'قهوه'],
    ['مستشفى', 'مستشفي'],
    ['٤٥ ۴۵', '45 45'],
    [' two \n words\u200f', 'two words'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('detectLanguage', () => {
  it('returns ar for an Arabic sentence with a Latin merchant name', () => {
    expect(detectLanguage('دفعت 20 في Starbucks', 'en')).toBe('ar');
  });

  it('returns the fallback for text without words', () => {
    expect(detectLanguage('45', 'ar')).toBe('ar');
  });
});
