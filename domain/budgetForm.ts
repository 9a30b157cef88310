import { z } from 'zod';

import { parseAmountText, parseDecimalText, type AmountTextError } from './amountText';
import { getDayOfMonth, getMonth, type LocalDate } from './calendar';
import { formatShortDecimal, type Amount } from './money';
import { BUDGET_MODES, type BudgetMode, type BudgetSettings } from './settings';
import { normalizeText } from './text';

const AMOUNT_FIELDS = ['dailyCap', 'monthlyIncome', 'savingsGoalMonthly', 'openingSpendAmount'] as const;
export type BudgetAmountField = (typeof AMOUNT_FIELDS)[number];

/** Amounts and the percentage are the text as typed. */
export type BudgetFormValues = { mode: BudgetMode; spendablePct: string } & Record<BudgetAmountField, string>;

export type BudgetFormError = AmountTextError | 'invalidPercent' | 'goalExceedsIncome';

/** A field that a mode does not list is hidden in that mode, so its errors cannot block a save. */
const FIELD_USAGE: Record<BudgetMode, Partial<Record<BudgetAmountField, 'required' | 'optional'>>> = {
  auto: { monthlyIncome: 'optional', openingSpendAmount: 'optional' },
  customCap: { dailyCap: 'required', openingSpendAmount: 'optional' },
  savingsGoal: { savingsGoalMonthly: 'required', monthlyIncome: 'optional', openingSpendAmount: 'optional' },
};

/** The amount that summarizes a budget of each mode. */
export const MAIN_FIELD_BY_MODE = {
  auto: 'monthlyIncome',
  customCap: 'dailyCap',
  savingsGoal: 'savingsGoalMonthly',
} as const satisfies Record<BudgetMode, BudgetAmountField>;

/** The opening spend applies only during the month of a mid-month start. */
export function isOpeningSpendApplicable(startDate: LocalDate, today: LocalDate): boolean {
  return getMonth(startDate) === getMonth(today) && getDayOfMonth(startDate) > 1;
}

function formatFieldText(amount: Amount | null, currency: string): string {
  return amount === null ? '' : formatShortDecimal(amount, currency);
}

export function toBudgetFormValues(budget: BudgetSettings, currency: string): BudgetFormValues {
  return {
    mode: budget.mode ?? 'auto',
    dailyCap: formatFieldText(budget.dailyCap, currency),
    monthlyIncome: formatFieldText(budget.monthlyIncome, currency),
    savingsGoalMonthly: formatFieldText(budget.savingsGoalMonthly, currency),
    openingSpendAmount: formatFieldText(budget.openingSpendAmount, currency),
    spendablePct: String(budget.spendablePct),
  };
}

function parsePercentText(text: string): number | null {
  const digits = normalizeText(text).replace(/^[%٪]\s*|\s*[%٪]$/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= 100 ? Number(digits) : null;
}

/** The message of each issue is a `BudgetFormError`. */
export function createBudgetFormSchema(
  savedBudget: BudgetSettings,
  currency: string
): z.ZodType<BudgetSettings, BudgetFormValues> {
  const savedValues = toBudgetFormValues(savedBudget, currency);
  const textSchema = z.string();

  return z
    .object({
      mode: z.enum(BUDGET_MODES),
      dailyCap: textSchema,
      monthlyIncome: textSchema,
      savingsGoalMonthly: textSchema,
      openingSpendAmount: textSchema,
      spendablePct: textSchema,
    })
    .transform((values, context) => {
      const budget: BudgetSettings = { ...savedBudget, mode: values.mode };

      function reportError(field: keyof BudgetFormValues, message: BudgetFormError): void {
        context.addIssue({ code: 'custom', path: [field], message });
      }

      for (const field of AMOUNT_FIELDS) {
        const text = values[field];
        // Unedited text is a rounded view of the saved amount, which stays exact.
        if (text !== '' && text === savedValues[field]) continue;

        const usage = FIELD_USAGE[values.mode][field];
        const result = (field === 'openingSpendAmount' ? parseDecimalText : parseAmountText)(text, currency);
        if (result.isValid) budget[field] = result.amount;
        else if (result.error === 'empty' && usage !== 'required') budget[field] = null;
        else if (usage !== undefined) reportError(field, result.error);
      }

      const spendablePct = parsePercentText(values.spendablePct);
      if (spendablePct !== null) budget.spendablePct = spendablePct;
      else if (values.mode !== 'savingsGoal') reportError('spendablePct', 'invalidPercent');

      const { mode, savingsGoalMonthly, monthlyIncome } = budget;
      if (mode === 'savingsGoal' && monthlyIncome !== null && (savingsGoalMonthly ?? 0) >= monthlyIncome) {
        reportError('savingsGoalMonthly', 'goalExceedsIncome');
      }
      return budget;
    });
}
