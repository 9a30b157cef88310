import { fireEvent, screen } from '@testing-library/react-native';

import { createAmount } from '../../domain/money';
import { addTransaction } from '../../tests/support/builders';
import { openTab, renderSignedInApp } from '../../tests/support/renderApp';

async function openReportsOnMarch31() {
  await renderSignedInApp({
    now: '2027-03-31T12:00:00+03:00',
    async seed(session) {
      await addTransaction(session, { note: 'Rent', amount: createAmount(75), categoryId: 'bills' });
      await addTransaction(session, { note: 'Milk', amount: createAmount(25), categoryId: 'groceries' });
      await addTransaction(session, { amount: createAmount(28), localDate: '2027-02-28' });
    },
  });
  await openTab('Reports');
  await screen.findByText('Where it went');
}

it('goes back from 31 March to February', async () => {
  await openReportsOnMarch31();

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByLabelText('Expenses, $28')).toBeOnTheScreen();
});

it("opens a category's entries from the legend", async () => {
  await openReportsOnMarch31();

  fireEvent.press(screen.getByRole('button', { name: 'Groceries, $25.00, 25%' }));

  expect(await screen.findByRole('button', { name: /^Milk,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Rent,/ })).toBeNull();
});

it('states the start date in a month that started on the 18th', async () => {
  await renderSignedInApp({
    now: '2027-03-31T12:00:00+03:00',
    settings: { startDate: '2027-03-18' },
    seed: (session) => addTransaction(session),
  });

  await openTab('Reports');

  expect(await screen.findByText(/^You started on 18 March/)).toBeOnTheScreen();
});

it('gives each chart a summary for screen readers', async () => {
  await openReportsOnMarch31();

  expect(screen.getByLabelText(/Of \$100.00, the largest part is Bills at 75%/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/the highest day is 31 March with \$100.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/February: \$0.00 in, \$28.00 out/)).toBeOnTheScreen();
});
