import { SELF_NAME, type ParseRequest } from '../../../../domain/api/parseMessage';
import { NOUN_ROLES, type Tokens } from '../token';
import type { Role } from '../vocabulary/role';
import type { Definition } from '../vocabulary/termTable';
import { TERM_TABLES } from '../vocabulary/termTables';
import { tokenizeText } from './tokenizeText';
import { listSpellings, listStems } from './wordForms';

/** A trie of phrases, keyed by normalized word. */
export interface Lexicon {
  definition?: Definition;
  children?: Map<string, Lexicon>;
}

export interface PhraseMatch {
  definition: Definition;
  wordCount: number;
}

/** Written with or without a space after it: "عبد الله", "عبدالله". */
const COMPOUND_NAME_PREFIX = /^(عبد|[أا]بو)/;
const INFLECTED_ROLES: readonly Role[] = [...NOUN_ROLES, 'unit', 'workCost'];

export function mergeDefinitions(first: Definition | undefined, second: Definition): Definition {
  if (!first) return second;
  const roles = first.roles && second.roles ? { roles: [...first.roles, ...second.roles] } : {};
  return { ...first, ...second, ...roles };
}

function addPhrase(lexicon: Lexicon, phrase: string, definition: Definition): void {
  let node = lexicon;
  for (const { key } of tokenizeText(phrase)) {
    const child = node.children?.get(key) ?? {};
    node.children = (node.children ?? new Map<string, Lexicon>()).set(key, child);
    node = child;
  }
  if (node !== lexicon) node.definition = mergeDefinitions(node.definition, definition);
}

function buildVocabularyLexicon(): Lexicon {
  const lexicon: Lexicon = {};
  for (const { terms, ...definition } of TERM_TABLES.flat()) {
    for (const phrase of terms.split(',')) addPhrase(lexicon, phrase.trim(), definition);
  }
  // The comma separates terms in the tables, so no table can list it.
  addPhrase(lexicon, ',', { roles: ['separator'] });
  return lexicon;
}

export const VOCABULARY: Lexicon = buildVocabularyLexicon();

/** Builds a lexicon of the request's member, group and category names. */
export function buildContextLexicon({ memberNames, groupNames = [], categoryNames = [] }: ParseRequest): Lexicon {
  const lexicon: Lexicon = {};
  const otherNames = memberNames.filter((name) => name !== SELF_NAME);
  for (const memberName of otherNames) {
    const variant = memberName.includes(' ')
      ? memberName.replaceAll(' ', '')
      : memberName.replace(COMPOUND_NAME_PREFIX, '$1 ');
    if (variant !== memberName) addPhrase(lexicon, variant, { memberName });
  }
  // An exact spelling replaces another member's variant.
  for (const memberName of otherNames) addPhrase(lexicon, memberName, { memberName });
  for (const groupName of groupNames) addPhrase(lexicon, groupName, { groupName });
  for (const customCategory of categoryNames) {
    const words = tokenizeText(customCategory).filter(({ kind }) => kind !== 'symbol');
    const singularName = words.length === 1 ? listStems(words[0]?.key ?? '').slice(0, 1) : [];
    for (const phrase of [customCategory, ...singularName]) addPhrase(lexicon, phrase, { customCategory });
  }
  return lexicon;
}

/** Only nouns match in an inflected form, so that "بيتي" matches "بيت" and "his" does not match "hi". */
function isInflectable(definition: Definition): boolean {
  const { category, customCategory, groupName, currencies, minorUnitDivisor, roles = [] } = definition;
  const nounField = category ?? customCategory ?? groupName ?? currencies ?? minorUnitDivisor;
  return nounField !== undefined || roles.some((role) => INFLECTED_ROLES.includes(role));
}

function matchSuffix(node: Lexicon, words: Tokens, depth: number, isInflected: boolean): PhraseMatch | null {
  const { definition, children } = node;
  let best = definition && (!isInflected || isInflectable(definition)) ? { definition, wordCount: depth } : null;
  const key = words[depth]?.key;
  if (key === undefined || !children) return best;

  const spellings = listSpellings(key);
  for (const [index, form] of [...spellings, ...listStems(key)].entries()) {
    const child = children.get(form);
    const match = child && matchSuffix(child, words, depth + 1, isInflected || index >= spellings.length);
    if (match && match.wordCount > (best?.wordCount ?? 0)) best = match;
  }
  return best;
}

/** Returns the longest phrase at the start of `words`. An exact spelling wins over an inflected one. */
export function matchPhrase(lexicon: Lexicon, words: Tokens): PhraseMatch | null {
  return matchSuffix(lexicon, words, 0, false);
}
