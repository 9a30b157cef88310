import type { DateRange } from '../calendar';
import type { Backup } from './format';

export interface RowCounts {
  transactionCount: number;
  messageCount: number;
  groupCount: number;
}

export interface BackupSummary extends RowCounts {
  /** From the first to the last transaction; null without transactions. */
  dateRange: DateRange | null;
}

export function summarizeBackup({ tables }: Backup): BackupSummary {
  let dateRange: DateRange | null = null;
  for (const { localDate } of tables.transactions) {
    dateRange ??= { startDate: localDate, endDate: localDate };
    if (localDate < dateRange.startDate) dateRange.startDate = localDate;
    if (localDate > dateRange.endDate) dateRange.endDate = localDate;
  }
  return {
    transactionCount: tables.transactions.length,
    messageCount: tables.chatMessages.length,
    groupCount: tables.groups.length,
    dateRange,
  };
}
