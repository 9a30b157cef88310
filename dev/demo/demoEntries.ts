import type { SeededCategoryId } from '../../domain/category';
import type { Language } from '../../domain/text';

export interface DemoEntry {
  note: Record<Language, string>;
  categoryId: SeededCategoryId;
  /** The lowest and highest amount, in US dollars. */
  dollarRange: [number, number];
  hour: number;
  /** A fixed day of the month, or the probability of occurring on any day. */
  schedule: { dayOfMonth: number } | { probability: number };
  excluded?: boolean;
}

function defineEntry(
  [en, ar]: [string, string],
  categoryId: SeededCategoryId,
  dollarRange: [number, number],
  hour: number,
  schedule: DemoEntry['schedule']
): DemoEntry {
  return { note: { en, ar }, categoryId, dollarRange, hour, schedule };
}

/** Entries in the salary category are income. */
export const DEMO_ENTRIES: readonly DemoEntry[] = [
  defineEntry(['Salary', 'الراتب'], 'salary', [2600, 2600], 9, { dayOfMonth: 1 }),
  defineEntry(['Logo project', 'مشروع تصميم'], 'salary', [200, 650], 16, { dayOfMonth: 12 }),
  defineEntry(['Electricity', 'فاتورة الكهرباء'], 'bills', [55, 110], 10, { dayOfMonth: 5 }),
  defineEntry(['Phone plan', 'باقة الجوال'], 'bills', [30, 30], 10, { dayOfMonth: 8 }),
  defineEntry(['Internet', 'الإنترنت'], 'bills', [45, 45], 11, { dayOfMonth: 20 }),
  defineEntry(['Gym', 'اشتراك النادي'], 'health', [35, 35], 18, { dayOfMonth: 15 }),
  defineEntry(['Coffee', 'قهوة'], 'dining', [4.5, 4.5], 8, { probability: 0.7 }),
  defineEntry(['Uber to the office', 'أوبر للدوام'], 'transport', [9, 16], 9, { probability: 0.3 }),
  defineEntry(['Lunch', 'غداء'], 'dining', [8, 17], 13, { probability: 0.4 }),
  defineEntry(['Weekly shop', 'مقاضي البيت'], 'groceries', [45, 85], 18, { probability: 0.15 }),
  defineEntry(['Bread and milk', 'خبز وحليب'], 'groceries', [4, 9], 19, { probability: 0.25 }),
  defineEntry(['Fuel', 'بنزين'], 'transport', [28, 45], 17, { probability: 0.08 }),
  defineEntry(['Dinner with friends', 'عشاء مع الأصدقاء'], 'dining', [22, 48], 20, { probability: 0.1 }),
  defineEntry(['Cinema', 'سينما'], 'fun', [12, 26], 21, { probability: 0.1 }),
  defineEntry(['Pharmacy', 'صيدلية'], 'health', [6, 24], 17, { probability: 0.06 }),
  defineEntry(['New clothes', 'ملابس'], 'shopping', [25, 90], 19, { probability: 0.06 }),
  {
    ...defineEntry(['Taxi to a client', 'تاكسي للعميل'], 'transport', [18, 32], 11, { probability: 0.05 }),
    excluded: true,
  },
];
