export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Latin combining marks, Arabic vowel and hamza marks, and the tatweel. */
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
/** Zero-width characters, direction marks, embeddings and isolates. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ARABIC_WORD = /[\u0621-\u065f]+/g;
const LATIN_WORD = /[a-z]+/gi;

const CANONICAL_CHARACTERS: Readonly<Record<string, string>> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '’': "'",
  '‘': "'",
};
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(CANONICAL_CHARACTERS).join('')}]`, 'g');

/** Replaces Arabic-Indic and Persian digits with Latin digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Trims the text and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a comparison key that ignores case, diacritics, Arabic spelling variants, digit script and spacing. */
export function normalizeText(text: string): string {
  const key = normalizeDigits(removeInvisibleCharacters(text).normalize('NFKD'))
    .replace(DIACRITICS, '')
    .toLowerCase()
    .replace(VARIANT_CHARACTERS, (character) => CANONICAL_CHARACTERS[character] ?? character);
  return collapseWhitespace(key);
}

/** Returns the language with more words in the text; Arabic wins a tie, and text without words gives `fallback`. */
export function detectLanguage(text: string, fallback: Language): Language {
  const arabicWordCount = text.match(ARABIC_WORD)?.length ?? 0;
  const latinWordCount = text.match(LATIN_WORD)?.length ?? 0;
  if (arabicWordCount + latinWordCount === 0) return fallback;
  return arabicWordCount >= latinWordCount ? 'ar' : 'en';
}
