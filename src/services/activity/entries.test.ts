import { addTransaction } from '../../../tests/support/builders';
import { createTestSession } from '../../../tests/support/testSession';
import { loadCategoryEntries, loadDayEntries, loadMonthEntries } from './entries';

async function loadNotes(load) {
  const { session } = await createTestSession();
  await addTransaction(session, { note: 'March', localDate: '2027-03-31' });
  await addTransaction(session, { note: 'last day', localDate: '2027-04-30' });
  await addTransaction(session, { note: 'first day', localDate: '2027-04-01', categoryId: 'dining' });
  await addTransaction(session, { note: 'refund', localDate: '2027-04-15', type: 'income' });
  return (await session.database.read(load)).transactions.map(({ note }) => note);
}

it('loads a month from its last day to its first', async () => {
  const notes = await loadNotes((executor) => loadMonthEntries(executor, '2027-04'));

  expect(notes).toEqual(['last day', 'refund', 'first day']);
});

it('loads one day', async () => {
  expect(await loadNotes((executor) => loadDayEntries(executor, '2027-04-01'))).toEqual(['first day']);
});

it("loads a category's expenses without its income", async () => {
  expect(await loadNotes((executor) => loadCategoryEntries(executor, '2027-04', 'other'))).toEqual(['last day']);
});
