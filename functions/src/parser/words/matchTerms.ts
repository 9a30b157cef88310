import {
  containsRole,
  findClauseBounds,
  hasCategory,
  hasRole,
  isMoneyVerb,
  isUnknownWord,
  joinTokens,
  type Token,
  type Tokens,
} from '../token';
import { matchPhrase, mergeDefinitions, VOCABULARY, type Lexicon, type PhraseMatch } from './lexicon';
import { ARABIC_ARTICLE } from './wordForms';

interface Reading {
  tokens: Token[];
  wordCount: number;
}

const MAX_PHRASE_WORD_COUNT = 8;
const MAX_PREFIX_COUNT = 2;
/** The shortest word that each prefix can start: "and", "with", "for", then "so" or "in", and "on". */
const MIN_LENGTH_BY_PREFIX: Readonly<Record<string, number>> = { و: 2, ب: 2, ل: 2, ف: 5, ع: 5 };
const FIRST_LETTER = /^.[\p{M}ـ]*/u;

function matchLongestPhrase(words: Tokens, context: Lexicon): PhraseMatch | null {
  const term = matchPhrase(VOCABULARY, words);
  const name = matchPhrase(context, words);
  if (!term || !name) return term ?? name;
  if (term.wordCount !== name.wordCount) return term.wordCount > name.wordCount ? term : name;
  return { definition: mergeDefinitions(term.definition, name.definition), wordCount: term.wordCount };
}

function hasArticleAfterPrefix(key: string): boolean {
  return key.startsWith(ARABIC_ARTICLE, 1) || key.startsWith('لل');
}

/** Splits the first letter off an Arabic word when that letter can be an attached conjunction or preposition. */
function splitPrefix(word: Token): [prefix: Token, stem: Token] | null {
  const key = word.key.charAt(0);
  if (word.key.length < (MIN_LENGTH_BY_PREFIX[key] ?? Infinity)) return null;

  const text = FIRST_LETTER.exec(word.text)?.[0] ?? '';
  const boundary = word.start + text.length;
  // The article loses its first letter after ل: "للبقالة" is ل and "البقالة".
  const elided = word.key.startsWith('لل') ? 'ا' : '';
  return [
    { ...word, text, key, end: boundary, term: VOCABULARY.children?.get(key)?.definition },
    { ...word, text: elided + word.text.slice(text.length), key: elided + word.key.slice(1), start: boundary },
  ];
}

/** Reads the longest phrase that starts at `word`, and splits prefixes off only when that gives a longer one. */
function readPhrase(word: Token, following: Tokens, context: Lexicon, prefixCount: number): Reading {
  const match = matchLongestPhrase([word, ...following], context);
  const wordCount = match?.wordCount ?? 0;
  const parts = prefixCount < MAX_PREFIX_COUNT ? splitPrefix(word) : null;
  if (parts) {
    const stemReading = readPhrase(parts[1], following, context, prefixCount + 1);
    const isUnknownWithArticle = !match && hasArticleAfterPrefix(word.key);
    if (stemReading.wordCount > wordCount || isUnknownWithArticle) {
      return { tokens: [parts[0], ...stemReading.tokens], wordCount: stemReading.wordCount };
    }
  }
  if (!match) return { tokens: [word], wordCount };

  const phrase = wordCount === 1 ? word : joinTokens(word, following.slice(0, wordCount - 1));
  // A phrase that starts with digits, such as "7 eleven", is not a number.
  const kind = phrase.kind === 'digits' ? 'word' : phrase.kind;
  return { tokens: [{ ...phrase, kind, term: match.definition }], wordCount };
}

function isNoise(token: Token): boolean {
  const isUnknownSymbol = token.kind === 'symbol' && !token.term;
  return isUnknownSymbol || (hasRole(token, 'filler') && token.term?.memberName === undefined);
}

function isNumeral(token: Token | undefined): boolean {
  return token?.kind === 'digits' || token?.term?.value !== undefined;
}

/** Keeps one meaning of a currency that is also a verb: "5000 won 9000 lunch", but "won 50" and "bet 20 won 50". */
function disambiguateCurrency(token: Token, index: number, tokens: Tokens): Token {
  if (!token.term?.currencies || !isMoneyVerb(token)) return token;
  const { currencies, ...verbTerm } = token.term;
  const next = tokens[index + 1];
  const item = tokens[index + 2];
  // The `fun` category holds games, which are the source of a prize: "won 50 poker".
  const isNextAmountPrice = hasCategory(item) && item?.term?.category !== 'fun';
  const hasObject = isNumeral(next) ? !isNextAmountPrice : next?.term?.currencies !== undefined;
  return { ...token, term: isNumeral(tokens[index - 1]) && !hasObject ? { currencies } : verbTerm };
}

/** Keeps only the noun of a word that normalizes to a verb too: "دفعة" is a payment, and "دفعه" can be "he paid it". */
function disambiguatePayment(token: Token, index: number, tokens: Tokens): Token {
  if (!hasRole(token, 'payment') || !isMoneyVerb(token)) return token;
  const precedingTokens = tokens.slice(findClauseBounds(tokens, index).start, index);
  const isObject = containsRole(precedingTokens, 'incomeVerb', 'getVerb', 'transferVerb', 'arrivalVerb');
  const hasSource = index === 0 && hasRole(tokens[index + 1], 'sourceMarker');
  return token.text.includes('ة') || isObject || hasSource ? { ...token, term: { roles: ['payment'] } } : token;
}

/** Reads "niamhs taxi" as a member's possessive. With no item after it, "Lucas" is not the member Luca. */
function matchBarePossessive(token: Token, next: Token | undefined, context: Lexicon): Token {
  if (!isUnknownWord(token) || !token.key.endsWith('s') || !hasCategory(next)) return token;
  const memberName = context.children?.get(token.key.slice(0, -1))?.definition?.memberName;
  return memberName === undefined ? token : { ...token, term: { memberName } };
}

/** Attaches vocabulary and context definitions to words and phrases, and drops fillers and unknown symbols. */
export function matchTerms(words: Tokens, context: Lexicon): Token[] {
  const tokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) continue;
    const reading = readPhrase(word, words.slice(index + 1, index + MAX_PHRASE_WORD_COUNT), context, 0);
    tokens.push(...reading.tokens);
    nextIndex = index + reading.wordCount;
  }
  return tokens
    .filter((token) => !isNoise(token))
    .map(disambiguateCurrency)
    .map(disambiguatePayment)
    .map((token, index, terms) => matchBarePossessive(token, terms[index + 1], context));
}
