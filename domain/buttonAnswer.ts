import type { SplitChoice } from './groupChat';
import { normalizeText } from './text';

export type Confirmation = 'yes' | 'no';

const CONFIRMATION_WORDS: Readonly<Record<Confirmation, readonly string[]>> = {
  yes: 'yes yeah yep yup ok okay sure correct نعم أجل إي إيه أيوه أيوا آه أكيد تمام صح طيب ماشي أوكي'.split(' '),
  no: 'no nope nah cancel لا لأ كلا إلغاء بلاش'.split(' '),
};
const COURTESY_WORDS = ['please', 'thanks', 'شكرا'];

/** Transcripts carry punctuation that the user did not intend, as in "Sarah." */
function listWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns null unless the whole text is an agreement or a refusal. */
export function parseConfirmation(text: string): Confirmation | null {
  const words = listWords(text).filter((word) => !COURTESY_WORDS.includes(word));
  if (words.length === 0) return null;

  const confirmation = (['yes', 'no'] as const).find((candidate) =>
    words.every((word) => CONFIRMATION_WORDS[candidate].map(normalizeText).includes(word))
  );
  return confirmation ?? null;
}

function getChoiceName(choice: SplitChoice): string | null {
  if (choice.kind === 'selectGroup') return choice.groupName;
  return choice.kind === 'replaceName' ? choice.memberName : null;
}

function findNamedChoice(text: string, choices: readonly SplitChoice[]): SplitChoice | undefined {
  const key = listWords(text).join(' ');
  return choices.find((choice) => key !== '' && listWords(getChoiceName(choice) ?? '').join(' ') === key);
}

/** Returns the choice that `text` selects, or undefined when it selects none or could mean several. */
export function findSplitChoice(text: string, choices: readonly SplitChoice[]): SplitChoice | undefined {
  const [firstChoice] = choices;
  switch (parseConfirmation(text)) {
    case 'yes':
      // A new group needs its form, and "Which group?" is not a yes-or-no question.
      return firstChoice?.kind === 'createGroup' || firstChoice?.kind === 'selectGroup' ? undefined : firstChoice;
    case 'no':
      // "No" to "Did you mean Sarah?" rejects the name, not the split.
      return firstChoice?.kind === 'replaceName' ? undefined : { kind: 'cancel' };
    case null:
      return findNamedChoice(text, choices);
  }
}
