import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveBudgetStatus } from '../../../domain/budget';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { MascotBubble } from '../ui/MascotBubble';
import { Sheet } from '../ui/Sheet';
import { AllowanceCalculation } from './AllowanceCalculation';

interface AllowanceSheetProps {
  status: ActiveBudgetStatus;
  isVisible: boolean;
  onClose: () => void;
  onEditBudget: () => void;
}

function Outlook({ status: { level, tomorrowAllowance } }: { status: ActiveBudgetStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  if (tomorrowAllowance === null) return <MascotBubble>{t('home.explanation.lastDay')}</MascotBubble>;
  if (level === 'overBudget') return <MascotBubble mood="concerned">{t('home.explanation.overBudget')}</MascotBubble>;

  const amount = formatAmount(tomorrowAllowance);
  if (level === 'stopSpending') {
    return <MascotBubble>{t('home.explanation.tomorrowAfterOverspend', { amount })}</MascotBubble>;
  }
  return <MascotBubble mood="happy">{t('home.explanation.tomorrow', { amount })}</MascotBubble>;
}

export function AllowanceSheet({ status, isVisible, onClose, onEditBudget }: AllowanceSheetProps): ReactNode {
  const { t } = useTranslation();

  function editBudget(): void {
    onClose();
    onEditBudget();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('home.explanation.title')}
      onClose={onClose}
      footer={<Button label={t('home.explanation.editBudget')} variant="secondary" onPress={editBudget} />}
    >
      <AllowanceCalculation status={status} />
      <Outlook status={status} />
    </Sheet>
  );
}
