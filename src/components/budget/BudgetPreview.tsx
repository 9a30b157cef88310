import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBudgetDraft } from '../../hooks/budget/useBudgetDraft';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { useBudgetStatus } from '../../hooks/useBudgetStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { MascotBubble } from '../ui/MascotBubble';

/** The mascot states the allowance that the form's current values would give today. */
export function BudgetPreview({ form }: { form: BudgetFormApi }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { draftBudget, hasInvalidText } = useBudgetDraft(form);
  const status = useBudgetStatus(draftBudget).data;

  if (hasInvalidText) return <MascotBubble>{t('budget.preview.invalid')}</MascotBubble>;
  if (draftBudget === undefined || status === undefined || status.kind === 'noBudget') {
    return <MascotBubble>{t('budget.preview.incomplete')}</MascotBubble>;
  }
  if (status.kind === 'noIncome') return <MascotBubble>{t('budget.preview.noIncome')}</MascotBubble>;

  const monthBudget = formatAmount(status.monthBudget, { trimZeros: true });
  if (status.level === 'overBudget') {
    return <MascotBubble mood="concerned">{t('budget.preview.overBudget', { monthBudget })}</MascotBubble>;
  }
  const allowance = formatAmount(status.allowance, { trimZeros: true });
  return <MascotBubble mood="happy">{t('budget.preview.active', { monthBudget, allowance })}</MascotBubble>;
}
