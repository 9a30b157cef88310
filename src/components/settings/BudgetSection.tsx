import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEffectiveSpendablePct } from '../../../domain/budget';
import { MAIN_FIELD_BY_MODE } from '../../../domain/budgetForm';
import { useCategories } from '../../hooks/useCategories';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { MODE_ICONS } from '../budget/BudgetModeFields';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { CurrencyRow } from './CurrencyRow';

interface BudgetSectionProps {
  onOpenBudget: () => void;
  onOpenCategories: () => void;
}

export function BudgetSection({ onOpenBudget, onOpenCategories }: BudgetSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const budget = useSettings((settings) => settings.budget);
  const categories = useCategories().data;

  function formatBudgetValue(): string | undefined {
    if (budget.mode === null) return t('settings.notSet');
    const amount = budget[MAIN_FIELD_BY_MODE[budget.mode]];
    return amount === null ? undefined : formatAmount(amount, { trimZeros: true });
  }

  return (
    <ListGroup title={t('settings.sections.budget')}>
      <ListRow
        icon={`${MODE_ICONS[budget.mode ?? 'customCap']}-outline`}
        title={t(`settings.budgetRow.${budget.mode ?? 'none'}`)}
        value={formatBudgetValue()}
        onPress={onOpenBudget}
      />
      <ListRow
        icon="pie-chart-outline"
        title={t('settings.spendableIncome')}
        value={formatPercent(getEffectiveSpendablePct(budget))}
        onPress={onOpenBudget}
      />
      <CurrencyRow />
      <ListRow
        icon="pricetags-outline"
        title={t('settings.categories.title')}
        value={categories?.length.toString()}
        onPress={onOpenCategories}
      />
    </ListGroup>
  );
}
