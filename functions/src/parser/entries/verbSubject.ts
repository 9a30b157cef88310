import {
  containsRole,
  findClauseBounds,
  hasRole,
  isArabic,
  isNoun,
  isSeparator,
  isUnknownWord,
  type Token,
  type Tokens,
} from '../token';
import { ARABIC_ARTICLE } from '../words/wordForms';
import { findNextContent, isPerson } from './nounDirection';
import type { Segment } from './splitSegments';

const ENGLISH_ADVERB = /.{4}ly$/;
const ENGLISH_PARTICIPLE = /.{3}ed$/;
const ARABIC_FEMININE_NAME = /(ة|ى|اء)$/;

/** Returns the word before the verb when its phrase opens the clause, unlike that of "after work paid 20". */
export function findSubject(tokens: Tokens, verbIndex: number): Token | undefined {
  // An Arabic subject can follow a verb that is only third-person: "دفع العميل 1500".
  const [verb, next] = [tokens[verbIndex], tokens[verbIndex + 1]];
  if (hasRole(verb, 'thirdPerson') && !hasRole(verb, 'firstPerson') && isPerson(next)) return next;

  const before = tokens.slice(findClauseBounds(tokens, verbIndex).start, verbIndex).filter((token) => !token.dateTime);
  const determinerIndex = before.findLastIndex((token) => hasRole(token, 'determiner', 'article'));
  const phraseStart = determinerIndex === -1 ? before.length - 1 : determinerIndex;
  const governor = before[phraseStart - 1];
  const isGoverned =
    determinerIndex === -1
      ? governor !== undefined
      : hasRole(governor, 'stopword', 'withMarker', 'purposeMarker', 'recipientMarker', 'sourceMarker');
  return isGoverned ? undefined : before.at(-1);
}

/** True when the unknown word can be the name of the person who is the subject of `verb`. */
function canBeSubjectName(word: Token | undefined, verb: Token | undefined): boolean {
  if (!word || !(isUnknownWord(word) || hasRole(word, 'givenName'))) return false;
  if (!isArabic(verb)) return !ENGLISH_ADVERB.test(word.key);
  // "صرفت" is both "I spent" and "she spent".
  const agreesWithVerb = !hasRole(verb, 'firstPerson') || ARABIC_FEMININE_NAME.test(word.text);
  return hasRole(verb, 'thirdPerson') && agreesWithVerb && !word.key.startsWith(ARABIC_ARTICLE);
}

/** True for an Arabic verb of buying or selling that cannot mean "I": "اشترت", "باع". */
function isThirdPersonOnly(tokens: Tokens, verbIndex: number): boolean {
  const verb = tokens[verbIndex];
  // "اشتري" is also the "to buy" of "رحت اشتري".
  const canBeFirstPerson = hasRole(verb, 'firstPerson') || (hasRole(verb, 'baseVerb') && verbIndex > 0);
  return hasRole(verb, 'buyVerb', 'sellVerb') && hasRole(verb, 'thirdPerson') && !canBeFirstPerson;
}

/** True for the verb after the amount in "lunch 15 paid by my boss", "lunch 12 sara paid" and "غدا 60 حاسب صاحبي". */
function isPaidByOther(tokens: Tokens, verbIndex: number): boolean {
  const verb = tokens[verbIndex];
  if (!hasRole(verb, 'payVerb') || hasRole(verb, 'firstPerson')) return false;
  if (hasRole(verb, 'payerPrefix', 'thirdPerson') && isPerson(findNextContent(tokens, verbIndex))) return true;
  const subject = tokens[verbIndex - 1];
  const followsAmount = tokens[verbIndex - 2]?.money !== undefined || isSeparator(tokens[verbIndex - 2]);
  return followsAmount && verbIndex === tokens.length - 1 && (isPerson(subject) || canBeSubjectName(subject, verb));
}

/** True when someone else buys, sells, spends or gets: "dave bought a bike for 900", "اختي جابت فستان ب 300". */
export function isThirdPartyTransaction({ tokens, amountIndex }: Segment, verbIndex: number): boolean {
  const verb = tokens[verbIndex];
  if (hasRole(verb, 'chargeVerb', 'incomeVerb', 'verbalNoun')) return false;
  if (verbIndex > amountIndex) return isPaidByOther(tokens, verbIndex);
  if (isThirdPersonOnly(tokens, verbIndex)) return true;
  // "boiler got fixed" is passive.
  if (hasRole(verb, 'getVerb') && ENGLISH_PARTICIPLE.test(tokens[verbIndex + 1]?.key ?? '')) return false;
  // The subject of "me and dave bought pizza" includes the user.
  if (containsRole(tokens.slice(0, verbIndex), 'self')) return false;

  const subject = findSubject(tokens, verbIndex);
  const isKnownPerson = isPerson(subject) || hasRole(subject, 'thirdPartyPronoun');
  if (isKnownPerson) return !isArabic(verb) && hasRole(verb, 'getVerb', 'sellVerb') && !hasRole(verb, 'transferVerb');
  // The first word of "Zorba spent 45", which names no item, is a merchant.
  return canBeSubjectName(subject, verb) && tokens.slice(verbIndex + 1).some(isNoun);
}
