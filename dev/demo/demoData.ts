import { addMonths, getDayOfMonth, getMonth, listMonthDates, toInstant, type LocalDate } from '../../domain/calendar';
import { createAmount, roundAmount } from '../../domain/money';
import type { Language } from '../../domain/text';
import { getToday, type Session } from '../../src/services/session';
import { createTransaction, type TransactionDraft } from '../../src/services/transaction/writeTransaction';
import { createSeededRandom } from '../seededRandom';
import { DEMO_ENTRIES, type DemoEntry } from './demoEntries';

const DEMO_MONTH_COUNT = 6;
const DAILY_CAP_DOLLARS = 60;
const VOICE_SHARE = 0.15;

const DEMO_CURRENCIES = { en: { code: 'USD', unitsPerDollar: 1 }, ar: { code: 'SAR', unitsPerDollar: 3 } };

function createDraft(entry: DemoEntry, date: LocalDate, language: Language, getRandom: () => number): TransactionDraft {
  const { code, unitsPerDollar } = DEMO_CURRENCIES[language];
  const [minimum, maximum] = entry.dollarRange;
  const dollars = Math.round((minimum + getRandom() * (maximum - minimum)) * 10) / 10;
  const occurredAt = toInstant(date, '00:00');
  occurredAt.setHours(entry.hour, Math.floor(getRandom() * 60));

  return {
    type: entry.categoryId === 'salary' ? 'income' : 'expense',
    amount: roundAmount(createAmount(dollars * unitsPerDollar), code),
    categoryId: entry.categoryId,
    occurredAt: occurredAt.toISOString(),
    localDate: date,
    note: entry.note[language],
    excluded: entry.excluded ?? false,
    source: getRandom() < VOICE_SHARE ? 'voice' : 'text',
  };
}

/** Onboards the user with a daily cap and logs six months of entries up to now, in the session's language. */
export async function seedDemoData(session: Session): Promise<void> {
  const { language, budget } = session.settingsStore.getState();
  const { code, unitsPerDollar } = DEMO_CURRENCIES[language];
  const firstMonth = addMonths(getMonth(getToday(session)), 1 - DEMO_MONTH_COUNT);
  await session.settingsStore.update({
    isOnboarded: true,
    startDate: `${firstMonth}-01`,
    currency: code,
    budget: { ...budget, mode: 'customCap', dailyCap: createAmount(DAILY_CAP_DOLLARS * unitsPerDollar) },
  });

  const getRandom = createSeededRandom();
  const nowIso = session.dependencies.clock.getNow().toISOString();
  const drafts = Array.from({ length: DEMO_MONTH_COUNT }, (_, index) => addMonths(firstMonth, index))
    .flatMap(listMonthDates)
    .flatMap((date) =>
      DEMO_ENTRIES.filter(({ schedule }) =>
        'dayOfMonth' in schedule ? schedule.dayOfMonth === getDayOfMonth(date) : getRandom() < schedule.probability
      ).map((entry) => createDraft(entry, date, language, getRandom))
    )
    .filter((draft) => draft.occurredAt <= nowIso);

  await session.database.write(async (executor) => {
    for (const draft of drafts) await createTransaction(session, executor, draft);
  });
}
