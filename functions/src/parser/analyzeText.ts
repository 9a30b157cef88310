import { applySelfCorrections } from './amounts/applySelfCorrections';
import { applyMultiplicationSigns, combineAmounts, markRanges } from './amounts/combineAmounts';
import { excludeNonAmounts } from './amounts/excludeNonAmounts';
import { parseAmounts } from './amounts/parseAmounts';
import { parseNumbers } from './amounts/parseNumbers';
import { parseDates } from './dates/parseDates';
import type { LocalDateTime } from './timeZone';
import type { Token, Tokens } from './token';
import { correctKeywordTypos } from './words/correctTypos';
import { disambiguateNames } from './words/disambiguateNames';
import type { Lexicon } from './words/lexicon';
import { matchTerms } from './words/matchTerms';
import { tokenizeText } from './words/tokenizeText';

interface AnalysisContext {
  /** The request's member, group and category names. */
  names: Lexicon;
  currency: string;
  now: LocalDateTime;
}

/** Narrows the candidate amounts to those that were paid or received. */
export function selectAmounts(candidates: Tokens, currency: string): Token[] {
  const corrected = markRanges(applySelfCorrections(candidates));
  return combineAmounts(excludeNonAmounts(applyMultiplicationSigns(corrected, currency)), currency);
}

/** Turns text into tokens annotated with vocabulary, dates and amounts. */
export function analyzeText(text: string, { names, currency, now }: AnalysisContext): Token[] {
  const terms = disambiguateNames(correctKeywordTypos(matchTerms(tokenizeText(text), names)));
  const dated = parseDates(parseNumbers(terms, currency), now);
  return selectAmounts(parseAmounts(dated, currency), currency);
}
