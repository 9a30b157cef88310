import { insertCategory, listCategories } from '../../../db/queries/categories';
import { addDays } from '../../../domain/calendar';
import { createAmount } from '../../../domain/money';
import type { Language } from '../../../domain/text';
import { MAX_NOTE_LENGTH } from '../../../domain/transaction';
import { getToday, type Session } from '../../../src/services/session';
import { ACCENT_COLORS } from '../../../src/theme/colors';
import { addTransaction } from '../../../tests/support/builders';
import { addGroup, addSplitExpense } from '../../../tests/support/groupBuilders';
import { seedDemoData } from '../../demo/demoData';

export const NOTES = {
  en: { taxi: 'Taxi to the client', split: 'Pizza night', long: 'Rent and the generator for the flat upstairs. ' },
  ar: { taxi: 'تاكسي إلى العميل', split: 'سهرة بيتزا', long: 'إيجار الشقة واشتراك المولّد للطابق العلوي. ' },
};

const CUSTOM_CATEGORY_NAMES = {
  en: 'Gym,Pets,Books,Gifts,Travel,School fees and after-hours club,Charity,Barber,Repairs,Insurance,Plants,Parking',
  ar: 'النادي,حيوانات أليفة,كتب,هدايا,سفر,رسوم المدرسة والأنشطة المسائية,صدقة,حلاقة,صيانة,تأمين,نباتات,مواقف',
};

/** The demo data, with an excluded voice entry and a split share today. */
export async function seedMarkedEntries(session: Session, language: Language): Promise<void> {
  await seedDemoData(session);
  const taxi = { amount: createAmount(14), categoryId: 'transport', note: NOTES[language].taxi };
  await addTransaction(session, { ...taxi, source: 'voice', excluded: true });
  const group = await addGroup(session, ['Sam', 'Lina']);
  await addSplitExpense(session, group, { amount: 45, description: NOTES[language].split });
}

export function seedOneEntry(session: Session, language: Language): Promise<unknown> {
  return addTransaction(session, { amount: createAmount(14), categoryId: 'transport', note: NOTES[language].taxi });
}

export async function seedTwentyCategories(session: Session, language: Language): Promise<void> {
  const categories = await session.database.write(async (executor) => {
    for (const [index, name] of CUSTOM_CATEGORY_NAMES[language].split(',').entries()) {
      const color = ACCENT_COLORS[index % ACCENT_COLORS.length] ?? ACCENT_COLORS[0];
      await insertCategory(executor, { id: name, name, kind: 'expense', icon: 'star', color, sortOrder: 10 + index });
    }
    return listCategories(executor);
  });
  const expenseCategories = categories.filter(({ kind }) => kind !== 'income');
  for (const [index, { id }] of expenseCategories.entries()) {
    const localDate = addDays(getToday(session), -(index % 13));
    await addTransaction(session, { categoryId: id, amount: createAmount(Math.round(400 * 0.8 ** index)), localDate });
  }
}

export async function seedLargeAmounts(session: Session, language: Language): Promise<void> {
  const budget = { ...session.settingsStore.getState().budget, mode: 'auto', spendablePct: 60 } as const;
  await session.settingsStore.update({ currency: 'LBP', budget });
  const note = NOTES[language].long.repeat(5).slice(0, MAX_NOTE_LENGTH);
  await addTransaction(session, { amount: createAmount(2_400_000), localDate: '2027-01-05', excluded: true });
  await addTransaction(session, { amount: createAmount(980_000_000), categoryId: 'salary', type: 'income' });
  await addTransaction(session, { amount: createAmount(125_000_000), categoryId: 'bills', note });
}
