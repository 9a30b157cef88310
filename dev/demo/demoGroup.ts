import { addDays, toInstant } from '../../domain/calendar';
import { createAmount } from '../../domain/money';
import { createGroup } from '../../src/services/groups/groups';
import { createSplitExpense } from '../../src/services/groups/splitExpenses';
import { getToday, type Session } from '../../src/services/session';

const DEMO_TRIP = {
  en: { name: 'Dahab trip', memberNames: ['Lina', 'Sam', 'Omar'] },
  ar: { name: 'رحلة دهب', memberNames: ['لينا', 'سامي', 'عمر'] },
};

const DEMO_EXPENSES = [
  {
    description: { en: 'Beach cabins', ar: 'أكواخ الشاطئ' },
    categoryId: 'fun',
    majorUnits: 270,
    daysAgo: 6,
    payerIndex: 1,
  },
  {
    description: { en: 'Fish dinner', ar: 'عشاء سمك' },
    categoryId: 'dining',
    majorUnits: 76,
    daysAgo: 5,
    payerIndex: 0,
  },
  { description: { en: 'Taxi', ar: 'تاكسي' }, categoryId: 'transport', majorUnits: 30, daysAgo: 4, payerIndex: 2 },
];

/** Adds a recent trip that still has open transfers. */
export async function seedDemoGroup(session: Session): Promise<void> {
  const { language } = session.settingsStore.getState();

  await session.database.write(async (executor) => {
    const { id: groupId, members } = await createGroup(session, executor, DEMO_TRIP[language]);
    const memberIds = members.map(({ id }) => id);
    for (const { description, categoryId, majorUnits, daysAgo, payerIndex } of DEMO_EXPENSES) {
      const localDate = addDays(getToday(session), -daysAgo);
      await createSplitExpense(session, executor, {
        groupId,
        payerMemberId: memberIds[payerIndex] as string,
        amount: createAmount(majorUnits),
        description: description[language],
        categoryId,
        sharedBy: memberIds,
        occurredAt: toInstant(localDate, '19:00').toISOString(),
        localDate,
      });
    }
  });
}
