import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BudgetStatus } from '../../../domain/budget';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { AllowanceFigure } from './AllowanceFigure';
import { AllowanceSheet } from './AllowanceSheet';
import { BudgetPrompt } from './BudgetPrompt';

interface BudgetCardProps {
  /** Undefined while loading. */
  status: BudgetStatus | undefined;
  onEditBudget: () => void;
  onAddIncome: () => void;
}

function BudgetContent({ status, onEditBudget, onAddIncome }: BudgetCardProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (status === undefined) {
    return (
      <View style={styles.skeleton}>
        <Skeleton width="45%" height={14} />
        <Skeleton width="60%" height={42} />
        <Skeleton height={12} />
        <Skeleton width="35%" height={12} />
      </View>
    );
  }
  if (status.kind === 'noBudget') {
    return (
      <BudgetPrompt title={t('home.noBudget.title')} message={t('home.noBudget.message')}>
        <Button label={t('home.noBudget.action')} size="small" onPress={onEditBudget} />
      </BudgetPrompt>
    );
  }
  if (status.kind === 'noIncome') {
    return (
      <BudgetPrompt title={t('home.noIncome.title')} message={t('home.noIncome.message')}>
        <Button label={t('home.noIncome.action')} size="small" onPress={onAddIncome} style={styles.pairedAction} />
        <Button
          label={t('home.noIncome.expectAction')}
          variant="secondary"
          size="small"
          onPress={onEditBudget}
          style={styles.pairedAction}
        />
      </BudgetPrompt>
    );
  }
  return (
    <>
      <AllowanceFigure status={status} onPress={() => setIsSheetVisible(true)} />
      <AllowanceSheet
        status={status}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onEditBudget={onEditBudget}
      />
    </>
  );
}

export function BudgetCard(props: BudgetCardProps): ReactNode {
  return (
    <Card variant="raised" testID="allowance-card">
      <BudgetContent {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 14 },
  pairedAction: { flexGrow: 1 },
});
