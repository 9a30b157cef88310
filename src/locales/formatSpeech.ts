import { collapseWhitespace, removeInvisibleCharacters, type Language } from '../../domain/text';
import { getCurrencyName, getCurrencySymbol } from './currencyLabels';

export const MAX_SPEECH_LENGTH = 140;

/** Pictographs, flags, skin tones, and the marks that join or restyle them. */
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\ufe0f|\u20e3/gu;
const NUMBER_PATTERN = '\\d+(?:,\\d{3})*(?:\\.\\d+)?';
/** The longest prefix that ends a sentence. A decimal point is not followed by a space. */
const COMPLETE_SENTENCES = /^.*[.!?؟…](?= )/;
/** English currency units that have no plural form. */
const INVARIANT_UNITS = new Set(['baht', 'kip', 'naira', 'rand', 'taka']);

/** Returns the unit as people say it: "riyals" for Saudi Riyal, "ريال" for ريال سعودي. */
function getSpokenUnit(currency: string, language: Language, value: number): string {
  const words = getCurrencyName(currency, language).split(' ');
  if (language === 'ar') return words[0] ?? currency;
  const unit = (words.at(-1) ?? currency).toLowerCase();
  return value === 1 || INVARIANT_UNITS.has(unit) ? unit : `${unit}s`;
}

/** Speech engines spell out "SAR" and "ر.س" letter by letter. English engines read signs such as $ correctly. */
function replaceAmounts(text: string, language: Language, currency: string): string {
  const symbol = getCurrencySymbol(currency, language);
  const symbolPattern = symbol.replace(/[$.]/g, '\\$&');
  const pattern = language === 'ar' ? `(${NUMBER_PATTERN}) ${symbolPattern}` : `${symbolPattern} ?(${NUMBER_PATTERN})`;

  return text.replace(new RegExp(pattern, 'g'), (amountText, digits: string) => {
    if (language === 'en' && symbol !== currency) return amountText.replace(/\.0+$/, '');
    const value = Number(digits.replaceAll(',', ''));
    return `${value} ${getSpokenUnit(currency, language, value)}`;
  });
}

/** Keeps whole sentences, or else whole words, so that no amount is cut short. */
function truncateSpeech(text: string): string {
  if (text.length <= MAX_SPEECH_LENGTH) return text;
  const prefix = text.slice(0, MAX_SPEECH_LENGTH + 1);
  return COMPLETE_SENTENCES.exec(prefix)?.[0] ?? prefix.slice(0, Math.max(0, prefix.lastIndexOf(' ')));
}

/** Converts a reply to at most MAX_SPEECH_LENGTH characters for a speech engine. Empty when nothing can be spoken. */
export function formatSpeech(replyText: string, language: Language, currency: string): string {
  const plainText = collapseWhitespace(removeInvisibleCharacters(replyText).replace(EMOJI, ' '));
  return truncateSpeech(replaceAmounts(plainText, language, currency));
}
