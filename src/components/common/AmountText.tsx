import type { ReactNode } from 'react';

import type { Amount } from '../../../domain/money';
import type { TransactionType } from '../../../domain/transaction';
import { useFormatters } from '../../hooks/useFormatters';
import type { AmountStyle } from '../../locales/formatAmount';
import { Text, type TextProps } from '../ui/Text';

interface AmountTextProps extends Omit<TextProps, 'children'> {
  /** Negative for money out. */
  amount: Amount;
  format?: AmountStyle;
}

export function toSignedAmount({ type, amount }: { type: TransactionType; amount: Amount }): Amount {
  return type === 'expense' ? -amount : amount;
}

/** A signed amount: green for money in, red for money out and grey for zero. */
export function AmountText({ amount, format, ...textProps }: AmountTextProps): ReactNode {
  const { formatAmount } = useFormatters();
  const signColor = amount < 0 ? 'negative' : 'positive';

  return (
    <Text variant="label" color={amount === 0 ? 'textSecondary' : signColor} numberOfLines={1} {...textProps}>
      {formatAmount(amount, { sign: 'always', symbol: 'short', ...format })}
    </Text>
  );
}
