import { normalizeText } from '../../../../domain/text';
import { areAdjacent, isLineBreak, type Token } from '../token';

const DIGIT = '\\p{Nd}';
const ANY_DIGIT = /\p{Nd}/u;
const NON_LATIN_DIGIT = /(?!\d)\p{Nd}/gu;

/** In order of precedence. */
const TOKEN_PATTERNS: readonly [Token['kind'], string][] = [
  ['numericDate', `${DIGIT}{4}[-/]${DIGIT}{1,2}[-/]${DIGIT}{1,2}`],
  ['numericDate', `${DIGIT}{1,2}[-/.]${DIGIT}{1,2}[-/.]${DIGIT}{4}`],
  ['numericDate', `${DIGIT}{1,2}/${DIGIT}{1,2}(?:/${DIGIT}{2})?(?![.,]?${DIGIT})`],
  ['clockTime', `${DIGIT}{1,2}:${DIGIT}{2}(?!${DIGIT})`],
  // Scientific notation and codes such as "I-95" are not amounts.
  ['word', `\\d+e\\d+|[a-z]-\\d+`],
  // A letter o typed for a zero stays in the number, which is then invalid: "88.o5".
  ['digits', `\\d+(?:[.,]\\d*)?o[\\do]*(?:[.,]\\d+)?(?![\\p{L}\\d'’])`],
  ['digits', `(?:(?<![\\p{L}.])[.٫])?${DIGIT}+(?:[.,،٫٬'’]${DIGIT}+)*`],
  // A digit between Latin letters is a letter of Arabic written in Latin script: "dafa3t".
  ['word', `\\p{L}(?:[\\p{L}\\p{M}\\u200c\\u200d]|['’](?=\\p{L})|(?<=[a-z])\\d(?=[a-z]))*`],
  ['symbol', `[^\\s\\p{M}\\p{Cf}\\p{Emoji_Modifier}]|\\n`],
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'giu');

/** Unicode encodes the digits of every script as a run from 0 to 9. */
function toLatinDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (ANY_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function createToken(match: RegExpExecArray): Token {
  const [text] = match;
  const kind = TOKEN_PATTERNS.find((_, index) => match[index + 1] !== undefined)?.[0] ?? 'symbol';
  const key = text === '\n' ? ';' : normalizeText(text).replace(NON_LATIN_DIGIT, toLatinDigit);
  return { kind, text, key, start: match.index, end: match.index + text.length };
}

/** True for the hyphen of "t-shirt" or "7-eleven", and the period of "ر.س" or "Rs.50". */
function isInsideWord(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  if (!areAdjacent(previous, token) || !areAdjacent(token, next)) return false;
  if (token.key === '-') return previous?.kind === 'word' || next?.kind === 'word';
  return token.key === '.' && previous?.kind === 'word' && previous.key.length <= 2;
}

/** True for the 2 of a line that starts with "2)". */
function isListMarker(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  return token.kind === 'digits' && next?.key === ')' && (previous === undefined || isLineBreak(previous));
}

/** Splits the text into words, numbers and symbols, each with its normalized key and its source offsets. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), createToken).filter((token, index, tokens) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    return token.key !== '' && !isInsideWord(token, previous, next) && !isListMarker(token, previous, next);
  });
}
