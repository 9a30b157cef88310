import Papa from 'papaparse';

import { createAmount } from '../../../domain/money';
import { addTransaction } from '../../../tests/support/builders';
import { createTestSession } from '../../../tests/support/testSession';
import { addCategory } from '../categories/editCategories';
import { createCsv, shareCsv } from './exportCsv';

async function exportRecords(session) {
  return Papa.parse(await createCsv(session), { header: true }).data;
}

describe('CSV export', () => {
  it('writes 64.25, one quoted note and a byte order mark on a German device', async () => {
    const { session, dependencies } = await createTestSession({ settings: { currency: 'EUR' } });
    const germanFormat = new Intl.NumberFormat('de-DE');
    jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
      return germanFormat.format(this);
    });
    await addTransaction(session, { amount: createAmount(64.25), categoryId: 'dining', note: 'شاي, "large"' });

    await shareCsv(session);
    jest.restoreAllMocks();

    expect(dependencies.fileExchange.sharedFiles).toEqual([
      {
        name: 'qirsh-entries-2027-04-01.csv',
        mimeType: 'text/csv',
        text:
          '\ufeffDate,Time,Type,Amount,Currency,Category,Note,Left out of budget,Saved,Source\r\n' +
          '2027-04-01,12:00,Expense,64.25,EUR,Dining,"شاي, ""large""",No,0.00,Manual',
      },
    ]);
  });

  it.each(['=1+1', '+966501234567', '-5 off', '@sam', '=1+1\nsecond line', '\t=1+1'])(
    'keeps the note %j as text',
    async (note) => {
      const { session } = await createTestSession();
      await addTransaction(session, { note });

      expect(await exportRecords(session)).toMatchObject([{ Note: `'${note}` }]);
    }
  );

  it('keeps a category name that starts with = as text', async () => {
    const { session } = await createTestSession();
    const category = await session.database.write((executor) =>
      addCategory(session, executor, { name: '=A1', kind: 'expense', icon: 'cafe', color: '#EA580C' })
    );
    await addTransaction(session, { categoryId: category.id });

    expect(await exportRecords(session)).toMatchObject([{ Category: "'=A1" }]);
  });

  it.each([
    ['KWD', 0.375, '0.375'],
    ['JPY', 1250, '1250'],
    ['LBP', 125_000_000, '125000000.00'],
  ])('writes %s %d as %s', async (currency, majorUnits, expectedText) => {
    const { session } = await createTestSession({ settings: { currency } });
    await addTransaction(session, { amount: createAmount(majorUnits) });

    expect(await exportRecords(session)).toMatchObject([{ Amount: expectedText, Currency: currency }]);
  });

  it('lists entries oldest first', async () => {
    const { session } = await createTestSession();
    await addTransaction(session, { localDate: '2027-03-31' });
    await addTransaction(session, { localDate: '2026-12-01' });

    expect(await exportRecords(session)).toMatchObject([{ Date: '2026-12-01' }, { Date: '2027-03-31' }]);
  });

  it('translates labels into Arabic and keeps Latin digits', async () => {
    const { session } = await createTestSession({ settings: { language: 'ar', budget: { spendablePct: 60 } } });
    await addTransaction(session, { type: 'income', amount: createAmount(3000), categoryId: 'salary' });

    expect(await exportRecords(session)).toMatchObject([
      { النوع: 'دخل', المبلغ: '3000.00', الفئة: 'راتب', المدّخر: '1200.00' },
    ]);
  });
});
