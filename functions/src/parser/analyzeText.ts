import { applySelfCorrections } from './applySelfCorrections';
import { applyMultiplicationSigns, combineAmounts, markRanges } from './combineAmounts';
import { excludeNonAmounts } from './excludeNonAmounts';
import type { Lexicon } from './lexicon';
import { matchTerms } from './matchTerms';
import { parseAmounts } from './parseAmounts';
import { parseDates } from './parseDates';
import { parseNumbers } from './parseNumbers';
import type { LocalDateTime } from './timeZone';
import type { Token, Tokens } from './token';
import { tokenizeText } from './tokenizeText';

export interface AnalysisContext {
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
  const terms = matchTerms(tokenizeText(text), names);
  const dated = parseDates(parseNumbers(terms, currency), now);
  return selectAmounts(parseAmounts(dated, currency), currency);
}
