import fc from 'fast-check';

import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

const ENGLISH_SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ARABIC_SMALL = `صفر,واحد,اثنين,ثلاثة,أربعة,خمسة,ستة,سبعة,ثمانية,تسعة,عشرة,أحد عشر,اثنا عشر,ثلاثة عشر,أربعة عشر,
خمسة عشر,ستة عشر,سبعة عشر,ثمانية عشر,تسعة عشر`.split(/,\s*/);
const ARABIC_TENS = 'عشرين ثلاثين أربعين خمسين ستين سبعين ثمانين تسعين'.split(' ');
const ARABIC_HUNDREDS = 'مئة مئتين ثلاثمئة أربعمئة خمسمئة ستمئة سبعمئة ثمانمئة تسعمئة'.split(' ');

function spellEnglish(value) {
  if (value < 20) return ENGLISH_SMALL[value];
  if (value < 100)
    return [ENGLISH_TENS[Math.floor(value / 10) - 2], value % 10 && spellEnglish(value % 10)].filter(Boolean).join('-');
  const [scale, name] = value < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  const remainder = value % scale && `${value % scale < 100 ? 'and ' : ''}${spellEnglish(value % scale)}`;
  return [spellEnglish(Math.floor(value / scale)), name, remainder].filter(Boolean).join(' ');
}

function spellArabic(value) {
  const join = (...parts) => parts.filter(Boolean).join(' و');
  if (value < 20) return value === 0 ? '' : ARABIC_SMALL[value];
  if (value < 100) return join(spellArabic(value % 10), ARABIC_TENS[Math.floor(value / 10) - 2]);
  if (value < 1000) return join(ARABIC_HUNDREDS[Math.floor(value / 100) - 1], spellArabic(value % 100));
  const count = Math.floor(value / 1000);
  const thousands = ['ألف', 'ألفين'][count - 1] ?? `${spellArabic(count)} ${count <= 10 ? 'آلاف' : 'ألف'}`;
  return join(thousands, spellArabic(value % 1000));
}

describe('number words', () => {
  it.each([
    ['spent twelve fifty on lunch', 12.5],
    ['coffee four oh five', 4.05],
    ['rent twelve hundred', 1200],
    ['a ring for two and a half thousand', 2500],
    ['dropped a grand on tires', 1000],
    ['lunch eight point two five', 8.25],
    ['laptop 1.5k', 1500],
    ['غدا بمية وخمسين', 150],
    ['قهوة بخمسطعش', 15],
    ['جوال بألفين ونص', 2500],
    ['عشا بثلاث مية وخمسة وعشرين', 325],
    ['قسط تلت تلاف وخمسمية', 3500],
    ['لابتوب ب 3 آلاف و500', 3500],
    ['عربية بنص مليون', 500_000],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text)).toEqual([amount]);
  });

  it('does not join the numbers of two entries', () => {
    expect(parseEntryAmounts('coffee five and twenty for gas')).toEqual([5, 20]);
  });

  it('reads a spoken pair as hundreds in a currency with 0 decimals', () => {
    expect(parseEntryAmounts('ramen nine fifty', 'JPY')).toEqual([950]);
  });

  it('asks whether "rent twelve fifty" is 12.50 or 1250', () => {
    expect(parseText('rent twelve fifty')).toMatchObject({ unclearReason: 'multipleAmounts' });
  });

  it('parses back any integer spelled in English', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999 }), (value) => {
        expect(parseEntryAmounts(`spent ${spellEnglish(value)} on groceries`)).toEqual([value]);
      })
    );
  });

  it('parses back any integer spelled in Arabic', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999 }), (value) => {
        expect(parseEntryAmounts(`اشتريت خضار ب${spellArabic(value)}`)).toEqual([value]);
      })
    );
  });
});

describe('digits', () => {
  it.each([
    ['KWD', 'parking 0.375', 0.375],
    ['KWD', 'tea 1.125', 1.125],
    ['EUR', 'bakery 7,40', 7.4],
    ['KWD', 'بنزين ٦٫٧٥٠', 6.75],
    ['KWD', 'بنزين ۴۵', 45],
    ['INR', 'fruit २५०', 250],
    ['INR', 'laptop 1,25,000', 125_000],
    ['EUR', 'rent 1.234,56', 1234.56],
    ['EUR', 'salary 2 650', 2650],
    ['USD', 'gum .50', 0.5],
  ])('reads %s "%s" as %d', (currency, text, amount) => {
    expect(parseEntryAmounts(text, currency)).toEqual([amount]);
  });

  it.each([
    ['USD', 'rent 1.250'],
    ['KWD', 'dinner 1,250'],
    ['USD', 'pizza 2 150'],
  ])('asks about the separator in %s "%s"', (currency, text) => {
    expect(parseText(text, { currency })).toMatchObject({ unclearReason: 'ambiguousSeparator' });
  });

  it('parses back any amount formatted for a locale', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'ar-EG-u-nu-arab', 'fa-IR');
    const currencies = fc.constantFrom(['JPY', 0], ['USD', 2]);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2_000_000_000 }),
        locales,
        currencies,
        (units, locale, [currency, exponent]) => {
          const amount = units / 10 ** exponent;
          const text = amount.toLocaleString(locale, { minimumFractionDigits: exponent });
          expect(parseEntryAmounts(`rent ${text}`, currency)).toEqual([amount]);
        }
      )
    );
  });

  it('parses back any amount with 3 decimals', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), (fils) => {
        expect(parseEntryAmounts(`KD ${(fils / 1000).toFixed(3)} for parking`, 'KWD')).toEqual([fils / 1000]);
      })
    );
  });
});

describe('Arabic dual constructs', () => {
  it.each([
    ['ايجار ألفا ريال', 2000],
    ['ايجار ألفي ريال', 2000],
    ['ايجار مئتا ريال', 200],
    ['ايجار عشرون ألفا ريال', 20000],
    ['ايجار ألفا وخمسمئة ريال', 1500],
    ['ايجار ألفاً ريال', 1000],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseEntryAmounts(text, 'SAR')).toEqual([amount]);
  });
});

describe('a letter o typed for a zero', () => {
  it.each(['lunch 1o', 'lunch 12.o5'])('asks for the amount of "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ intent: 'unclear', unclearReason: 'ambiguousSeparator' });
  });

  it('does not apply to a unit that starts with o', () => {
    expect(parseEntryAmounts('steak 12oz 30')).toEqual([30]);
  });
});
