import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAIN_FIELD_BY_MODE } from '../../../domain/budgetForm';
import { BUDGET_MODES } from '../../../domain/settings';
import type { BudgetFormApi } from '../../hooks/budget/useBudgetForm';
import { SPACING } from '../../theme/tokens';
import { OptionCard } from '../ui/OptionCard';
import { BudgetAmountCard, BudgetAmountInput } from './BudgetInputs';

export const MODE_ICONS = { auto: 'sparkles', customCap: 'speedometer', savingsGoal: 'flag' } as const;

/** The three modes, followed by the amounts that the selected mode needs. */
export function BudgetModeFields({ form }: { form: BudgetFormApi }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'mode' });

  return (
    <>
      <View role="radiogroup" style={styles.modes}>
        {BUDGET_MODES.map((mode) => (
          <OptionCard
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`budget.modes.${mode}.title`)}
            subtitle={t(`budget.modes.${mode}.description`)}
            isSelected={mode === field.value}
            onPress={() => {
              field.onChange(mode);
              form.clearErrors();
            }}
          />
        ))}
      </View>
      <BudgetAmountCard form={form} name={MAIN_FIELD_BY_MODE[field.value]} />
      {field.value === 'savingsGoal' && (
        <BudgetAmountInput form={form} name="monthlyIncome" hint={t('budget.hints.monthlyIncome')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ modes: { gap: SPACING.md, paddingTop: 1 } });
