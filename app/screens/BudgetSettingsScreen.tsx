import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BudgetForm } from '../../src/components/budget/BudgetForm';
import { useUnsavedChangesGuard } from '../../src/components/common/useUnsavedChangesGuard';
import { Button } from '../../src/components/ui/Button';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { showToast } from '../../src/components/ui/toast';
import { useBudgetForm } from '../../src/hooks/budget/useBudgetForm';
import { useUpdateSettings } from '../../src/hooks/useUpdateSettings';
import type { RootScreenProps } from '../navigation/routes';

export function BudgetSettingsScreen({ navigation }: RootScreenProps<'BudgetSettings'>): ReactNode {
  const { t } = useTranslation();
  const form = useBudgetForm();
  const updateSettings = useUpdateSettings();
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  function finishSave(): void {
    showToast({ type: 'success', message: t('settings.budget.saved') });
    leaveScreen();
  }

  const submitForm = form.handleSubmit((budget) => updateSettings.mutate({ budget }, { onSuccess: finishSave }));

  return (
    <Screen
      header={<ScreenHeader title={t('settings.budget.title')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('common.save')} isLoading={updateSettings.isPending} onPress={() => void submitForm()} />
      }
    >
      <BudgetForm form={form} />
      {discardDialog}
    </Screen>
  );
}
