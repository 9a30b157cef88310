import type { UnclearReason } from '../../../domain/api/parseMessage';
import { normalizeDigits } from '../../../domain/text';
import { getCurrencyName } from '../../locales/currencyLabels';
import { formatNote, type MessageContext } from './replyContext';

/** One separator before three digits that end in 0, as in 3,500. Its decimal form is shorter, so it is unambiguous. */
const AMBIGUOUS_NUMBER = /([1-9]\d*)[.,،](\d{2}0)(?!\d)/;

export function formatClarification(
  { session, queued, language, t }: MessageContext,
  reason: UnclearReason,
  note: string
): string {
  const item = formatNote(note, language);
  const text = normalizeDigits(queued.message.text);
  if (reason === 'missingAmount' && item !== null) {
    // A number outside the note is the amount of another entry, which waits for the answer too.
    const hasOtherEntry = /\d/.test(text.replace(normalizeDigits(note), ''));
    return t(hasOtherEntry ? 'chat.unclear.missingAmountInList' : 'chat.unclear.missingAmountWithItem', { item });
  }

  const [, integerPart, lastDigits] = AMBIGUOUS_NUMBER.exec(text) ?? [];
  if (reason === 'ambiguousSeparator' && lastDigits !== undefined) {
    return t('chat.unclear.ambiguousSeparatorWithValues', {
      grouped: `${integerPart}${lastDigits}`,
      decimal: Number(`${integerPart}.${lastDigits}`),
    });
  }

  const { currency } = session.settingsStore.getState();
  return t(`chat.unclear.${reason}`, { currencyName: getCurrencyName(currency, language) });
}
