import { toLocalDate } from '../../domain/calendar';
import { createAmount } from '../../domain/money';
import type { Transaction } from '../../domain/transaction';
import type { Session } from '../../src/services/session';
import { createTransaction, type TransactionDraft } from '../../src/services/transaction/writeTransaction';

/** Adds a manual expense dated now. `fields` overrides any field, with `amount` in thousandths. */
export function addTransaction(session: Session, fields: Partial<TransactionDraft> = {}): Promise<Transaction> {
  const defaultInstant = fields.localDate ? `${fields.localDate}T12:00:00` : session.dependencies.clock.getNow();
  const occurredAt = new Date(fields.occurredAt ?? defaultInstant);
  return session.database.write((executor) =>
    createTransaction(session, executor, {
      type: 'expense',
      amount: createAmount(10),
      categoryId: 'other',
      localDate: toLocalDate(occurredAt),
      note: '',
      excluded: false,
      source: 'manual',
      ...fields,
      occurredAt: occurredAt.toISOString(),
    })
  );
}

export function createDailyCapSettings(majorUnits: number) {
  return { budget: { mode: 'customCap', dailyCap: createAmount(majorUnits) } };
}
