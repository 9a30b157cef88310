import { loadCategoryEntries, loadDayEntries, loadMonthEntries } from '../../src/services/activity/entries';
import { loadBudgetStatus } from '../../src/services/budgetStatus';
import { loadMonthReport } from '../../src/services/reports/monthReport';
import { createSqlJsDatabaseFiles } from '../../tests/support/sqlJsDatabaseFiles';
import { openDatabase } from '../database';
import { listQueueRowsBetween } from './queuedMessages';

const REPORT_QUERY = {
  month: '2027-04',
  today: '2027-04-05',
  startDate: '2027-04-01',
  currency: 'USD',
  budget: { mode: null },
};

/** Returns the distinct plan steps through which `load` reads the table. */
async function listPlanSteps(tableName, load) {
  const connection = await createSqlJsDatabaseFiles().open('test-user');
  const database = await openDatabase(connection);
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await database.read(load);

  const plans = await Promise.all(
    executeStatement.mock.calls.map(([sql, parameters]) =>
      connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    )
  );
  const steps = plans.flat().map((row) => row.at(-1));
  return [...new Set(steps.filter((step) => step.includes(tableName)))];
}

it.each([
  ['loadMonthEntries', (executor) => loadMonthEntries(executor, '2027-04')],
  ['loadDayEntries', (executor) => loadDayEntries(executor, '2027-04-05')],
  ['loadCategoryEntries', (executor) => loadCategoryEntries(executor, '2027-04', 'dining')],
  ['loadBudgetStatus', (executor) => loadBudgetStatus(executor, REPORT_QUERY, REPORT_QUERY.today)],
  ['loadMonthReport', (executor) => loadMonthReport(executor, REPORT_QUERY)],
])('%s reads only a bounded range of the date index', async (_name, load) => {
  expect(await listPlanSteps('transactions', load)).toEqual([
    'SEARCH transactions USING INDEX transactions_date (local_date>? AND local_date<?)',
  ]);
});

it('listQueueRowsBetween reads only the chat messages that are queued', async () => {
  expect(await listPlanSteps('chat_messages', (executor) => listQueueRowsBetween(executor, 0, 20_000))).toEqual([
    expect.stringContaining('(id=?'),
  ]);
});
