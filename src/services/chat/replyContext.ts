import type { TFunction } from 'i18next';

import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import type { Category } from '../../../domain/category';
import type { QueuedMessage } from '../../../domain/chat';
import type { Amount } from '../../../domain/money';
import type { Language } from '../../../domain/text';
import type { Transaction } from '../../../domain/transaction';
import { capitalizeFirstLetter } from '../../locales/capitalize';
import { getCategoryName } from '../../locales/categoryName';
import { formatAmount } from '../../locales/formatAmount';
import { isolateName } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';
import type { ReplyValues } from '../../locales/replies/replyTemplate';
import type { Session } from '../session';

/** A longer note would push a reply past the length that can be spoken. */
const MAX_ITEM_LENGTH = 30;

/** What writing one reply needs. It is valid only inside the transaction that created it. */
export interface ReplyContext {
  session: Session;
  executor: Executor;
  categories: Category[];
  /** The reply's language, which `t` and `formatMoney` also use. */
  language: Language;
  t: TFunction;
  formatMoney(amount: Amount): string;
}

export interface MessageContext extends ReplyContext {
  queued: QueuedMessage;
}

export async function createReplyContext(
  session: Session,
  executor: Executor,
  language: Language
): Promise<ReplyContext> {
  const { currency } = session.settingsStore.getState();
  return {
    session,
    executor,
    categories: await listCategories(executor),
    language,
    t: getTranslator(language),
    formatMoney: (amount) => formatAmount(amount, { language, currency, trimZeros: true }),
  };
}

/** Returns null when the note is empty or too long to quote. */
export function formatNote(note: string, language: Language): string | null {
  return note === '' || note.length > MAX_ITEM_LENGTH ? null : isolateName(capitalizeFirstLetter(note), language);
}

export function createReplyValues(context: ReplyContext, { amount, note, categoryId }: Transaction): ReplyValues {
  const category = context.categories.find(({ id }) => id === categoryId) ?? { id: categoryId, name: null };
  return {
    amount: context.formatMoney(amount),
    item: formatNote(note, context.language) ?? getCategoryName(category, context.language),
  };
}
