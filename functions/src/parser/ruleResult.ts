import type { ParseResponse } from '../../../domain/api/parseMessage';

export interface RuleResult {
  /**
   * - `certain`: `response` is final and needs no model call.
   * - `categoryUnknown`: every field is certain except a category, which is `other` in `response`.
   * - `uncertain`: the model must decide; `response` is the `unclear` answer for when it declines.
   */
  certainty: 'certain' | 'categoryUnknown' | 'uncertain';
  /** Its `parser` is `rules` when `certainty` is `certain`, and `fallback` otherwise. */
  response: ParseResponse;
}
