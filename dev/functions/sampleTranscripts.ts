import type { Language } from '../../domain/text';

/** Each is one expense of today, with a whole amount and no currency word, so that it is logged in any currency. */
export const SAMPLE_TRANSCRIPTS: Readonly<Record<Language, readonly [string, ...string[]]>> = {
  en: [
    'I spent twelve on lunch',
    'Paid eighteen for a taxi',
    'Spent thirty five on groceries',
    'I bought a coffee for four',
  ],
  ar: ['صرفت خمسين على البنزين', 'دفعت عشرين على التاكسي', 'اشتريت خضار بثلاثين', 'اشتريت قهوة بخمسة'],
};
