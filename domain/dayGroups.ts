import type { LocalDate } from './calendar';
import { sumAmounts, type Amount } from './money';
import type { CashFlow, Transaction, TransactionType } from './transaction';

export interface DayGroup extends CashFlow {
  date: LocalDate;
  transactions: Transaction[];
}

function sumByType(transactions: Transaction[], type: TransactionType): Amount {
  return sumAmounts(transactions.filter((transaction) => transaction.type === type).map(({ amount }) => amount));
}

export function calculateCashFlow(transactions: Transaction[]): CashFlow {
  return { income: sumByType(transactions, 'income'), expense: sumByType(transactions, 'expense') };
}

/** Groups by `localDate`. Days and their entries keep the order of `transactions`. */
export function groupByDay(transactions: Transaction[]): DayGroup[] {
  const transactionsByDate = new Map<LocalDate, Transaction[]>();
  for (const transaction of transactions) {
    const dayTransactions = transactionsByDate.get(transaction.localDate) ?? [];
    dayTransactions.push(transaction);
    transactionsByDate.set(transaction.localDate, dayTransactions);
  }
  return [...transactionsByDate].map(([date, dayTransactions]) => ({
    date,
    transactions: dayTransactions,
    ...calculateCashFlow(dayTransactions),
  }));
}
