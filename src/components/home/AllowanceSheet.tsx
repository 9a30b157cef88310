import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveBudgetStatus } from '../../../domain/budget';
import type { Amount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MascotBubble } from '../ui/MascotBubble';
import { Sheet } from '../ui/Sheet';
import { Text, type TextProps } from '../ui/Text';
import { LEVEL_COLORS } from './allowanceView';

interface AllowanceSheetProps {
  status: ActiveBudgetStatus;
  isVisible: boolean;
  onClose: () => void;
  onEditBudget: () => void;
}

interface FigureRowProps extends Pick<TextProps, 'color'> {
  title: string;
  subtitle?: string;
  value: string;
}

function FigureRow({ value, color, ...rowProps }: FigureRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text variant="label" color={color}>
          {value}
        </Text>
      }
    />
  );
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
  const { formatAmount } = useFormatters();
  const isOpeningSpendAssumed = useSettings((settings) => settings.budget.openingSpendAmount === null);
  const allowance = Math.max(status.allowance, 0);
  const remainingToday = allowance - status.spentToday;

  function formatFigure(amount: Amount): string {
    return formatAmount(amount, { symbol: 'short' });
  }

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
      <ListGroup>
        <FigureRow title={t('home.explanation.monthBudget')} value={formatFigure(status.monthBudget)} />
        {status.openingSpend > 0 && (
          <FigureRow
            title={t('home.explanation.openingSpend')}
            subtitle={isOpeningSpendAssumed ? t('home.explanation.openingSpendAssumed') : undefined}
            value={formatFigure(-status.openingSpend)}
          />
        )}
        <FigureRow
          title={t('home.explanation.spentBeforeToday')}
          value={formatFigure(status.openingSpend - status.spentBeforeToday)}
        />
        <FigureRow title={t('home.explanation.remainingDays')} value={`÷ ${status.remainingDayCount}`} />
      </ListGroup>
      <ListGroup>
        <FigureRow title={t('home.explanation.allowance')} value={formatFigure(allowance)} />
        <FigureRow title={t('home.explanation.spentToday')} value={formatFigure(-status.spentToday)} />
        <FigureRow
          title={t(remainingToday < 0 ? 'home.explanation.overToday' : 'home.explanation.remainingToday')}
          value={formatFigure(Math.abs(remainingToday))}
          color={LEVEL_COLORS[status.level]}
        />
      </ListGroup>
      <Outlook status={status} />
    </Sheet>
  );
}
