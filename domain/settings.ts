import { z } from 'zod';

import { VOICE_LANGUAGES } from './api/transcribe';
import type { LocalDate } from './calendar';
import { currencyCodeSchema } from './currency';
import { MAX_AMOUNT } from './money';
import { LANGUAGES, type Language } from './text';

export const BUDGET_MODES = ['auto', 'customCap', 'savingsGoal'] as const;
export type BudgetMode = (typeof BUDGET_MODES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const optionalAmountSchema = z.int().min(0).max(MAX_AMOUNT).nullable();

const budgetSettingsSchema = z.object({
  /** Null when the user skipped the budget. */
  mode: z.enum(BUDGET_MODES).nullable(),
  dailyCap: optionalAmountSchema,
  /** Expected income. */
  monthlyIncome: optionalAmountSchema,
  savingsGoalMonthly: optionalAmountSchema,
  spendablePct: z.int().min(0).max(100),
  /** What the user spent in the month of `startDate` before that day. Null unless the user typed a value. */
  openingSpendAmount: optionalAmountSchema,
});
export type BudgetSettings = z.infer<typeof budgetSettingsSchema>;

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  /** The day on which onboarding finished. */
  startDate: z.iso.date(),
  currency: currencyCodeSchema,
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  spokenReplies: z.boolean(),
  voiceLang: z.enum(VOICE_LANGUAGES),
  budget: budgetSettingsSchema,
  dailyReminder: z.boolean(),
  /** HH:mm. */
  reminderTime: z.iso.time({ precision: -1 }),
  overspendAlert: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(defaults: { language: Language; currency: string; today: LocalDate }): Settings {
  return {
    isOnboarded: false,
    startDate: defaults.today,
    currency: defaults.currency,
    language: defaults.language,
    theme: 'system',
    spokenReplies: true,
    voiceLang: 'auto',
    budget: {
      mode: null,
      dailyCap: null,
      monthlyIncome: null,
      savingsGoalMonthly: null,
      spendablePct: 100,
      openingSpendAmount: null,
    },
    dailyReminder: false,
    reminderTime: '20:00',
    overspendAlert: false,
  };
}
